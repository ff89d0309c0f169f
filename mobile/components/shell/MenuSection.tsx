import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row, RowGroup, Section } from "@/components/ui";
import {
  canOpenDestination,
  DESTINATIONS,
  getDestinationPath,
  TABS_BY_ROLE,
  type DestinationName,
} from "@/lib/navigation/destinations";
import type { Role } from "@/lib/store/session";

interface MenuSectionProps {
  title: string;
  names: Exclude<DestinationName, "home" | "documents" | "pos" | "assistant" | "menu">[];
  role: Role;
}

/** Lists those of `names` that `role` may open and has no tab for. */
export function MenuSection({ title, names, role }: MenuSectionProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const visibleNames = names.filter((name) => canOpenDestination(role, name) && !TABS_BY_ROLE[role].includes(name));
  if (visibleNames.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {visibleNames.map((name) => (
          <Row
            key={name}
            tile={{ icon: DESTINATIONS[name].icon }}
            title={t(`navigation.${name}`)}
            subtitle={t(`navigation.descriptions.${name}`)}
            accessibilityLabel={t(`navigation.${name}`)}
            onPress={() => router.navigate(getDestinationPath(name))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

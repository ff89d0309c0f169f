import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProgressBar, Row, RowBlock, RowGroup, Section, Text } from "@/components/ui";
import type { Dashboard } from "@/lib/api/reports";
import { useRole } from "@/lib/store/session";

const STEPS = [
  { name: "has_provider", icon: "cloud-upload-outline", path: "/settings/provider" },
  { name: "has_contact", icon: "people-outline", path: "/contacts/new" },
  { name: "has_product", icon: "pricetag-outline", path: "/products/new" },
  { name: "has_document", icon: "document-text-outline", path: "/documents/new" },
] as const;

/** It stays until the company can transmit and has issued, since a business may need no contacts or products. */
export function SetupChecklist({ setup }: Pick<Dashboard, "setup">) {
  const { t } = useTranslation();
  const router = useRouter();
  const isAdmin = useRole() === "admin";
  if (setup.has_provider && setup.has_document) return null;

  const doneCount = STEPS.filter((step) => setup[step.name]).length;
  const progressText = t("dashboard.setup.progress", { doneCount, stepCount: STEPS.length });
  return (
    <Section title={t("dashboard.setup.title")}>
      <RowGroup>
        <RowBlock>
          <Text variant="captionStrong">{progressText}</Text>
          <ProgressBar progress={doneCount / STEPS.length} label={progressText} />
        </RowBlock>
        {STEPS.map(({ name, icon, path }) => {
          const title = t(`dashboard.setup.${name}`);
          if (setup[name]) {
            const tile = { icon: "checkmark", tone: "success" } as const;
            return <Row key={name} tile={tile} title={title} subtitle={t("dashboard.setup.done")} />;
          }
          const isAllowed = isAdmin || name !== "has_provider";
          return (
            <Row
              key={name}
              tile={{ icon }}
              title={title}
              subtitle={isAllowed ? t(`dashboard.setup.${name}_hint`) : t("dashboard.setup.adminOnly")}
              onPress={isAllowed ? () => router.push(path) : undefined}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { MenuSection } from "@/components/shell/MenuSection";
import { Row, RowGroup, Screen } from "@/components/ui";
import { getInitials, joinDetails } from "@/lib/format";
import { useSessionStore } from "@/lib/store/session";

export default function MenuScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useSessionStore((state) => state.user);
  const company = useSessionStore((state) => state.company);
  if (!company) return null;
  const { name, role } = company;

  return (
    <Screen title={t("navigation.menu")}>
      <RowGroup>
        <Row
          tile={{ text: getInitials(name), tone: "info" }}
          title={name}
          subtitle={joinDetails(t(`common.roles.${role}`), user?.displayName || user?.email)}
          accessibilityLabel={`${t("navigation.switchCompany")}: ${name}`}
          onPress={() => router.push("/companies")}
        />
      </RowGroup>
      <MenuSection
        role={role}
        title={t("navigation.groups.sales")}
        names={["contacts", "products", "priceLists", "warehouse", "deliveries"]}
      />
      <MenuSection
        role={role}
        title={t("navigation.groups.finance")}
        names={["payments", "banks", "reports", "transmissions"]}
      />
      <MenuSection role={role} title={t("navigation.groups.account")} names={["settings"]} />
    </Screen>
  );
}

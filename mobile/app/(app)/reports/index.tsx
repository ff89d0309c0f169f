import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Row, RowGroup, Screen, Section } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";

const REPORT_GROUPS = [
  {
    name: "business",
    reports: [
      { name: "sales", icon: "trending-up-outline" },
      { name: "aging", icon: "hourglass-outline" },
      { name: "stock", icon: "cube-outline" },
    ],
  },
  {
    name: "tax",
    reports: [
      { name: "vat", icon: "receipt-outline" },
      { name: "e3", icon: "albums-outline" },
      { name: "taxes", icon: "pricetags-outline" },
      { name: "journal", icon: "book-outline" },
    ],
  },
] as const;

export default function ReportListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const company = useCompanyQuery().data;
  const lockText = company?.lock_date
    ? t("reports.lockDate.lockedThrough", { date: company.lock_date })
    : t("reports.lockDate.unlocked");

  return (
    <Screen title={t("reports.title")}>
      {REPORT_GROUPS.map((group) => (
        <Section key={group.name} title={t(`reports.groups.${group.name}`)}>
          <RowGroup>
            {group.reports.map(({ name, icon }) => (
              <Row
                key={name}
                tile={{ icon }}
                title={t(`reports.${name}.title`)}
                subtitle={t(`reports.${name}.description`)}
                accessibilityLabel={t(`reports.${name}.title`)}
                onPress={() => router.push(`/reports/${name}`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t("reports.groups.accountant")}>
        <RowGroup>
          <Row
            tile={{ icon: "lock-closed-outline", tone: "info" }}
            title={t("reports.lockDate.title")}
            subtitle={company && lockText}
            onPress={() => router.push("/reports/lock-date")}
          />
          <Row
            tile={{ icon: "business-outline", tone: "info" }}
            title={t("reports.overview.title")}
            subtitle={t("reports.overview.description")}
            onPress={() => router.push("/overview")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

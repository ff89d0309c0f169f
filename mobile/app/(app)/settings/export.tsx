import { useTranslation } from "react-i18next";

import { ExportButtons, ExportStatus, TaxRecordsButton } from "@/components/privacy/ExportPanel";
import { QueryView, Row, RowGroup, Screen, Section, Text } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";

const CONTENTS = [
  { name: "tables", icon: "grid-outline" },
  { name: "documents", icon: "document-text-outline" },
  { name: "files", icon: "camera-outline" },
] as const;

export default function ExportScreen() {
  const { t } = useTranslation();
  const companyQuery = useCompanyQuery();

  return (
    <Screen
      title={t("settings.screens.export")}
      footer={companyQuery.data && <ExportButtons company={companyQuery.data} />}
    >
      <QueryView query={companyQuery}>
        {(company) => (
          <>
            <Text color="textSecondary">{t("privacy.export.intro")}</Text>
            <ExportStatus company={company} />
            <Section title={t("privacy.export.contents")}>
              <RowGroup>
                {CONTENTS.map(({ name, icon }) => (
                  <Row
                    key={name}
                    tile={{ icon }}
                    title={t(`privacy.export.${name}`)}
                    subtitle={t(`privacy.export.${name}Description`)}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title={t("privacy.export.documentListOnly")}>
              <TaxRecordsButton company={company} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

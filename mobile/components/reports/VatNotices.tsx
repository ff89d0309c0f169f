import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import type { Period } from "@/lib/format";
import { useOpenJournal } from "@/lib/reports/route-params";

export function VatNotices({ report, period }: { report: Schemas["VatReport"]; period: Period }) {
  const { t } = useTranslation();
  const router = useRouter();
  const openJournal = useOpenJournal();
  return (
    <>
      {report.untransmitted_document_count > 0 && (
        <Notice
          tone="warning"
          title={t("reports.vat.untransmitted", { count: report.untransmitted_document_count })}
          message={t("reports.vat.untransmittedMessage")}
          action={{ label: t("reports.transmissions.title"), onPress: () => router.push("/transmissions") }}
        />
      )}
      {report.late_document_count > 0 && (
        <Notice
          tone="warning"
          title={t("reports.vat.late", { count: report.late_document_count })}
          message={t("reports.vat.lateMessage", report)}
          action={{
            label: t("reports.vat.showDocuments"),
            onPress: () => openJournal(period, { side: "income", is_late: true }, t("reports.vat.lateTitle")),
          }}
        />
      )}
    </>
  );
}

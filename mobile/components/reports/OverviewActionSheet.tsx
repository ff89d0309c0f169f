import { useRouter, type Href } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionSheet } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import type { Period } from "@/lib/format";
import { useOpenCompany } from "@/components/companies/use-open-company";
import { useSessionStore } from "@/lib/store/session";

interface OverviewActionSheetProps {
  company: Schemas["CompanyOverview"];
  period: Period;
  isOpen: boolean;
  onClose: () => void;
}

/** Opens one of a company's screens above the overview, so that going back returns to the list. */
export function OverviewActionSheet({ company, period, ...sheetProps }: OverviewActionSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const openCompany = useOpenCompany();
  const selectCompany = useSessionStore((state) => state.selectCompany);
  const { id, name, role, transmissions } = company;

  function openScreen(href: Href) {
    selectCompany({ id, name, role });
    router.push(href);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      actions={[
        transmissions.failed_count + transmissions.pending_count > 0 && {
          icon: "cloud-upload-outline",
          label: t("reports.transmissions.title"),
          onPress: () => openScreen("/transmissions"),
        },
        {
          icon: "receipt-outline",
          label: t("reports.overview.vat"),
          onPress: () => openScreen({ pathname: "/reports/vat", params: { ...period } }),
        },
        {
          icon: "book-outline",
          label: t("reports.journal.title"),
          onPress: () => openScreen({ pathname: "/reports/journal", params: { ...period } }),
        },
        { icon: "home-outline", label: t("reports.overview.openCompany"), onPress: () => openCompany(company) },
      ]}
    />
  );
}

import { useEffect } from "react";

import { showToast } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { hasErrorCode } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { useSessionStore } from "@/lib/store/session";

/** Keeps the session's company name and role current, and returns to the picker when the membership has ended. */
export function useCompanySync(): void {
  const { data: company, error, isFetchedAfterMount } = useCompanyQuery();

  useEffect(() => {
    const { company: sessionCompany, selectCompany } = useSessionStore.getState();
    if (sessionCompany === null || !isFetchedAfterMount) return;

    if (hasErrorCode(error, "company_not_found")) {
      showToast(t("errors.company_not_found"), "warning");
      selectCompany(null);
    } else if (company?.id === sessionCompany.id && error === null) {
      const { id, name, role } = company;
      if (role !== sessionCompany.role) {
        showToast(t("companies.roleChanged", { role: t(`common.roles.${role}`) }), "info");
      }
      if (role !== sessionCompany.role || name !== sessionCompany.name) selectCompany({ id, name, role });
    }
  }, [company, error, isFetchedAfterMount]);
}

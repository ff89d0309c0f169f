import { useTranslation } from "react-i18next";

import { Icon, Row } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { getInitials, joinDetails } from "@/lib/format";
import { useCompanyId } from "@/lib/store/session";

import { useOpenCompany } from "./use-open-company";

export function CompanyRow({ company }: { company: Schemas["CompanySummary"] }) {
  const { t } = useTranslation();
  const openCompany = useOpenCompany();
  const isSelected = useCompanyId() === company.id;
  const subtitle = joinDetails(
    t("companies.taxIdValue", { taxId: company.tax_id }),
    company.is_owner ? t("companies.owner") : t(`common.roles.${company.role}`),
  );
  return (
    <Row
      tile={{ text: getInitials(company.name), tone: "info" }}
      isTileOptional
      title={company.name}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(company.name, subtitle, isSelected && t("companies.selected"))}
      isHighlighted={isSelected}
      accessory={isSelected && <Icon name="checkmark" color="accentText" />}
      onPress={() => openCompany(company)}
    />
  );
}

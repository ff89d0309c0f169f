import { useTranslation } from "react-i18next";

import { HStack, Icon, Row, RowBlock, RowGroup, Text } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";
import { getInitials, joinDetails } from "@/lib/format";
import { useOutboxStore } from "@/lib/offline/outbox";

import { ExportButtons, ExportStatus, TaxRecordsButton } from "./ExportPanel";

function Finding({ text, isWarning = true }: { text: string; isWarning?: boolean }) {
  return (
    <HStack align="flex-start">
      <Icon name={isWarning ? "warning" : "checkmark-circle"} color={isWarning ? "warning" : "success"} />
      <Text style={{ flex: 1 }}>{text}</Text>
    </HStack>
  );
}

/** What one owned company would lose with the account, and its exports. */
export function DeletedCompanyCard({ company }: { company: Schemas["OwnedCompany"] }) {
  const { t } = useTranslation();
  const unsentCount = useOutboxStore(({ items }) => items.filter((item) => item.companyId === company.id).length);
  const { name, tax_id, issued_document_count, untransmitted_document_count, other_member_count } = company;

  return (
    <RowGroup>
      <Row
        tile={{ text: getInitials(name), tone: "info" }}
        title={name}
        subtitle={joinDetails(
          t("companies.taxIdValue", { taxId: tax_id }),
          t("privacy.deletion.issuedCount", { count: issued_document_count }),
        )}
      />
      <RowBlock>
        {untransmitted_document_count > 0 && (
          <Finding text={t("privacy.deletion.untransmitted", { count: untransmitted_document_count })} />
        )}
        {unsentCount > 0 && <Finding text={t("privacy.deletion.unsent", { unsentCount })} />}
        {untransmitted_document_count + unsentCount === 0 && (
          <Finding text={t("privacy.deletion.allTransmitted")} isWarning={false} />
        )}
        {other_member_count > 0 && <Finding text={t("privacy.deletion.otherMembers", { count: other_member_count })} />}
      </RowBlock>
      <RowBlock>
        <TaxRecordsButton company={company} />
        <ExportStatus company={company} />
        <ExportButtons company={company} variant="secondary" />
      </RowBlock>
    </RowGroup>
  );
}

import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { KeyValueRow, Row, RowBlock, RowGroup, Section, Text } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { formatDate, getInitials } from "@/lib/format";
import { EXEMPT_VAT_CATEGORY, VAT_EXEMPTION_REASONS } from "@/lib/tax";

export function DocumentDetails({ document }: { document: Document }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { counterparty, payments, payment_method: paymentMethod } = document;
  const methods = payments.length > 0 ? payments.map(({ method }) => method) : [paymentMethod];
  const methodLabels = methods.map((method) => method && t(`common.paymentMethods.${method}`));
  const exemptLines = document.lines.filter((line) => line.vat_category === EXEMPT_VAT_CATEGORY);
  const exemptionCodes = [...new Set(exemptLines.flatMap((line) => line.exemption_code ?? []))];

  return (
    <Section title={t("documents.view.details")}>
      <RowGroup>
        {counterparty && (
          <Row
            tile={{ text: getInitials(counterparty.name), tone: "info" }}
            title={counterparty.name}
            subtitle={counterparty.tax_id && t("documents.editor.contactTaxId", { taxId: counterparty.tax_id })}
            onPress={() => router.push(`/contacts/${document.contact_id}`)}
          />
        )}
        {document.shipment && document.number !== null && (
          <Row
            icon="car-outline"
            title={t("documents.view.shipment")}
            hint={document.shipment.vehicle_number}
            onPress={() => router.push(`/notes/${document.id}`)}
          />
        )}
        <RowBlock>
          <KeyValueRow label={t("documents.editor.issueDate")} value={formatDate(document.issue_date)} />
          <KeyValueRow label={t("documents.editor.externalNumber")} value={document.external_number} />
          <KeyValueRow label={t("documents.editor.tableNumber")} value={document.table_number} />
          <KeyValueRow label={t("documents.editor.payment")} value={methodLabels.join(", ")} />
          <KeyValueRow
            label={t("documents.editor.dueDate")}
            value={document.due_date && formatDate(document.due_date)}
          />
          <KeyValueRow
            label={t("documents.editor.goodsReturned")}
            value={document.goods_returned ? t("common.yes") : null}
          />
          <KeyValueRow label={t("documents.view.cancellationMark")} value={document.cancellation_mark} />
        </RowBlock>
        {exemptionCodes.map((code) => (
          <Row key={code} title={t("documents.line.exemption")} subtitle={VAT_EXEMPTION_REASONS[code]} />
        ))}
        {document.notes ? (
          <RowBlock>
            <Text selectable>{document.notes}</Text>
          </RowBlock>
        ) : null}
      </RowGroup>
    </Section>
  );
}

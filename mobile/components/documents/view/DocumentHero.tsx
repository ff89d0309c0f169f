import { HeroFigure } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { getCounterpartyName, getTypeName } from "@/lib/documents/labels";
import { formatDate, formatMoney, joinDetails } from "@/lib/format";
import { t } from "@/lib/i18n";
import { getDocumentType } from "@/lib/tax";

import { DocumentStatusBadge } from "../DocumentStatusBadge";

function describeSettlement({ settlement, sign, status, issue_date, document_type }: Document): string {
  const isDebt = sign > 0 && getDocumentType(document_type).group !== "card_receipt";
  if (!settlement || !isDebt || status === "cancelled") return formatDate(issue_date);
  if (settlement.status === "paid") return t("documents.view.paid");
  const isPartlyPaid = settlement.open_cents !== settlement.total_cents;
  const dueKey = settlement.status === "overdue" ? "documents.view.overdueSince" : "documents.view.dueOn";
  return joinDetails(
    isPartlyPaid ? t("documents.view.partlyPaid", { amount: settlement.open_cents }) : t("documents.view.unpaid"),
    t(dueKey, { date: settlement.due_date }),
  );
}

export function DocumentHero({ document }: { document: Document }) {
  return (
    <HeroFigure
      label={joinDetails(getTypeName(document), getCounterpartyName(document))}
      value={formatMoney(document.sign * document.gross_cents)}
      caption={describeSettlement(document)}
      accessory={<DocumentStatusBadge status={document.status} />}
    />
  );
}

import { formatAmount, formatDateTime, formatMoney, joinDetails, toGreekUpperCase } from "@/lib/format";
import { t } from "@/lib/i18n";
import { getDocumentType, VAT_EXEMPTION_REASONS } from "@/lib/tax";

import {
  createCenteredText,
  createPrintout,
  createQrBlock,
  createRow,
  createSmallText,
  DIVIDER,
  type Printout,
} from "./printout";
import {
  formatLinePricing,
  formatVatRate,
  getQrValue,
  getReceiptLabel,
  type Receipt,
  sumByVatCategory,
} from "./receipt";

function createIssuerBlocks({ name, activity, address, tax_id, tax_office, phone }: Receipt["document"]["issuer"]) {
  const street = [address.street, address.number].filter(Boolean).join(" ");
  const city = [address.postal_code, address.city].filter(Boolean).join(" ");
  const details = [
    activity,
    [street, city].filter(Boolean).join(", "),
    joinDetails(
      t("pos.printout.taxId", { taxId: tax_id }),
      tax_office && t("pos.printout.taxOffice", { name: tax_office }),
    ),
    phone && t("pos.printout.phone", { phone }),
  ];
  return [createCenteredText(name, { isStrong: true }), ...details.map((text) => text && createCenteredText(text))];
}

function createLineBlocks({ lines }: Receipt) {
  return lines.flatMap((line) => [
    createRow(line.description, formatAmount(line.net_cents + line.vat_cents)),
    createRow(
      joinDetails(
        formatLinePricing(line),
        line.discount_cents > 0 && t("pos.basket.discountAmount", { cents: line.discount_cents }),
        formatVatRate(line.vat_category),
      ),
    ),
  ]);
}

function createTaxBlocks({ lines }: Receipt) {
  const exemptionReasons = new Set(lines.map((line) => VAT_EXEMPTION_REASONS[line.exemption_code ?? 0]));
  return [
    ...sumByVatCategory(lines).flatMap(({ vatCategory, netCents, vatCents }) => [
      createRow(t("pos.printout.grossAtRate", { rate: formatVatRate(vatCategory) }), formatAmount(netCents + vatCents)),
      createRow(t("pos.netAndVat", { netCents, vatCents })),
    ]),
    ...[...exemptionReasons].map((reason) => reason && createRow(reason)),
  ];
}

function createPaymentBlocks({ document, change_cents }: Receipt) {
  return [
    ...document.payments.flatMap(({ method, amount_cents, terminal_id, transaction_id }) => [
      createRow(
        t(`common.paymentMethods.${method}`),
        formatAmount(amount_cents + (method === "cash" ? change_cents : 0)),
      ),
      terminal_id && createRow(t("pos.printout.terminal", { id: terminal_id })),
      transaction_id && createRow(t("pos.printout.transaction", { id: transaction_id })),
    ]),
    change_cents > 0 && createRow(t("pos.payment.change"), formatAmount(change_cents)),
  ];
}

function createTransmissionBlocks(receipt: Receipt) {
  const { mark, uid, authentication_code, transmission_failure, provider, status } = receipt.document;
  // A real receipt is always transmitted, so only one made in the trial stays `issued`.
  if (status === "issued") return [createCenteredText(t("trial.sampleReceipt"))];
  const markText = mark
    ? t("pos.receipt.mark", { mark })
    : t(status === "cancelled" ? "pos.status.cancelled" : "pos.status.queued");
  const details = [
    uid && `UID ${uid}`,
    authentication_code && t("pos.printout.authenticationCode", { code: authentication_code }),
    transmission_failure !== null && t("pos.printout.transmissionFailure", { code: transmission_failure }),
    provider?.name &&
      t("pos.printout.provider", { details: joinDetails(provider.name, provider.website, provider.license) }),
  ];
  return [
    getQrValue(receipt) && createQrBlock(getQrValue(receipt)),
    createCenteredText(markText),
    ...details.map((text) => text && createSmallText(text)),
  ];
}

export function createReceiptPrintout(receipt: Receipt): Printout {
  const { document } = receipt;
  return createPrintout([
    ...createIssuerBlocks(document.issuer),
    DIVIDER,
    createCenteredText(toGreekUpperCase(getDocumentType(document.document_type).title), { isStrong: true }),
    createRow(getReceiptLabel(document), formatDateTime(receipt.sold_at)),
    document.original_label && createRow(t("pos.receipt.returnOf", { label: document.original_label })),
    DIVIDER,
    ...createLineBlocks(receipt),
    DIVIDER,
    createRow(toGreekUpperCase(t("common.total")), formatMoney(document.gross_cents), { isStrong: true }),
    ...createPaymentBlocks(receipt),
    DIVIDER,
    ...createTaxBlocks(receipt),
    DIVIDER,
    ...createTransmissionBlocks(receipt),
    document.sign > 0 && createCenteredText(t("pos.printout.thanks"), { isStrong: true }),
  ]);
}

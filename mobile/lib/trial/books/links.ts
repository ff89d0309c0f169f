/** How documents follow each other, and what each has left to convert or credit. */
import type { Schemas } from "@/lib/api/types";
import {
  addQuantities,
  compareQuantities,
  type DocumentType,
  INTERNAL_TRANSFER_PURPOSE,
  MOVEMENT_PURPOSES,
  resolveDocumentType,
  RETURN_PURPOSE,
  subtractQuantities,
} from "@/lib/tax";

import { sumAmounts, sumBy } from "./amounts";
import type { Books, TrialDocument, TrialLine } from "./state";

const GOODS_SALE_TYPES = ["1.1", "1.2", "1.3", "11.1"];
const SALE_TYPES = [...GOODS_SALE_TYPES, "2.1", "2.2", "2.3", "11.2"];
const CONVERSION_TYPES: Record<string, string[]> = {
  quote: ["order", ...SALE_TYPES, "9.3"],
  order: [...SALE_TYPES, "9.3"],
  "9.2": [...GOODS_SALE_TYPES, "10.1"],
  "9.3": [...GOODS_SALE_TYPES, "1.4", "10.1"],
  "10.1": ["purchase"],
  "10.2": ["purchase", "3.1", "3.2"],
  purchase: ["9.3"],
  ...Object.fromEntries(GOODS_SALE_TYPES.map((code) => [code, ["9.1"]])),
};

interface LocatedLine {
  document: TrialDocument;
  line: TrialLine;
}

export function getRules(
  document: Pick<TrialDocument, "document_type" | "is_self_billing" | "original_type">,
): DocumentType {
  return resolveDocumentType(document.document_type, {
    isSelfBilled: document.is_self_billing,
    originalCode: document.original_type,
  });
}

export function isPosted(document: TrialDocument): boolean {
  return document.number !== null && !document.is_void;
}

export function isFinal(document: TrialDocument): boolean {
  return document.status === "issued" || document.status === "transmitted";
}

function isRefused(document: TrialDocument): boolean {
  return document.shipment?.transit_state === "returned";
}

export function getConversionTypes(document: TrialDocument): string[] {
  const { shipment } = document;
  const isSale = ![INTERNAL_TRANSFER_PURPOSE, RETURN_PURPOSE].includes(shipment?.movement_purpose ?? 0);
  // An invoice that is its own delivery note has shipped already.
  const hasShipped = shipment !== null && getRules(document).hasValues;
  const isConvertible = isFinal(document) && isSale && !hasShipped && !isRefused(document);
  return (isConvertible && CONVERSION_TYPES[document.document_type]) || [];
}

export function findLine(books: Books, lineId: string | null | undefined): LocatedLine | undefined {
  const document = lineId ? books.documents.find(({ lines }) => lines.some(({ id }) => id === lineId)) : undefined;
  const line = document?.lines.find(({ id }) => id === lineId);
  return document && line && { document, line };
}

export function getFollowers(books: Books, source: TrialDocument): TrialDocument[] {
  const lineIds = new Set<string | null>(source.lines.map(({ id }) => id));
  return books.documents.filter(
    (other) => other.related_document_id === source.id || other.lines.some((line) => lineIds.has(line.source_line_id)),
  );
}

/** Returns -1 if the document takes goods out of the warehouse, 1 if it brings them in, and otherwise 0. */
export function getGoodsDirection(document: TrialDocument): number {
  const purpose = MOVEMENT_PURPOSES[document.shipment?.movement_purpose ?? 0];
  const directions = {
    none: 0,
    decrease: -1,
    increase: 1,
    increase_if_returned: document.goods_returned ? 1 : 0,
    decrease_if_returned: document.goods_returned ? -1 : 0,
    by_movement_purpose: purpose && purpose.goodsMovement !== "none" ? -1 : 0,
  };
  return directions[getRules(document).stockEffect];
}

/** Returns the line that first moved the goods of a line, which may be that line itself. */
export function findGoodsSource(books: Books, lineId: string | null): LocatedLine | undefined {
  const located = findLine(books, lineId);
  if (!located?.line.product_id) return undefined;
  const earlierSource = findGoodsSource(books, located.line.source_line_id);
  return earlierSource ?? (getGoodsDirection(located.document) === 0 ? undefined : located);
}

export function getReturnedQuantity(books: Books, goodsLineId: string): string {
  return books.documents
    .filter((document) => isPosted(document) && !(isRefused(document) && getGoodsDirection(document) < 0))
    .flatMap((document) => document.returns ?? [])
    .filter((goodsReturn) => goodsReturn.goodsLineId === goodsLineId)
    .reduce((sum, { quantity }) => addQuantities(sum, quantity), "0");
}

export function getReturnableQuantity(books: Books, { document, line }: LocatedLine): string {
  return isRefused(document) ? "0" : subtractQuantities(line.quantity, getReturnedQuantity(books, line.id));
}

export function getRemainingLine(books: Books, line: TrialLine): Schemas["RemainingLine"] {
  const getFollowingLines = (documents: TrialDocument[], links: TrialLine["link"][]) =>
    documents.flatMap(({ lines }) =>
      lines.filter((other) => other.source_line_id === line.id && links.includes(other.link)),
    );
  const subtractLines = (lines: TrialLine[]) =>
    lines.reduce((remaining, other) => subtractQuantities(remaining, other.quantity), line.quantity);
  const postedDocuments = books.documents.filter(isPosted);
  // A cancelled invoice or a refused shipment frees the quantity that it had converted.
  const convertingDocuments = postedDocuments.filter((document) => isFinal(document) && !isRefused(document));
  const convertibleQuantity = subtractLines(getFollowingLines(convertingDocuments, ["conversion", "return"]));
  const credited = sumAmounts(getFollowingLines(postedDocuments, ["credit", "rebate"]));
  const goodsSource = findGoodsSource(books, line.id);
  return {
    line,
    convertible_quantity: compareQuantities(convertibleQuantity, "0") > 0 ? convertibleQuantity : "0",
    creditable_quantity: subtractLines(getFollowingLines(postedDocuments, ["credit"])),
    creditable_net_cents: line.net_cents - credited.net_cents,
    creditable_vat_cents: line.vat_cents - credited.vat_cents,
    returnable_quantity: goodsSource ? getReturnableQuantity(books, goodsSource) : "0",
  };
}

export function getRemainingLines(books: Books, document: TrialDocument): Schemas["RemainingLine"][] {
  return document.lines.filter(({ link }) => link !== "return").map((line) => getRemainingLine(books, line));
}

/** The contact's other notes of the same type that can share an invoice with `note`. */
export function getCombinableDocuments(books: Books, note: TrialDocument): Schemas["RemainingDocument"][] {
  if (getRules(note).hasValues || note.contact_id === null) return [];
  return books.documents
    .filter(
      (other) => other !== note && other.contact_id === note.contact_id && other.document_type === note.document_type,
    )
    .filter((other) => getConversionTypes(other).length > 0)
    .map((document) => ({ document, lines: getRemainingLines(books, document) }))
    .filter(({ lines }) => lines.some((item) => Number(item.convertible_quantity) > 0));
}

export function getRemainingTaxes(books: Books, original: TrialDocument): Schemas["DocumentTax"][] {
  const creditedTaxes = getFollowers(books, original)
    .filter((credit) => isPosted(credit) && credit.document_type === getRules(original).creditType)
    .flatMap((credit) => credit.other_taxes);
  return original.other_taxes.map((tax) => {
    const shares = creditedTaxes.filter(({ kind, code }) => kind === tax.kind && code === tax.code);
    return {
      ...tax,
      base_cents: tax.base_cents - sumBy(shares, (share) => share.base_cents),
      amount_cents: tax.amount_cents - sumBy(shares, (share) => share.amount_cents),
    };
  });
}

/** How documents follow each other, and what each has left to convert or credit. */
import type { Schemas } from "@/lib/api/types";
import { type DocumentType, MOVEMENT_PURPOSES, resolveDocumentType, subtractQuantities } from "@/lib/tax";

import { sumAmounts, sumBy } from "./amounts";
import type { Books, TrialDocument, TrialLine } from "./state";

const GOODS_SALE_TYPES = ["1.1", "1.2", "1.3", "11.1"];
const SALE_TYPES = [...GOODS_SALE_TYPES, "2.1", "2.2", "2.3", "11.2"];
const CONVERSION_TYPES: Record<string, string[]> = {
  quote: ["order", ...SALE_TYPES, "9.3"],
  order: [...SALE_TYPES, "9.3"],
  "9.3": GOODS_SALE_TYPES,
  "10.2": ["purchase"],
};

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

export function getConversionTypes(document: TrialDocument): string[] {
  const isConvertible = isFinal(document) && document.shipment?.transit_state !== "returned";
  return (isConvertible && CONVERSION_TYPES[document.document_type]) || [];
}

export function findLine(books: Books, lineId: string | null | undefined) {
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

/** Tells whether the line, or one that it follows, moved its goods. */
export function hasMovedGoods(books: Books, lineId: string | null): boolean {
  const source = findLine(books, lineId);
  if (!source?.line.product_id) return false;
  return getGoodsDirection(source.document) !== 0 || hasMovedGoods(books, source.line.source_line_id);
}

export function getRemainingLine(books: Books, line: TrialLine): Schemas["RemainingLine"] {
  const followingLines = books.documents
    .filter(isPosted)
    .flatMap(({ lines }) => lines.filter((other) => other.source_line_id === line.id));
  const subtractLinked = (link: TrialLine["link"]) =>
    followingLines
      .filter((other) => other.link === link)
      .reduce((left, other) => subtractQuantities(left, other.quantity), line.quantity);
  const credited = sumAmounts(followingLines.filter((other) => other.link !== "conversion"));
  return {
    line,
    convertible_quantity: subtractLinked("conversion"),
    creditable_quantity: subtractLinked("credit"),
    creditable_net_cents: line.net_cents - credited.net_cents,
    creditable_vat_cents: line.vat_cents - credited.vat_cents,
    returnable_quantity: hasMovedGoods(books, line.id) ? subtractLinked("credit") : "0",
  };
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

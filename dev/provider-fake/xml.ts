import { XMLBuilder, XMLParser, XMLValidator } from "fast-xml-parser";

/** A refusal with one of AADE's error codes. */
export class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string,
  ) {
    super(message);
  }
}

/** Throws a `Refusal` unless `condition` is truthy. */
export function assertRule(condition: unknown, code: number, message: string): asserts condition {
  if (!condition) {
    throw new Refusal(code, message);
  }
}

const REPEATED_ELEMENTS = new Set([
  "invoice",
  "invoiceDetails",
  "incomeClassification",
  "expensesClassification",
  "paymentMethodDetails",
  "taxes",
  "correlatedInvoices",
]);

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (name, path) => REPEATED_ELEMENTS.has(name) || String(path).endsWith("qrUrls.qrUrl"),
});
const builder = new XMLBuilder();

/** Returns the content of the root element. Leaves are strings; the schema itself is not checked here. */
export function parseXml<Content>(xml: unknown, rootName: string): Content {
  assertRule(typeof xml === "string" && XMLValidator.validate(xml) === true, 101, "The XML is malformed");
  const content = parser.parse(xml)[rootName];
  assertRule(content, 101, `The root element must be ${rootName}`);
  return content;
}

export function buildXml(content: object): string {
  return `<?xml version="1.0" encoding="utf-8"?>${builder.build(content)}`;
}

export function buildSuccessReply(fields: Record<string, string>): string {
  return buildXml({ ResponseDoc: { response: { index: 1, ...fields, statusCode: "Success" } } });
}

export function buildRefusalReply({ code, message }: Refusal): string {
  const statusCode = code === 101 ? "XMLSyntaxError" : "ValidationError";
  return buildXml({ ResponseDoc: { response: { index: 1, errors: { error: { message, code } }, statusCode } } });
}

import { randomUUID } from "node:crypto";

import { calculateUid, type Invoice, isDeliveryNote, parseCents } from "./invoice";
import { assertRule } from "./xml";

export type DeliveryStatus = "Registered" | "InTransit" | "DeliveredByCarrier" | "FailedDelivery" | "Completed";

/** What a QR code leads to. */
export interface TrackedDocument {
  mark: string;
  document_type: string;
  series: string;
  number: string;
  is_cancelled: boolean;
  is_recipient_non_obligated: boolean;
  delivery_status: DeliveryStatus | null;
}

/** An accepted document, as `GET /documents` lists it. */
export interface AcceptedDocument extends TrackedDocument {
  uid: string;
  issuer_tax_id: string;
  issue_date: string;
  net_cents: number;
  gross_cents: number;
  credited_net_cents: number;
  transmission_failure: string | null;
  /** How many times this uid was sent, including the refused duplicates. */
  submission_count: number;
}

const GROUP_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function createQrToken({ mark, document_type: type, number, series }: TrackedDocument): string {
  return Buffer.from([mark, type, number, series].join("|")).toString("base64url");
}

/** The stand-in's state. It lives in memory. */
export class Registry {
  private readonly documentsByUid = new Map<string, AcceptedDocument>();
  private readonly documentsByMark = new Map<string, AcceptedDocument>();
  private readonly restoredDocuments = new Map<string, TrackedDocument>();
  private readonly groups = new Map<string, { documents: TrackedDocument[]; expiresAt: Date }>();
  // Starting from the clock keeps MARKs distinct from those that a database kept from before a restart.
  private readonly firstMark = 400_000_000_000_000 + Date.now() * 10;
  private lastMark = this.firstMark;

  createMark(): string {
    return String(++this.lastMark);
  }

  isFromBeforeRestart(mark: string): boolean {
    return Number(mark) < this.firstMark;
  }

  listDocuments(): AcceptedDocument[] {
    return [...this.documentsByUid.values()];
  }

  findByMark(mark: string | undefined): AcceptedDocument | undefined {
    return this.documentsByMark.get(mark ?? "");
  }

  /** Also finds a document from before a restart, so that a development database's notes can still be delivered. */
  findByQrToken(token: string): TrackedDocument | undefined {
    const [mark, type, number, series] = Buffer.from(token, "base64url").toString().split("|");
    if (!mark || !type || !number || !series) {
      return undefined;
    }
    const document = this.findByMark(mark) ?? this.restoredDocuments.get(mark);
    if (document) {
      return document;
    }
    const restoredDocument: TrackedDocument = {
      mark,
      document_type: type,
      series,
      number,
      is_cancelled: false,
      is_recipient_non_obligated: false,
      // This status accepts both a start and an outcome.
      delivery_status: "InTransit",
    };
    this.restoredDocuments.set(mark, restoredDocument);
    return restoredDocument;
  }

  refuseDuplicate(invoice: Invoice): void {
    const existing = this.documentsByUid.get(calculateUid(invoice));
    if (existing) {
      existing.submission_count += 1;
    }
    assertRule(
      !existing,
      228,
      `The UID: ${existing?.uid} has already been sent for another invoice (MARK: ${existing?.mark})`,
    );
  }

  acceptInvoice(invoice: Invoice): AcceptedDocument {
    const { invoiceHeader: header, invoiceSummary: summary } = invoice;
    const netCents = parseCents(summary.totalNetValue);
    // An unknown original is let through: it may come from a previous program, or from before a restart.
    const original = header.invoiceType === "5.1" ? this.findByMark(header.correlatedInvoices?.[0]) : undefined;
    if (original) {
      assertRule(/^[123]\./.test(original.document_type), 320, "The correlated document has the wrong type");
      assertRule(
        original.credited_net_cents + netCents <= original.net_cents,
        319,
        "Credits exceed the original's net",
      );
      original.credited_net_cents += netCents;
    }
    const document: AcceptedDocument = {
      mark: this.createMark(),
      uid: calculateUid(invoice),
      issuer_tax_id: invoice.issuer.vatNumber,
      document_type: header.invoiceType,
      series: header.series,
      number: header.aa,
      issue_date: header.issueDate,
      net_cents: netCents,
      gross_cents: parseCents(summary.totalGrossValue),
      credited_net_cents: 0,
      transmission_failure: invoice.transmissionFailure ?? null,
      submission_count: 1,
      is_cancelled: false,
      is_recipient_non_obligated: header.nonObligatedRecipient === "true",
      delivery_status: isDeliveryNote(invoice) ? "Registered" : null,
    };
    this.documentsByUid.set(document.uid, document);
    this.documentsByMark.set(document.mark, document);
    return document;
  }

  createGroup(documents: TrackedDocument[]): { id: string; expiresAt: Date } {
    const id = randomUUID();
    const expiresAt = new Date(Date.now() + GROUP_LIFETIME_MS);
    this.groups.set(id, { documents, expiresAt });
    return { id, expiresAt };
  }

  findGroup(id: string): TrackedDocument[] | undefined {
    const group = this.groups.get(id);
    return group && group.expiresAt > new Date() ? group.documents : undefined;
  }
}

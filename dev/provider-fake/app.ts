/** A stand-in for the electronic invoicing provider. It speaks the protocol of `tefteri.provider.http`. */
import express, { type Express, type Request, type RequestHandler, type Router } from "express";

import { createStandIn } from "../stand-in/create-stand-in";
import { checkAmounts } from "./amount-rules";
import { cancelNote, confirmOutcome, confirmReturn, registerTransfer } from "./delivery";
import { calculateSha1, type Invoice } from "./invoice";
import { renderDocumentsPage } from "./pages";
import { createQrToken, Registry, type TrackedDocument } from "./registry";
import { checkTypeRules } from "./type-rules";
import { buildRefusalReply, buildSuccessReply, buildXml, assertRule, parseXml, Refusal } from "./xml";

const MODES = ["accept", "reject", "offline", "timeout_after_accept"] as const;
type Mode = (typeof MODES)[number];

/** Any other non-empty credentials are accepted. */
const REFUSED_SUBSCRIPTION_KEY = "invalid";

const athensDateFormat = new Intl.DateTimeFormat("sv", { timeZone: "Europe/Athens" });

export function createApp(): Express {
  const { app, getMode } = createStandIn("Provider stand-in", MODES);
  const registry = new Registry();

  app.get("/documents", (request, response) => {
    const { issuer_tax_id: taxId } = request.query;
    response.json(registry.listDocuments().filter((document) => !taxId || document.issuer_tax_id === taxId));
  });
  app.get("/qr/:token", (request, response, next) => {
    const document = registry.findByQrToken(request.params.token);
    return document ? response.send(renderDocumentsPage("Document", [document])) : next();
  });
  app.get("/groups/:id", (request, response, next) => {
    const documents = registry.findGroup(request.params.id);
    return documents ? response.send(renderDocumentsPage("Group of delivery notes", documents)) : next();
  });
  app.use(createMethodRouter(registry, getMode));
  return app;
}

function createMethodRouter(registry: Registry, getMode: () => Mode): Router {
  const router = express.Router();
  const rejectedBodies = new Map<string, string>();

  function addMethod(name: string, handle: (request: Request) => string): void {
    router.post(`/${name}`, express.text({ type: () => true, limit: "10mb" }), createMethodHandler(handle, getMode));
  }

  function getNote(qrUrl: string): TrackedDocument {
    const note = registry.findByQrToken(String(qrUrl).split("/qr/")[1] ?? "");
    assertRule(note, 806, "The QR URL is unknown");
    return note;
  }

  /** In `reject` mode, the first version of each document is refused for as long as it comes back unchanged. */
  function refuseUnchanged({ issuer, invoiceHeader: header }: Invoice, body: string): void {
    const key = [issuer.vatNumber, header.invoiceType, header.series, header.aa].join("-");
    const rejectedBody = rejectedBodies.get(key) ?? body;
    rejectedBodies.set(key, rejectedBody);
    assertRule(body !== rejectedBody, 313, "A line's classification is not allowed for this <invoiceType>");
  }

  addMethod("SendInvoices", (request) => {
    const invoices = parseXml<{ invoice?: Invoice[] }>(request.body, "InvoicesDoc").invoice ?? [];
    const [invoice] = invoices;
    assertRule(invoice && invoices.length === 1, 101, "The stand-in takes exactly one invoice per request");
    const { issuer, invoiceHeader, invoiceDetails, invoiceSummary } = invoice;
    assertRule(issuer && invoiceHeader && invoiceDetails && invoiceSummary, 101, "The invoice is incomplete");
    registry.refuseDuplicate(invoice);
    checkTypeRules(invoice, athensDateFormat.format());
    checkAmounts(invoice);
    if (getMode() === "reject") {
      refuseUnchanged(invoice, request.body);
    }
    const document = registry.acceptInvoice(invoice);
    const { uid, mark } = document;
    return buildSuccessReply({
      invoiceUid: uid,
      invoiceMark: mark,
      authenticationCode: calculateSha1(`${uid}-${mark}`),
      qrUrl: `${getOrigin(request)}/qr/${createQrToken(document)}`,
    });
  });

  for (const [name, types] of Object.entries({ CancelDeliveryNote: ["9.3"], CancelReceivingNote: ["10.1", "10.2"] })) {
    addMethod(name, ({ query }) => {
      const document = registry.findByMark(String(query.mark));
      if (document) {
        assertRule(document.issuer_tax_id === query.entityVatNumber, 248, "Another tax ID submitted the document");
        cancelNote(document, types);
      } else {
        assertRule(registry.isFromBeforeRestart(String(query.mark)), 252, "The MARK does not identify a document");
      }
      return buildSuccessReply({ cancellationMark: registry.createMark() });
    });
  }

  addMethod("RegisterTransfer", ({ body }) => {
    registerTransfer(getNote(parseXml<{ qrUrl: string }>(body, "Transport").qrUrl));
    return buildSuccessReply({ transferMark: registry.createMark() });
  });

  addMethod("ConfirmDeliveryOutcome", ({ body }) => {
    const { qrUrl, outcome } = parseXml<{ qrUrl: string; outcome: string }>(body, "ConfirmDeliveryOutcomeRequest");
    confirmOutcome(getNote(qrUrl), outcome);
    return buildSuccessReply({ deliveryOutcomeMark: registry.createMark() });
  });

  addMethod("ConfirmDeliveryReturn", ({ body }) => {
    confirmReturn(getNote(parseXml<{ qrUrl: string }>(body, "ConfirmDeliveryReturnRequest").qrUrl));
    return buildSuccessReply({ deliveryReturnMark: registry.createMark() });
  });

  addMethod("GenerateGroupQRCode", (request) => {
    const { qrUrls } = parseXml<{ qrUrls?: { qrUrl?: string[] } }>(request.body, "GenerateGroupQRCodeRequest");
    const notes = (qrUrls?.qrUrl ?? []).map(getNote);
    assertRule(notes.length >= 2, 101, "qrUrls needs at least two items");
    assertRule(
      notes.every((note) => note.delivery_status),
      805,
      "A document is not a delivery note",
    );
    const { id, expiresAt } = registry.createGroup(notes);
    return buildXml({
      GenerateGroupQRCodeResponse: {
        groupQrUrl: `${getOrigin(request)}/groups/${id}`,
        qrUrlsCount: notes.length,
        expiresAt: expiresAt.toISOString(),
        statusCode: "Success",
      },
    });
  });

  return router;
}

/** Applies the mode and the credentials check to one method, and turns a `Refusal` into its reply. */
function createMethodHandler(handle: (request: Request) => string, getMode: () => Mode): RequestHandler {
  return (request, response) => {
    const subscriptionKey = request.get("ocp-apim-subscription-key");
    if (getMode() === "offline") {
      response.set("Retry-After", "60").sendStatus(503);
    } else if (!request.get("aade-user-id") || !subscriptionKey || subscriptionKey === REFUSED_SUBSCRIPTION_KEY) {
      response.sendStatus(401);
    } else {
      try {
        const reply = handle(request);
        if (getMode() === "timeout_after_accept") {
          // To the caller a dropped connection is a timeout without the wait: the outcome is unknown.
          request.socket.destroy();
        } else {
          response.type("xml").send(reply);
        }
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        response.type("xml").send(buildRefusalReply(error));
      }
    }
  };
}

function getOrigin(request: Request): string {
  return `${request.protocol}://${request.get("host")}`;
}

/** A stand-in for the card terminal gateway. docs/pos.md describes the protocol. */
import { randomUUID } from "node:crypto";

import express, { type Express } from "express";

import { createStandIn } from "../stand-in/create-stand-in";

const DROPPED_REPLY_DELAY_MS = 1_000;

interface OperationRequest {
  reference: string;
  amount_cents: number;
  terminal_id: string;
  /** On a refund: the `transaction_id` of the charge. */
  charge_transaction_id?: string;
}

interface Operation extends OperationRequest {
  kind: "charge" | "refund";
  status: "succeeded" | "failed";
  transaction_id: string;
}

function isOperationRequest(body: Partial<OperationRequest> | undefined): body is OperationRequest {
  return (
    typeof body?.reference === "string" &&
    typeof body.terminal_id === "string" &&
    Number.isInteger(body.amount_cents) &&
    Number(body.amount_cents) > 0
  );
}

export function createApp(): Express {
  const { app, getMode } = createStandIn("Card gateway stand-in", [
    "approve",
    "decline",
    "offline",
    "timeout_after_approve",
  ]);
  const operations = new Map<string, Operation>();
  const voidedReferences = new Set<string>();

  function listOperations(kind: Operation["kind"]): Operation[] {
    return [...operations.values()].filter((operation) => operation.kind === kind);
  }

  function getRefundableCents(chargeTransactionId: string | undefined): number {
    const charge = listOperations("charge").find(({ transaction_id }) => transaction_id === chargeTransactionId);
    return listOperations("refund")
      .filter((refund) => refund.status === "succeeded" && refund.charge_transaction_id === chargeTransactionId)
      .reduce((remainingCents, refund) => remainingCents - refund.amount_cents, charge?.amount_cents ?? 0);
  }

  function createOperation(kind: Operation["kind"], request: OperationRequest): Operation {
    const isApproved =
      getMode() !== "decline" &&
      !voidedReferences.has(request.reference) &&
      (kind === "charge" || request.amount_cents <= getRefundableCents(request.charge_transaction_id));
    const status = isApproved ? "succeeded" : "failed";
    return { ...request, kind, status, transaction_id: isApproved ? randomUUID() : "" };
  }

  const requireAvailability: express.RequestHandler = (request, response, next) => {
    if (getMode() === "offline") {
      response.status(503).json({ error: "The gateway is in offline mode." });
    } else if (!/^Bearer .+/.test(request.headers.authorization ?? "")) {
      response.status(401).json({ error: "The Authorization header must hold a bearer key." });
    } else {
      next();
    }
  };

  for (const kind of ["charge", "refund"] as const) {
    app.get(`/${kind}s`, (_request, response) => {
      response.json(listOperations(kind));
    });

    app.post(`/${kind}s`, requireAvailability, express.json(), (request, response) => {
      if (!isOperationRequest(request.body)) {
        response.status(400).json({ error: "reference, terminal_id and a positive amount_cents are required." });
        return;
      }
      const operation = operations.get(request.body.reference) ?? createOperation(kind, request.body);
      operations.set(operation.reference, operation);

      if (getMode() === "timeout_after_approve") {
        setTimeout(() => request.socket.destroy(), DROPPED_REPLY_DELAY_MS);
      } else {
        response.json(operation);
      }
    });
  }

  app.post("/resolutions", requireAvailability, express.json(), (request, response) => {
    const reference = String(request.body?.reference);
    const operation = operations.get(reference);
    if (operation === undefined) {
      voidedReferences.add(reference);
    }
    response.json(operation ?? { reference, status: "failed", transaction_id: "" });
  });

  return app;
}

import { useTranslation } from "react-i18next";

import type { Action } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { resolveDocumentType } from "@/lib/tax";

import { useCommonActions, type ActionCallbacks } from "../use-common-actions";
import { useLinkAction } from "../use-link-action";

const MAX_TILE_COUNT = 4;

/** Sorts what the server allows into the footer's action, the shortcut tiles and the menu. */
export function useDocumentActions(document: Document, callbacks: ActionCallbacks) {
  const { t } = useTranslation();
  const createLink = useLinkAction();
  const actions = useCommonActions(document, callbacks);

  const { id, status, contact_id: contactId } = document;
  const rules = resolveDocumentType(document.document_type, {
    isSelfBilled: document.is_self_billing,
    originalCode: document.original_type,
  });
  const isAllowed = (action: Document["actions"][number]) => document.actions.includes(action);

  function createConversionLink(): Action {
    const path = `/documents/${id}/convert`;
    if (rules.group === "pre_sale") return createLink(t("documents.actions.convert"), "git-branch-outline", path);
    // An invoice or a purchase is followed only by a delivery note.
    return createLink(
      t(rules.isRecorded ? "documents.actions.returnGoods" : "documents.actions.ship"),
      "car-outline",
      path,
    );
  }

  function getPaymentLabel(): string {
    // A settlement may leave either side in debt.
    if (rules.hasSettlementLines) return t("documents.actions.settle");
    return t(rules.balanceSign > 0 ? "documents.actions.collect" : "documents.actions.pay");
  }

  const paymentAction =
    isAllowed("record_payment") &&
    rules.group !== "card_receipt" &&
    createLink(getPaymentLabel(), "cash-outline", `/payments/new?contactId=${contactId}&documentId=${id}`);
  const conversionAction = isAllowed("convert") && createConversionLink();
  // A supplier's document waits to be paid and an order to be fulfilled. Any other is handed over.
  const nextAction = (rules.isRecorded && paymentAction) || (rules.code === "order" && conversionAction);
  const primaryAction: Action = actions.edit || nextAction || actions.share;

  const shortcuts = [
    actions.pdf,
    paymentAction,
    isAllowed("credit") && createLink(t("documents.actions.credit"), "return-up-back", `/documents/${id}/credit`),
    rules.group === "pre_sale" && conversionAction,
    actions.duplicate,
    actions.print,
  ].filter((action): action is Action => action !== false && action !== primaryAction);
  // A draft or a rejected document is not ready to hand over, so its screen leads only to the editor.
  const tileCount = status === "draft" || status === "failed" ? 0 : MAX_TILE_COUNT;

  const supplementPath = `/documents/new?type=${document.supplementary_type}&originalId=${id}`;
  const menuActions: (Action | false)[] = [
    actions.resubmit,
    actions.email,
    ...shortcuts.slice(tileCount),
    primaryAction !== actions.share && actions.share,
    rules.group !== "pre_sale" && conversionAction,
    isAllowed("supplement") && createLink(t("documents.actions.supplement"), "add-circle-outline", supplementPath),
    actions.cancel,
    actions.deleteDraft,
  ];

  return { primaryAction, tileActions: shortcuts.slice(0, tileCount), menuActions };
}

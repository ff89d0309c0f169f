import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionTiles, Button, HeroFigure, HeroSkeleton, Notice, QueryFallback, Screen } from "@/components/ui";
import { useReceiptQuery } from "@/lib/api/pos";
import { useDevices } from "@/lib/devices";
import { formatDateTime, formatMoney, joinDetails } from "@/lib/format";
import { useOutboxItems } from "@/lib/offline/outbox";
import type { RegisterProfile } from "@/lib/offline/register-snapshot";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";
import { CASH_SALE_KIND } from "@/lib/pos/cash-sale";
import { buildLocalReceipt, getReceiptLabel, type Receipt } from "@/lib/pos/receipt";
import { createReceiptPrintout } from "@/lib/pos/receipt-printout";
import { useUnsettledReturnId } from "@/lib/pos/unsettled-returns";
import { type CashSale, useTill } from "@/lib/store/till";

import { PosBanner } from "../PosBanner";
import { ReceiptContent, TransmissionCard } from "./ReceiptDetails";

interface ReceiptScreenProps {
  profile: RegisterProfile;
  id: string;
  /** True straight after checkout: the change leads, and the next sale is one tap away. */
  isNew: boolean;
}

function ReceiptFigure({ receipt, isNew }: { receipt: Receipt; isNew: boolean }) {
  const { t } = useTranslation();
  const totalText = formatMoney(receipt.document.gross_cents);
  const soldAtText = formatDateTime(receipt.sold_at);
  if (receipt.document.sign < 0) {
    const refunds = receipt.document.payments.map(
      ({ method, amount_cents }) => `${t(`common.paymentMethods.${method}`)} ${formatMoney(amount_cents)}`,
    );
    const caption = joinDetails(...refunds, !isNew && soldAtText);
    return <HeroFigure isCentered label={t("pos.return.method")} value={totalText} caption={caption} />;
  }
  return isNew && receipt.change_cents > 0 ? (
    <HeroFigure
      isCentered
      label={t("pos.payment.change")}
      value={formatMoney(receipt.change_cents)}
      caption={joinDetails(`${t("common.total")} ${totalText}`, soldAtText)}
    />
  ) : (
    <HeroFigure isCentered label={t("common.total")} value={totalText} caption={soldAtText} />
  );
}

function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { printing, sharing } = useDevices();
  const { id } = receipt.document;
  const hasUnsettledReturn = useUnsettledReturnId(id) !== undefined;

  function printReceipt() {
    const { html, pageSize } = createReceiptPrintout(receipt);
    return printing.printHtml(html, pageSize);
  }

  async function shareReceipt() {
    const { html, pageSize } = createReceiptPrintout(receipt);
    await sharing.shareFile(
      await printing.convertHtmlToPdf(html, `${getReceiptLabel(receipt.document)}.pdf`, pageSize),
    );
  }

  return (
    <ActionTiles
      actions={[
        { icon: "print-outline", label: t("common.print"), onPress: printReceipt },
        { icon: "share-outline", label: t("common.share"), onPress: shareReceipt },
        (receipt.is_returnable || hasUnsettledReturn) && {
          icon: "arrow-undo-outline",
          label: t("pos.return.title"),
          onPress: () => router.push(`/pos/receipts/${id}/return`),
        },
      ]}
    />
  );
}

export function ReceiptScreen({ profile, id, isNew }: ReceiptScreenProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const flushOutbox = useFlushOutbox();
  const waitingItem = useOutboxItems<CashSale>(CASH_SALE_KIND).find((item) => item.id === id);
  const lastSale = useTill((till) => till.lastSale);
  const receiptQuery = useReceiptQuery(id, { enabled: !waitingItem });
  const localSale = waitingItem?.payload ?? (lastSale?.id === id ? lastSale : null);
  const receipt = receiptQuery.data ?? (localSale && buildLocalReceipt(localSale, profile));
  const kindText = t(receipt?.document.sign === -1 ? "pos.receipt.returnTitle" : "pos.receipt.title");

  return (
    <Screen
      title={receipt ? `${kindText} ${getReceiptLabel(receipt.document)}` : kindText}
      leading={isNew ? "close" : "back"}
      banner={<PosBanner />}
      header={receipt ? <ReceiptFigure receipt={receipt} isNew={isNew} /> : receiptQuery.isFetching && <HeroSkeleton />}
      footer={isNew && <Button icon="add" label={t("pos.receipt.nextSale")} onPress={() => router.dismissTo("/pos")} />}
    >
      {waitingItem?.errorMessage && (
        <Notice
          tone="danger"
          title={t("pos.receipt.unsentTitle")}
          message={waitingItem.errorMessage}
          action={{ label: t("common.retry"), onPress: flushOutbox }}
        />
      )}
      {receipt ? (
        <>
          <TransmissionCard receipt={receipt} isWaiting={!!waitingItem} isNew={isNew} />
          <ReceiptActions receipt={receipt} />
          <ReceiptContent receipt={receipt} />
        </>
      ) : (
        <QueryFallback query={receiptQuery} />
      )}
    </Screen>
  );
}

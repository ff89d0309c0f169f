import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProviderMessage } from "@/components/documents/RejectionNotice";
import {
  Card,
  HStack,
  KeyValueRow,
  Notice,
  QrCode,
  Row,
  RowBlock,
  RowGroup,
  Section,
  Text,
  VStack,
} from "@/components/ui";
import { widenLabelSpace } from "@/lib/documents/labels";
import { formatMoney, joinDetails } from "@/lib/format";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { useCanWrite } from "@/lib/navigation/access";
import {
  formatLinePricing,
  formatLineQuantity,
  formatVatRate,
  getQrValue,
  type Receipt,
  type ReceiptLine,
  sumByVatCategory,
} from "@/lib/pos/receipt";
import { explainProviderError, subtractQuantities } from "@/lib/tax";

import { ReceiptStatusBadge } from "./ReceiptStatusBadge";

const QR_SIZE = 112;

function RejectedReceiptNotice({ document }: Pick<Receipt, "document">) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const correctAction = { label: t("pos.receipt.correct"), onPress: () => router.push(`/documents/${document.id}`) };
  return (
    <Notice
      tone="danger"
      title={t("pos.receipt.failedTitle")}
      message={explainProviderError(document.error_code) ?? undefined}
      action={canWrite ? correctAction : undefined}
    >
      <Text>{t(canWrite ? "pos.receipt.failedOfficeHint" : "pos.receipt.failedCashierHint")}</Text>
      <ProviderMessage message={document.error_message} />
    </Notice>
  );
}

interface TransmissionCardProps {
  receipt: Receipt;
  /** True while the sale is in the outbox. */
  isWaiting: boolean;
  isNew: boolean;
}

export function TransmissionCard({ receipt, isWaiting, isNew }: TransmissionCardProps) {
  const { t } = useTranslation();
  const { status, mark, sign } = receipt.document;
  const qrValue = getQrValue(receipt);
  // On a narrow screen the MARK does not fit beside the QR code.
  const isNarrow = useIsNarrow();
  const Stack = isNarrow ? VStack : HStack;

  if (status === "queued") {
    const message = t(isWaiting ? "pos.receipt.waitingMessage" : "pos.receipt.queuedMessage");
    return (
      <Notice tone="warning" icon="time-outline" title={t("pos.status.queued")} message={message}>
        {!isNew && sign > 0 && <Text variant="caption">{t("pos.receipt.returnAfterMark")}</Text>}
      </Notice>
    );
  }
  if (status === "failed") return <RejectedReceiptNotice document={receipt.document} />;
  return (
    <Card>
      <Stack gap="md" align="center">
        {qrValue !== "" && <QrCode value={qrValue} label={t("pos.receipt.qrLabel")} size={QR_SIZE} />}
        <VStack gap="sm" flex={isNarrow ? undefined : 1} align={isNarrow ? "center" : "flex-start"}>
          <ReceiptStatusBadge status={status} />
          {mark !== "" && (
            <Text variant="captionStrong" selectable>
              {t("pos.receipt.mark", { mark })}
            </Text>
          )}
        </VStack>
      </Stack>
    </Card>
  );
}

export function ReceiptContent({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { document, lines, change_cents } = receipt;

  function describeReturnedQuantity({ quantity, returnable_quantity, unit }: ReceiptLine): string | false {
    const returnedQuantity = subtractQuantities(quantity, returnable_quantity);
    return (
      document.sign > 0 &&
      returnedQuantity !== "0" &&
      t("pos.receipt.returnedQuantity", { quantity: formatLineQuantity(returnedQuantity, unit) })
    );
  }

  return (
    <Section
      title={
        document.original_label
          ? t("pos.receipt.returnOf", { label: widenLabelSpace(document.original_label) })
          : t("pos.receipt.items")
      }
    >
      <RowGroup>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={line.description}
            subtitle={joinDetails(
              formatLinePricing(line),
              line.discount_cents > 0 && t("pos.basket.discountAmount", { cents: line.discount_cents }),
              describeReturnedQuantity(line),
            )}
            value={formatMoney(line.net_cents + line.vat_cents)}
          />
        ))}
        <RowBlock>
          {sumByVatCategory(lines).map(({ vatCategory, netCents, vatCents }) => (
            <KeyValueRow
              key={vatCategory}
              label={t("pos.vatOnNet", { rate: formatVatRate(vatCategory), netCents })}
              value={formatMoney(vatCents)}
            />
          ))}
          <KeyValueRow isTotal label={t("common.total")} value={formatMoney(document.gross_cents)} />
        </RowBlock>
        <RowBlock>
          {document.payments.map(({ method, amount_cents }) => (
            <KeyValueRow
              key={method}
              label={t(`common.paymentMethods.${method}`)}
              value={formatMoney(amount_cents + (method === "cash" ? change_cents : 0))}
            />
          ))}
          <KeyValueRow label={t("pos.payment.change")} value={change_cents > 0 ? formatMoney(change_cents) : null} />
        </RowBlock>
      </RowGroup>
    </Section>
  );
}

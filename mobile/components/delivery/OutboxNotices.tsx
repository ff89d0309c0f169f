import { useTranslation } from "react-i18next";

import { Banner, Button, confirmAction, HStack, Notice, Text } from "@/components/ui";
import { useIsOnline } from "@/lib/api/online";
import type { DeliveryItem } from "@/lib/delivery/outbox";
import { useDeliveryItems } from "@/lib/delivery/status";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";
import { useFlushOutbox } from "@/lib/offline/use-outbox-sync";

/** Returns the `banner` of a delivery screen, or undefined for the usual one. */
export function useOutboxBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useDeliveryItems().filter(({ payload }) => payload.type !== "start").length;
  if (isOnline || count === 0) {
    return undefined;
  }
  const message = t("delivery.outbox.offlineWaiting", { waiting: t("delivery.outbox.waiting", { count }) });
  return <Banner icon="cloud-offline-outline" message={message} />;
}

function FailedItemNotice({ item }: { item: DeliveryItem }) {
  const { t } = useTranslation();
  const flushOutbox = useFlushOutbox();
  const { discardItem } = useDeliveryActions();
  const label = item.payload.noteLabel;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("delivery.outbox.discardTitle"),
      message: t("delivery.outbox.discardMessage", { label }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardItem(item.id);
    }
  }

  return (
    <Notice tone="danger" title={t("delivery.outbox.failedTitle", { label })} message={item.errorMessage ?? undefined}>
      <Text variant="caption">{t("delivery.outbox.failedHint")}</Text>
      <HStack style={{ flexWrap: "wrap" }}>
        <Button variant="secondary" size="small" label={t("common.retry")} onPress={flushOutbox} />
        <Button variant="dangerOutline" size="small" label={t("common.delete")} onPress={confirmDiscard} />
      </HStack>
    </Notice>
  );
}

/** The items that the server refused, for one note or for all. They stay on the device until sent or discarded. */
export function FailedItemNotices({ noteId }: { noteId?: string }) {
  return useDeliveryItems()
    .filter(({ errorMessage, payload }) => errorMessage !== null && (!noteId || payload.noteId === noteId))
    .map((item) => <FailedItemNotice key={item.id} item={item} />);
}

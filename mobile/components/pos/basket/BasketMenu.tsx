import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionSheet, Button, confirmAction, IconButton, QuantityField, Sheet } from "@/components/ui";
import { useCreateDocument } from "@/lib/api/documents";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";
import { buildInvoiceDraft } from "@/lib/pos/invoice";
import { basketDiscountSchema } from "@/lib/pos/schemas";
import { useBasketLines, useTillActions } from "@/lib/pos/use-basket";

function DiscountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { discountAllLines } = useTillActions();
  const form = useForm({ resolver: zodResolver(basketDiscountSchema), defaultValues: { percent: "" } });
  const applyDiscount = form.handleSubmit(({ percent }) => {
    discountAllLines(Number(percent) > 0 ? { percent } : null);
    onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("pos.basket.discountAll")}
      footer={<Button label={t("common.apply")} onPress={applyDiscount} />}
    >
      <QuantityField
        control={form.control}
        name="percent"
        label={t("pos.line.percent")}
        hint={t("pos.basket.discountAllHint")}
        suffix="%"
        autoFocus
      />
    </Sheet>
  );
}

export function BasketMenu() {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const lines = useBasketLines();
  const { clearBasket } = useTillActions();
  const createDocument = useCreateDocument();
  const menu = useDisclosure();
  const discountSheet = useDisclosure();

  async function confirmClearing() {
    const isConfirmed = await confirmAction({
      title: t("pos.basket.clearTitle"),
      confirmLabel: t("pos.basket.clear"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearBasket();
    router.dismissTo("/pos");
  }

  async function convertToInvoice() {
    const draft = await createDocument.mutateAsync(buildInvoiceDraft(lines));
    clearBasket();
    router.dismissTo("/pos");
    router.push(`/documents/${draft.id}/edit`);
  }

  if (lines.length === 0) return null;
  return (
    <>
      <IconButton icon="trash-outline" label={t("pos.basket.clear")} onPress={() => void confirmClearing()} />
      <IconButton
        icon="ellipsis-horizontal"
        label={t("pos.basket.actions")}
        isLoading={createDocument.isPending}
        onPress={menu.open}
      />
      <ActionSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t("pos.basket.actions")}
        actions={[
          { icon: "pricetags-outline", label: t("pos.basket.discountAll"), onPress: discountSheet.open },
          canWrite && {
            icon: "document-text-outline",
            label: t("pos.basket.toInvoice"),
            description: t("pos.basket.toInvoiceHint"),
            onPress: convertToInvoice,
          },
        ]}
      />
      {discountSheet.isOpen && <DiscountSheet onClose={discountSheet.close} />}
    </>
  );
}

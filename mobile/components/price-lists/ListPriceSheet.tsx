import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormSheet } from "@/components/records/RecordForm";
import { Button, MoneyField, showToast } from "@/components/ui";
import { useRemoveListPrice, useSetListPrice, type PriceListItem } from "@/lib/api/price-lists";
import { formatMoney } from "@/lib/format";
import { listPriceSchema } from "@/lib/price-lists/price-list-form";

/** `price_cents` is null for a product that is not in the list yet. */
export type EditedListPrice = Omit<PriceListItem, "price_cents"> & { price_cents: number | null };

interface ListPriceSheetProps {
  priceListId: string;
  item: EditedListPrice;
  onClose: () => void;
}

export function ListPriceSheet({ priceListId, item, onClose }: ListPriceSheetProps) {
  const { t } = useTranslation();
  const setListPrice = useSetListPrice(priceListId);
  const removeListPrice = useRemoveListPrice(priceListId);
  const form = useForm({ resolver: zodResolver(listPriceSchema), defaultValues: { price_cents: item.price_cents } });

  async function removePrice() {
    await removeListPrice.mutateAsync(item.product_id);
    showToast(t("priceLists.itemRemoved"));
    onClose();
  }

  return (
    <RecordFormSheet
      title={item.product_name}
      subtitle={item.product_code}
      form={form}
      save={({ price_cents }) => setListPrice.mutateAsync({ product_id: item.product_id, price_cents })}
      onSaved={onClose}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="price_cents"
        label={t("priceLists.price")}
        hint={t("priceLists.basePrice", { price: formatMoney(item.wholesale_price_cents) })}
        autoFocus
      />
      {item.price_cents !== null && (
        <Button variant="secondary" icon="trash-outline" label={t("priceLists.removeItem")} onPress={removePrice} />
      )}
    </RecordFormSheet>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { RecordFormSheet } from "@/components/records/RecordForm";
import { TextField } from "@/components/ui";
import { useCreatePriceList, useRenamePriceList, type PriceList } from "@/lib/api/price-lists";
import { useDevices } from "@/lib/devices";
import { priceListSchema } from "@/lib/price-lists/price-list-form";

interface PriceListSheetProps {
  /** The list to rename. Absent for a new list. */
  priceList?: PriceList;
  onSaved: (priceList: PriceList) => void;
  onClose: () => void;
}

export function PriceListSheet({ priceList, onSaved, onClose }: PriceListSheetProps) {
  const { t } = useTranslation();
  const [newId] = useState(useDevices().createUuid);
  const createPriceList = useCreatePriceList();
  const renamePriceList = useRenamePriceList();
  const form = useForm({ resolver: zodResolver(priceListSchema), defaultValues: { name: priceList?.name ?? "" } });

  return (
    <RecordFormSheet
      title={t(priceList ? "priceLists.rename" : "priceLists.new")}
      form={form}
      save={({ name }) =>
        (priceList ? renamePriceList : createPriceList).mutateAsync({ id: priceList?.id ?? newId, name })
      }
      onSaved={onSaved}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("priceLists.name")}
        placeholder={t("priceLists.namePlaceholder")}
        autoFocus
      />
    </RecordFormSheet>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, QuantityField, Sheet } from "@/components/ui";
import type { RemainingLine } from "@/lib/api/document-links";
import { createQuantitySchema } from "@/lib/credits/line-selection";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";

interface QuantitySheetProps {
  line: RemainingLine["line"];
  quantity: string;
  limit: string;
  onSave: (quantity: string) => void;
  onClose: () => void;
}

export function QuantitySheet({ line, quantity, limit, onSave, onClose }: QuantitySheetProps) {
  const { t } = useTranslation();
  const limitText = t("credits.selection.limit", { quantity: formatQuantityWithUnit(limit, line) });
  const form = useForm({ resolver: zodResolver(createQuantitySchema(limit, limitText)), defaultValues: { quantity } });
  const saveQuantity = form.handleSubmit((values) => {
    onSave(values.quantity);
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={line.description}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={saveQuantity} />}
    >
      <QuantityField
        control={form.control}
        name="quantity"
        label={t("credits.selection.quantity")}
        hint={limitText}
        autoFocus
        onSubmitEditing={() => void saveQuantity()}
      />
    </Sheet>
  );
}

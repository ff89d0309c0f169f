import { useTranslation } from "react-i18next";

import { Button, ChoiceRow, DateInput, Row, RowGroup, Sheet } from "@/components/ui";
import { getPaymentOptions } from "@/lib/documents/code-options";
import { getPaymentMethod } from "@/lib/documents/draft";
import { getFieldError } from "@/lib/documents/field-errors";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { getToday } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import type { PaymentMethod } from "@/lib/tax";

export function PaymentRow({ editor }: { editor: DraftEditor }) {
  const { draft, rules, contact, errors, updateDraft } = editor;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const method = getPaymentMethod(draft);

  function describePayment(): string {
    if (rules.isCredit && method === "credit") return t("credits.onAccount");
    const methodLabel = t(`common.paymentMethods.${method}`);
    if (method !== "credit") return methodLabel;
    if (draft.due_date) return t("documents.editor.dueOn", { method: methodLabel, date: draft.due_date });
    const dayCount = contact?.payment_terms_days;
    return dayCount ? t("documents.editor.dueIn", { method: methodLabel, count: dayCount }) : methodLabel;
  }

  function selectMethod(newMethod: PaymentMethod) {
    updateDraft({ payment_method: newMethod });
    // Only a sale on credit has a further field.
    if (newMethod !== "credit") sheet.close();
  }

  return (
    <>
      <Row
        icon="wallet-outline"
        title={t("documents.editor.payment")}
        hint={describePayment()}
        error={getFieldError(errors, "payment_method", "due_date")}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t("documents.editor.paymentMethod")}
        footer={<Button label={t("common.done")} onPress={sheet.close} />}
      >
        <RowGroup>
          {getPaymentOptions(rules).map(({ value, label }) => (
            <ChoiceRow key={value} title={label} isChecked={value === method} onPress={() => selectMethod(value)} />
          ))}
        </RowGroup>
        {method === "credit" && (
          <DateInput
            label={t("documents.editor.dueDate")}
            hint={t("documents.editor.dueDateHint")}
            isOptional
            value={draft.due_date}
            minimumDate={rules.isRecorded ? undefined : getToday()}
            onChange={(date) => updateDraft({ due_date: date })}
            onClear={() => updateDraft({ due_date: null })}
          />
        )}
      </Sheet>
    </>
  );
}

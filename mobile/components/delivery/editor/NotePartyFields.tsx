import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContactPicker } from "@/components/contacts/ContactPicker";
import { DocumentPicker } from "@/components/documents/DocumentPicker";
import { PickerInput, showErrorToast } from "@/components/ui";
import { useContactQuery } from "@/lib/api/contacts";
import type { DocumentSummary } from "@/lib/api/documents";
import { api } from "@/lib/api/request";
import { createNoteLine, type NoteValues } from "@/lib/delivery/note-form";
import { getDocumentLabel } from "@/lib/documents/labels";
import { joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import type { DocumentType } from "@/lib/tax";

export function ContactField({ rules, isOptional }: { rules: DocumentType; isOptional: boolean }) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<NoteValues, "contact_id">({ name: "contact_id" });
  const contact = useContactQuery(value).data;
  const label = t(rules.requiresReceivingPurpose ? "delivery.fields.sender" : "delivery.fields.recipient");
  return (
    <>
      <PickerInput
        label={label}
        isOptional={isOptional}
        valueText={value && contact?.name}
        error={fieldState.error?.message}
        focusRef={ref}
        onPress={picker.open}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <ContactPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={label}
        kind={rules.requiresReceivingPurpose ? "supplier" : "customer"}
        onSelect={({ id }) => onChange(id)}
      />
    </>
  );
}

/** Choosing the original also takes its contact and its goods. */
export function OriginalField({ rules }: { rules: DocumentType }) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { setValue } = useFormContext<NoteValues>();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<NoteValues, "related_document">({ name: "related_document" });

  async function selectOriginal(original: DocumentSummary): Promise<void> {
    const { lines } = await api.get("/documents/{id}", { path: { id: original.id } });
    onChange(original);
    setValue("contact_id", original.contact_id, { shouldValidate: true });
    setValue(
      "lines",
      lines.map((line) => createNoteLine({ ...line, source_line_id: line.id })),
      { shouldValidate: true },
    );
  }

  return (
    <>
      <PickerInput
        label={t("delivery.fields.original")}
        valueText={value && joinDetails(getDocumentLabel(value), value.counterparty_name)}
        error={fieldState.error?.message}
        focusRef={ref}
        onPress={picker.open}
      />
      <DocumentPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        typeCodes={rules.originalTypes}
        onSelect={(original) => void selectOriginal(original).catch(showErrorToast)}
      />
    </>
  );
}

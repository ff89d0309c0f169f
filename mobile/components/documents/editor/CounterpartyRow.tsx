import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ContactPicker } from "@/components/contacts/ContactPicker";
import { ActionMenu, Row, showErrorToast, showToast } from "@/components/ui";
import type { Contact } from "@/lib/api/contacts";
import { getFieldError } from "@/lib/documents/field-errors";
import { findTypeForCountry } from "@/lib/documents/type-options";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { getInitials, joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

export function CounterpartyRow({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, contact, errors, changeHeader } = editor;
  const { t } = useTranslation();
  const router = useRouter();
  const picker = useDisclosure();
  const kind = rules.side === "expense" ? "supplier" : "customer";
  const isOptional = rules.counterparty === "optional";
  const error = getFieldError(errors, "contact_id");
  const selectLabel = t(kind === "supplier" ? "documents.editor.selectSupplier" : "documents.editor.selectCustomer");

  async function selectContact(newContact: Contact) {
    const fittingType = isNumbered ? rules : findTypeForCountry(rules, newContact.country);
    await changeHeader({ contact: newContact, document_type: fittingType.code });
    if (fittingType !== rules) showToast(t("documents.editor.typeChanged", { name: fittingType.name }), "info");
  }

  return (
    <>
      {contact ? (
        <Row
          tile={{ text: getInitials(contact.name), tone: "info" }}
          title={contact.name}
          subtitle={joinDetails(
            contact.tax_id && t("documents.editor.contactTaxId", { taxId: contact.tax_id }),
            contact.balance_cents !== 0 && t("documents.editor.contactBalance", { balance: contact.balance_cents }),
          )}
          error={error}
          onPress={picker.open}
          trailing={
            <ActionMenu
              label={t("documents.editor.contactActions")}
              title={contact.name}
              actions={[
                { label: selectLabel, icon: "people-outline", onPress: picker.open },
                {
                  label: t("documents.editor.editContact"),
                  icon: "create-outline",
                  onPress: () => router.push(`/contacts/${contact.id}/edit`),
                },
                isOptional && {
                  label: t("documents.editor.removeContact"),
                  icon: "close-circle-outline",
                  onPress: () => changeHeader({ contact: null }),
                },
              ]}
            />
          }
        />
      ) : (
        <Row
          tile={{ icon: "person-add-outline", tone: "info" }}
          title={draft.contact_id ? t("common.loading") : selectLabel}
          subtitle={t(isOptional ? "documents.editor.contactOptional" : "documents.editor.contactRequired")}
          error={error}
          onPress={picker.open}
        />
      )}
      <ContactPicker
        isOpen={picker.isOpen}
        onClose={picker.close}
        kind={kind}
        onSelect={(newContact) => void selectContact(newContact).catch(showErrorToast)}
      />
    </>
  );
}

import { useTranslation } from "react-i18next";

import { ShipmentSection } from "@/components/delivery/editor/ShipmentSection";
import { RowGroup, SwitchRow, VStack } from "@/components/ui";
import { getFieldError } from "@/lib/documents/field-errors";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { getDocumentType } from "@/lib/tax";

import { DetailsRow } from "./DetailsRow";
import { PaymentRow } from "./PaymentRow";
import { TaxRows } from "./TaxRows";

/** Shows only the options that the type has. */
export function OptionsSection({ editor, isNumbered }: { editor: DraftEditor; isNumbered: boolean }) {
  const { draft, rules, errors, updateDraft } = editor;
  const { t } = useTranslation();
  const original = draft.related_document;
  const takesTaxesFromOriginal = original !== null && getDocumentType(original.document_type).creditType === rules.code;

  return (
    <VStack>
      <RowGroup>
        {rules.allowsOtherTaxes && !takesTaxesFromOriginal && <TaxRows editor={editor} />}
        {rules.hasPayment && <PaymentRow editor={editor} />}
        {rules.isCredit && (
          <SwitchRow
            label={t("documents.editor.goodsReturned")}
            hint={t("documents.editor.goodsReturnedHint")}
            error={getFieldError(errors, "goods_returned")}
            value={draft.goods_returned ?? false}
            onChange={(value) => updateDraft({ goods_returned: value })}
          />
        )}
        <DetailsRow editor={editor} isNumbered={isNumbered} />
      </RowGroup>
      <ShipmentSection
        rules={rules}
        contactId={draft.contact_id}
        warehouseId={draft.warehouse_id}
        value={draft.shipment}
        error={getFieldError(errors, "shipment")}
        onChange={(shipment) => updateDraft({ shipment })}
      />
    </VStack>
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import { useDevices } from "@/lib/devices";
import { calculateDraftTotals, type DraftTax } from "@/lib/documents/draft";
import { getFieldError } from "@/lib/documents/field-errors";
import { getTaxLabel } from "@/lib/documents/labels";
import { createLine } from "@/lib/documents/lines";
import { MAX_TAX_COUNT, proposeTax } from "@/lib/documents/tax-form";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { OTHER_TAX_CODES } from "@/lib/tax";

import { formatTaxAmount } from "../TotalsBlock";
import { TaxSheet } from "./TaxSheet";

/** A row per tax and one that adds a tax, for a `RowGroup`. */
export function TaxRows({ editor }: { editor: DraftEditor }) {
  const { draft, rules, errors, lineContext, updateDraft } = editor;
  const { t } = useTranslation();
  const { createUuid } = useDevices();
  // The index after the last tax opens a new one.
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const { taxes, netCents } = calculateDraftTotals(draft);

  function replaceTax(index: number, ...replacements: DraftTax[]) {
    const { other_taxes: currentTaxes } = draft;
    updateDraft({ other_taxes: [...currentTaxes.slice(0, index), ...replacements, ...currentTaxes.slice(index + 1)] });
    // AADE requires a line even where the tax is the whole document.
    if (rules.isTaxOnly && draft.lines.length === 0) {
      updateDraft({ lines: [{ ...createLine(createUuid(), lineContext), description: rules.name }] });
    }
    setOpenIndex(null);
  }

  return (
    <>
      {taxes.map((tax, index) => (
        <Row
          key={index}
          icon="pricetags-outline"
          title={getTaxLabel(tax)}
          subtitle={tax.code === null ? undefined : OTHER_TAX_CODES[tax.kind][tax.code]?.label}
          value={formatTaxAmount(tax)}
          error={getFieldError(errors, `other_taxes.${index}`)}
          onPress={() => setOpenIndex(index)}
        />
      ))}
      <Row
        icon={taxes.length === 0 ? "pricetags-outline" : "add-circle-outline"}
        title={t(taxes.length === 0 ? "documents.editor.otherTaxes" : "documents.tax.add")}
        titleColor={taxes.length === 0 ? undefined : "accentText"}
        hint={taxes.length === 0 ? t("documents.editor.noTaxes") : undefined}
        hasChevron={taxes.length === 0}
        error={errors.other_taxes}
        disabled={taxes.length >= MAX_TAX_COUNT}
        onPress={() => setOpenIndex(taxes.length)}
      />
      {openIndex !== null && (
        <TaxSheet
          tax={draft.other_taxes[openIndex] ?? proposeTax(rules, draft.other_taxes)}
          rules={rules}
          netCents={netCents}
          onSave={(tax) => replaceTax(openIndex, tax)}
          onRemove={openIndex < taxes.length ? () => replaceTax(openIndex) : undefined}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}

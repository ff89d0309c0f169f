import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ProductPicker } from "@/components/products/ProductPicker";
import { BarcodeScannerSheet } from "@/components/scanner/BarcodeScannerSheet";
import { IconButton, Row, RowGroup, ScrollTarget, Section, showErrorToast, showToast } from "@/components/ui";
import { fetchProductByBarcode, type Product } from "@/lib/api/products";
import { useDevices } from "@/lib/devices";
import { MAX_LINE_COUNT, type DraftLine } from "@/lib/documents/draft";
import { getFieldError } from "@/lib/documents/field-errors";
import { addOrMergeLine, createLine, isLineIncomplete } from "@/lib/documents/lines";
import type { DraftEditor } from "@/lib/documents/use-draft-editor";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { LINE_PAGE_SIZE, LineRow } from "../LineRow";
import { LineSheet } from "./LineSheet";

interface LinesSectionProps {
  editor: DraftEditor;
  /** Scrolls to the first error when it changes to a truthy value. */
  scrollTrigger?: unknown;
}

export function LinesSection({ editor, scrollTrigger }: LinesSectionProps) {
  const { draft, rules, lineContext, contact, errors, updateLines } = editor;
  const { t } = useTranslation();
  const { createUuid } = useDevices();
  const productPicker = useDisclosure();
  const scanner = useDisclosure();
  const [openLine, setOpenLine] = useState<DraftLine | null>(null);
  const [visibleCount, setVisibleCount] = useState(LINE_PAGE_SIZE);
  const hiddenCount = Math.max(draft.lines.length - visibleCount, 0);
  const isOpenLineNew = !draft.lines.some((line) => line.id === openLine?.id);
  const priceListId = contact?.price_list_id ?? undefined;
  const isFull = draft.lines.length >= MAX_LINE_COUNT;

  /** A complete line is added at once. Any other opens for the missing value. */
  function addLine(line: DraftLine) {
    if (isLineIncomplete(line, rules)) {
      scanner.close();
      setOpenLine(line);
    } else {
      updateLines((lines) => addOrMergeLine(lines, line, rules));
    }
  }

  function addProduct(product: Product) {
    addLine(createLine(createUuid(), lineContext, product));
  }

  async function addScannedProduct(barcode: string) {
    const product = await fetchProductByBarcode(barcode, { price_list_id: priceListId });
    if (!product) return showToast(t("documents.editor.unknownBarcode", { barcode }), "warning");
    addProduct(product);
    showToast(product.name);
  }

  function saveOpenLine(savedLine: DraftLine) {
    updateLines((lines) =>
      isOpenLineNew ? [...lines, savedLine] : lines.map((line) => (line.id === savedLine.id ? savedLine : line)),
    );
    setOpenLine(null);
  }

  function removeOpenLine() {
    updateLines((lines) => lines.filter((line) => line.id !== openLine?.id));
    setOpenLine(null);
  }

  const lineErrors = draft.lines.map((_line, index) => getFieldError(errors, `lines.${index}`));
  const firstErrorIndex = lineErrors.findIndex(Boolean);

  function renderLine(line: DraftLine, index: number) {
    if (index < hiddenCount && index !== firstErrorIndex) return null;
    const row = (
      <LineRow
        key={line.id}
        line={line}
        pricesIncludeVat={rules.pricesIncludeVat}
        error={lineErrors[index]}
        onPress={setOpenLine}
      />
    );
    return index === firstErrorIndex ? (
      <ScrollTarget key={line.id} trigger={scrollTrigger}>
        {row}
      </ScrollTarget>
    ) : (
      row
    );
  }

  return (
    <Section title={t("documents.editor.lines")}>
      <RowGroup>
        {hiddenCount > 0 && (
          <Row
            icon="chevron-up"
            title={t("documents.editor.showEarlierLines", { count: hiddenCount })}
            titleColor="accentText"
            hasChevron={false}
            onPress={() => setVisibleCount(visibleCount + LINE_PAGE_SIZE)}
          />
        )}
        {draft.lines.map(renderLine)}
        <ScrollTarget trigger={errors.lines && scrollTrigger}>
          <Row
            icon="add-circle-outline"
            title={t("documents.editor.addLine")}
            titleColor="accentText"
            subtitle={isFull ? t("documents.editor.lineLimit", { limit: MAX_LINE_COUNT }) : undefined}
            error={errors.lines}
            disabled={isFull}
            onPress={productPicker.open}
            trailing={
              <IconButton
                icon="barcode-outline"
                color="accentText"
                label={t("documents.editor.scanBarcode")}
                disabled={isFull}
                onPress={scanner.open}
              />
            }
          />
        </ScrollTarget>
      </RowGroup>
      <ProductPicker
        isOpen={productPicker.isOpen}
        onClose={productPicker.close}
        onSelect={addProduct}
        onFreeText={(description) => addLine({ ...createLine(createUuid(), lineContext), description })}
        priceListId={priceListId}
        warehouseId={draft.warehouse_id}
        isVatIncluded={rules.pricesIncludeVat}
        showsCost={rules.side === "expense"}
      />
      <BarcodeScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        onScan={(barcode) => void addScannedProduct(barcode).catch(showErrorToast)}
      />
      {openLine && (
        <LineSheet
          line={openLine}
          rules={rules}
          onSave={saveOpenLine}
          onRemove={isOpenLineNew ? undefined : removeOpenLine}
          onClose={() => setOpenLine(null)}
        />
      )}
    </Section>
  );
}

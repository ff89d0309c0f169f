import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { LineRow } from "../LineRow";
import { TotalsBlock } from "../TotalsBlock";

const INITIAL_LINE_COUNT = 12;

/** A long document shows its first lines, so that the totals stay within reach. */
export function DocumentLines({ document }: { document: Document }) {
  const { t } = useTranslation();
  const allLines = useDisclosure();
  const { lines } = document;
  const visibleLines = allLines.isOpen ? lines : lines.slice(0, INITIAL_LINE_COUNT);
  return (
    <RowGroup>
      {visibleLines.map((line) => (
        <LineRow key={line.id} line={line} pricesIncludeVat={document.prices_include_vat} />
      ))}
      {visibleLines.length < lines.length && (
        <Row
          icon="chevron-down"
          title={t("documents.view.showAllLines", { count: lines.length })}
          titleColor="accentText"
          hasChevron={false}
          onPress={allLines.open}
        />
      )}
      <TotalsBlock lines={lines} taxes={document.other_taxes} grossCents={document.gross_cents} />
    </RowGroup>
  );
}

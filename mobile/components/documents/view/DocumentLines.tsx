import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui";
import type { Document } from "@/lib/api/documents";

import { LINE_PAGE_SIZE, LineRow } from "../LineRow";
import { TotalsBlock } from "../TotalsBlock";

const INITIAL_LINE_COUNT = 12;

/** A long document shows its first lines, so that the totals stay within reach. */
export function DocumentLines({ document }: { document: Document }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const { lines } = document;
  const visibleLines = lines.slice(0, visibleCount);
  const hiddenCount = lines.length - visibleLines.length;
  return (
    <RowGroup>
      {visibleLines.map((line) => (
        <LineRow key={line.id} line={line} pricesIncludeVat={document.prices_include_vat} />
      ))}
      {hiddenCount > 0 && (
        <Row
          icon="chevron-down"
          title={
            hiddenCount > LINE_PAGE_SIZE
              ? t("documents.view.showNextLines", { count: hiddenCount })
              : t("documents.view.showAllLines", { count: lines.length })
          }
          titleColor="accentText"
          hasChevron={false}
          onPress={() => setVisibleCount(visibleCount + LINE_PAGE_SIZE)}
        />
      )}
      <TotalsBlock lines={lines} taxes={document.other_taxes} grossCents={document.gross_cents} />
    </RowGroup>
  );
}

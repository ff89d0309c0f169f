import { memo } from "react";

import { Row } from "@/components/ui";
import type { DraftLine } from "@/lib/documents/draft";
import { describeLine } from "@/lib/documents/labels";
import { getLineValue } from "@/lib/documents/lines";
import { formatMoney } from "@/lib/format";

/** Rows are in a plain scroll view, so a long document mounts this many at a time. */
export const LINE_PAGE_SIZE = 100;

interface LineRowProps {
  line: DraftLine;
  pricesIncludeVat: boolean;
  error?: string;
  /** Must keep its identity between renders, or every row renders again. */
  onPress?: (line: DraftLine) => void;
}

export const LineRow = memo(function LineRow({ line, pricesIncludeVat, error, onPress }: LineRowProps) {
  return (
    <Row
      title={line.description}
      subtitle={describeLine(line)}
      value={formatMoney(getLineValue(line, pricesIncludeVat))}
      error={error}
      onPress={onPress && (() => onPress(line))}
    />
  );
});

import { useTranslation } from "react-i18next";

import { Row, RowGroup, Section } from "@/components/ui";
import type { ImportKind, ImportPreview } from "@/lib/api/imports";
import { getBalanceLabel } from "@/lib/contacts/contact-labels";
import { formatMoney, formatQuantity, joinDetails } from "@/lib/format";
import { getVatCategory } from "@/lib/tax";

interface ImportSamplesProps {
  kind: ImportKind;
  samples: ImportPreview["samples"];
}

export function ImportSamples({ kind, samples }: ImportSamplesProps) {
  const { t } = useTranslation();
  if (samples.length === 0) return null;

  function getDetail({ amount_cents: amountCents, quantity }: ImportPreview["samples"][number]) {
    if (kind === "contacts") return amountCents === null ? undefined : getBalanceLabel(amountCents);
    return quantity === null ? undefined : `${t("products.sections.stock")} ${formatQuantity(quantity)}`;
  }

  return (
    <Section title={t("imports.samples")} footnote={t(`imports.samplesFootnote.${kind}`)}>
      <RowGroup>
        {samples.map((sample) => (
          <Row
            key={sample.row_number}
            title={sample.name}
            subtitle={joinDetails(
              sample.code,
              sample.vat_category !== null &&
                t("products.vatValue", { label: getVatCategory(sample.vat_category).label }),
              sample.action !== "create" && t(`imports.actions.${sample.action}`),
            )}
            value={sample.amount_cents === null ? undefined : formatMoney(Math.abs(sample.amount_cents))}
            detail={getDetail(sample)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

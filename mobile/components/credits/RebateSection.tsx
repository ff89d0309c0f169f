import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card, MoneyField, Section, VStack } from "@/components/ui";
import type { DocumentRemainder } from "@/lib/api/document-links";
import { getCreditableValue, isRetail, type CreditValues } from "@/lib/credits/credit-form";

export function RebateSection({
  control,
  remainder,
}: {
  control: Control<CreditValues>;
  remainder: DocumentRemainder;
}) {
  const { t } = useTranslation();
  const pricesIncludeVat = isRetail(remainder);
  return (
    <Section
      title={t("credits.lines")}
      footnote={t(pricesIncludeVat ? "credits.retailRebateNote" : "credits.rebateNote")}
    >
      <Card>
        <VStack>
          {remainder.lines.map((item, index) => {
            const limitCents = getCreditableValue(item, pricesIncludeVat);
            return limitCents === 0 ? null : (
              <MoneyField
                key={item.line.id}
                control={control}
                name={`rebates_cents.${index}`}
                label={item.line.description}
                hint={t("credits.rebateLimit", { amount: limitCents })}
              />
            );
          })}
        </VStack>
      </Card>
    </Section>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useCallback, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AmountFooter } from "@/components/documents/editor/AmountFooter";
import { TotalsBlock } from "@/components/documents/TotalsBlock";
import {
  Columns,
  FormError,
  RowGroup,
  Screen,
  SegmentedControl,
  showToast,
  useHasTwoPanes,
  useUnsavedChangesGuard,
  VStack,
} from "@/components/ui";
import { useIssueCredit, type DocumentRemainder } from "@/lib/api/document-links";
import { applyErrorToForm } from "@/lib/api/errors";
import {
  buildCreditRequest,
  calculateCredit,
  createCreditSchema,
  createCreditValues,
  isSupplierCredit,
} from "@/lib/credits/credit-form";
import { getOpenLines, type LineQuantities } from "@/lib/credits/line-selection";
import { useDevices } from "@/lib/devices";
import { getDocumentLabel } from "@/lib/documents/labels";
import { formatMoney } from "@/lib/format";

import { CreditOptions } from "./CreditOptions";
import { LineQuantitySection } from "./LineQuantitySection";
import { RebateSection } from "./RebateSection";
import { SourceRow } from "./SourceRow";

const MODES = ["quantity", "rebate"] as const;

export function CreditForm({ remainder }: { remainder: DocumentRemainder }) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  // One ID for every attempt, so that a repeat after a lost reply cannot credit twice.
  const [creditId] = useState(useDevices().createUuid);
  const issueCredit = useIssueCredit(remainder.document.id);
  const form = useForm({
    resolver: zodResolver(createCreditSchema(remainder)),
    defaultValues: createCreditValues(remainder),
  });
  const { control, getValues, setValue } = form;
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);
  const [mode, quantities, rebatesCents] = useWatch({ control, name: ["mode", "quantities", "rebates_cents"] });
  const credit = calculateCredit(remainder, { mode, quantities, rebates_cents: rebatesCents });

  const changeQuantities = useCallback(
    (changes: LineQuantities) =>
      setValue("quantities", { ...getValues("quantities"), ...changes }, { shouldDirty: true }),
    [getValues, setValue],
  );

  const submitCredit = form.handleSubmit(async (values) => {
    if (credit.lines.every((line) => line.net_cents + line.vat_cents === 0)) {
      return form.setError("root.server", { message: t("credits.nothingSelected") });
    }
    try {
      const document = await issueCredit.mutateAsync({ id: creditId, ...buildCreditRequest(remainder, values) });
      showToast(t("credits.issued", { label: getDocumentLabel(document) }));
      allowLeaving();
      router.replace(`/documents/${document.id}`);
    } catch (error) {
      applyErrorToForm(error, form);
    }
  });

  return (
    <Screen
      title={t("credits.title")}
      leading="close"
      isWide={hasTwoPanes}
      footer={
        <AmountFooter
          label={t("credits.amount")}
          amountText={formatMoney(credit.grossCents)}
          action={{
            label: t(isSupplierCredit(remainder) ? "credits.record" : "credits.issue"),
            onPress: submitCredit,
          }}
        />
      }
    >
      <Columns weights={[3, 2]} isStacked={!hasTwoPanes}>
        <VStack>
          <FormError control={control} />
          <RowGroup>
            <SourceRow document={remainder.document} />
          </RowGroup>
          <SegmentedControl
            label={t("credits.modeLabel")}
            options={MODES.map((value) => ({ value, label: t(`credits.modes.${value}`) }))}
            value={mode}
            onChange={(newMode) => setValue("mode", newMode)}
          />
          {mode === "rebate" ? (
            <RebateSection control={control} remainder={remainder} />
          ) : (
            <LineQuantitySection
              title={t("credits.lines")}
              lines={getOpenLines(remainder.lines, "creditable_quantity")}
              limitField="creditable_quantity"
              quantities={quantities}
              onChange={changeQuantities}
            />
          )}
          <CreditOptions control={control} remainder={remainder} />
        </VStack>
        <RowGroup>
          <TotalsBlock
            lines={credit.lines}
            taxes={credit.taxes}
            grossCents={hasTwoPanes ? credit.grossCents : undefined}
          />
        </RowGroup>
      </Columns>
    </Screen>
  );
}

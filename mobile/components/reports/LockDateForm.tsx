import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, confirmAction, DateField, FormError, Notice, Screen, showToast, Text } from "@/components/ui";
import { applyErrorToForm, hasErrorCode } from "@/lib/api/errors";
import { useSetLockDate } from "@/lib/api/reports";
import type { Schemas } from "@/lib/api/types";
import { addDaysToDate, getToday, type IsoDate } from "@/lib/format";
import { useGoBack } from "@/lib/hooks/use-go-back";
import { canSetLockDate, lockDateSchema } from "@/lib/reports/lock-date-form";
import { useReportPeriod } from "@/lib/reports/route-params";
import { getVatPeriod } from "@/lib/reports/vat-period";

type LockDateCompany = Pick<Schemas["Company"], "name" | "lock_date" | "role" | "vat_period">;

export function LockDateForm({ company }: { company: LockDateCompany }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const setLockDate = useSetLockDate();
  const currentDate = company.lock_date;
  const canChange = canSetLockDate(company.role);
  const [{ dateTo: periodEnd }] = useReportPeriod(getVatPeriod(company.vat_period, -1));
  const form = useForm({
    resolver: zodResolver(lockDateSchema),
    defaultValues: { lock_date: currentDate && currentDate > periodEnd ? currentDate : periodEnd },
  });

  async function saveLockDate(lockDate: IsoDate | null) {
    const reopensPeriod = Boolean(currentDate && (lockDate ?? "") < currentDate);
    const question = {
      title: t("reports.lockDate.reopenTitle"),
      message: t("reports.lockDate.reopenMessage"),
      confirmLabel: t("reports.lockDate.reopen"),
      isDestructive: true,
    };
    if (reopensPeriod && !(await confirmAction(question))) return;
    try {
      await setLockDate.mutateAsync(lockDate);
      showToast(t(lockDate ? "reports.lockDate.locked" : "reports.lockDate.unlockDone"));
      if (lockDate) goBack();
    } catch (error) {
      applyErrorToForm(error, form);
    }
  }

  const submit = form.handleSubmit((values) => saveLockDate(values.lock_date));
  return (
    <Screen
      title={t("reports.lockDate.title")}
      subtitle={company.name}
      footer={canChange && <Button icon="lock-closed" label={t("reports.lockDate.lock")} onPress={submit} />}
    >
      <Notice
        tone={currentDate ? "success" : "neutral"}
        icon={currentDate ? "lock-closed" : "lock-open"}
        title={
          currentDate ? t("reports.lockDate.lockedThrough", { date: currentDate }) : t("reports.lockDate.unlocked")
        }
        message={canChange ? undefined : t("reports.lockDate.readOnly")}
      />
      <Text color="textSecondary">{t("reports.lockDate.explanation")}</Text>
      <FormError control={form.control} />
      {canChange && (
        <DateField
          control={form.control}
          name="lock_date"
          label={t("reports.lockDate.field")}
          maximumDate={addDaysToDate(getToday(), -1)}
        />
      )}
      {hasErrorCode(setLockDate.error, "lock_date_has_unsettled_documents") && (
        <Button
          variant="secondary"
          label={t("reports.transmissions.title")}
          onPress={() => router.push("/transmissions")}
        />
      )}
      {canChange && currentDate && (
        <Button variant="dangerOutline" label={t("reports.lockDate.unlock")} onPress={() => saveLockDate(null)} />
      )}
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import { Chip, ChipRow, PeriodChip, SelectChip, type Option } from "@/components/ui";
import { useContactQuery } from "@/lib/api/contacts";
import { getTypeOptions } from "@/lib/documents/type-options";
import { getToday } from "@/lib/format";

import { STATUS_STYLES, type DocumentStatus } from "../DocumentStatusBadge";
import type { ListFilters } from "./use-list-filters";

function ContactChip({ contactId, onRemove }: { contactId: string; onRemove: () => void }) {
  const { t } = useTranslation();
  const contact = useContactQuery(contactId).data;
  return (
    <Chip
      isSelected
      label={contact?.name ?? t("common.loading")}
      accessibilityLabel={t("documents.list.removeContactFilter")}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** Adds an option for a link that filters by several values at once. */
function addCombinedOption(options: Option<string>[], value: string | undefined): Option<string>[] {
  if (!value?.includes(",")) return options;
  const labels = options.filter((option) => value.split(",").includes(option.value)).map((option) => option.label);
  return [{ value, label: labels.join(", ") }, ...options];
}

export function DocumentFilterBar({ params, hasFilters, setParams, clearFilters }: ListFilters) {
  const { t } = useTranslation();
  const statusOptions = (Object.keys(STATUS_STYLES) as DocumentStatus[]).map((status) => ({
    value: status,
    label: t(`documents.status.${status}`),
    icon: STATUS_STYLES[status].icon,
  }));
  const period = params.dateFrom ? { dateFrom: params.dateFrom, dateTo: params.dateTo ?? getToday() } : undefined;

  return (
    <ChipRow>
      <Chip label={t("common.all")} isSelected={!hasFilters} onPress={clearFilters} />
      {params.contactId && (
        <ContactChip contactId={params.contactId} onRemove={() => setParams({ contactId: undefined })} />
      )}
      <SelectChip
        label={t("documents.list.type")}
        options={addCombinedOption(getTypeOptions(), params.type)}
        value={params.type}
        onChange={(type) => setParams({ type })}
      />
      <SelectChip
        label={t("documents.list.status")}
        options={addCombinedOption(statusOptions, params.status)}
        value={params.status}
        onChange={(status) => setParams({ status })}
      />
      <PeriodChip
        value={period}
        onChange={(value) => setParams({ dateFrom: value?.dateFrom, dateTo: value?.dateTo })}
      />
      <SelectChip
        label={t("documents.list.payment")}
        options={[
          { value: "open", label: t("documents.list.open") },
          { value: "overdue", label: t("documents.list.overdue") },
        ]}
        value={params.payment}
        onChange={(payment) => setParams({ payment })}
      />
      <SelectChip
        label={t("documents.list.side")}
        options={[
          { value: "income", label: t("documents.list.income") },
          { value: "expense", label: t("documents.list.expense") },
        ]}
        value={params.side}
        onChange={(side) => setParams({ side })}
      />
    </ChipRow>
  );
}

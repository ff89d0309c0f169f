import { useTranslation } from "react-i18next";

import { useDisclosure } from "@/lib/hooks/use-disclosure";

import { SelectSheet } from "../overlays/SelectSheet";
import { Chip } from "./Chip";
import type { Option } from "./option";

interface SelectChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A list filter: it opens `options` in a sheet, with a first option that removes the filter. */
export function SelectChip<Value>({ label, options, value, onChange }: SelectChipProps<Value>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={selectedLabel ? `${label}: ${selectedLabel}` : label}
        isSelected={selectedLabel !== undefined}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      <SelectSheet<Value | undefined>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{ value: undefined, label: t("common.all") }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}

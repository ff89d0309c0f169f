import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns } from "../layout/Columns";
import { VStack } from "../layout/Stacks";
import type { BoundFieldProps } from "./bound-field";
import { TextField } from "./TextField";

interface AddressFieldsProps<Values extends FieldValues, Output> extends BoundFieldProps<Values, Output> {
  /** Foreign postal codes may contain letters. */
  isForeign?: boolean;
}

/** `name` is the path of an object with `street`, `number`, `postal_code` and `city`. */
export function AddressFields<Values extends FieldValues, Output>({
  control,
  name,
  isForeign,
}: AddressFieldsProps<Values, Output>) {
  const { t } = useTranslation();
  const bindField = (key: string) => ({ control, name: `${name}.${key}` as FieldPath<Values> });
  return (
    <VStack>
      <Columns weights={[5, 2]}>
        <TextField {...bindField("street")} label={t("ui.address.street")} autoCapitalize="words" />
        <TextField {...bindField("number")} label={t("ui.address.number")} keyboardType="numbers-and-punctuation" />
      </Columns>
      <Columns weights={[2, 4]}>
        <TextField
          {...bindField("postal_code")}
          label={t("ui.address.postalCode")}
          keyboardType={isForeign ? "default" : "number-pad"}
        />
        <TextField {...bindField("city")} label={t("ui.address.city")} autoCapitalize="words" />
      </Columns>
    </VStack>
  );
}

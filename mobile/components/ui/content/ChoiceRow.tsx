import { sizes } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { Row, type RowProps } from "./Row";

export interface ChoiceRowProps extends RowProps {
  isChecked: boolean;
  onPress: () => void;
}

/** One of several exclusive options. */
export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      numberOfLines={4}
      {...rowProps}
      role="radio"
      aria-checked={isChecked}
      isHighlighted={isChecked}
      hasChevron={false}
      accessory={isChecked && <Icon name="checkmark" color="accentText" />}
    />
  );
}

/** One of several options that can be combined. */
export function CheckboxRow({ isChecked, ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      leading={
        <Icon
          name={isChecked ? "checkbox-sharp" : "square-outline"}
          color={isChecked ? "selected" : "inputBorder"}
          size={sizes.iconLarge}
        />
      }
    />
  );
}

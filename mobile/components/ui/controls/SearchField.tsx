import { use, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputInstance, type TextInputProps } from "react-native";

import { createStyles, sizes, spacing, typography, useTheme } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { IconButton } from "./IconButton";
import { OnBrandContext } from "./on-brand";

interface SearchFieldProps extends Omit<TextInputProps, "onChange" | "style"> {
  value: string;
  onChange: (text: string) => void;
  /** An `IconButton` at the end of the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ value, onChange, placeholder, trailing, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnBrand = use(OnBrandContext);
  const hintColor = isOnBrand ? "textOnBrandSecondary" : "textSecondary";

  return (
    <View style={[styles.field, isOnBrand ? styles.onBrand : styles.onSurface]}>
      <Icon name="search-outline" color={hintColor} />
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder ?? t("common.search")}
        placeholderTextColor={colors[hintColor]}
        style={[styles.input, { color: isOnBrand ? colors.textOnBrand : colors.text }]}
      />
      {value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("ui.clearSearch")}
          color={hintColor}
          size={sizes.icon}
          onPress={() => onChange("")}
        />
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.md },
  onBrand: { backgroundColor: colors.brandSurface },
  onSurface: { backgroundColor: colors.surface, borderWidth: sizes.border, borderColor: colors.inputBorder },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

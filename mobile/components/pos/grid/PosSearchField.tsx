import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputInstance } from "react-native";

import { SearchField } from "@/components/ui";
import { useTill } from "@/lib/store/till";

interface PosSearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  /** A keyboard scanner types the barcode and then Enter. */
  onSubmit: (text: string) => void;
  isCovered: boolean;
  trailing?: ReactNode;
}

export function PosSearchField({ onSubmit, isCovered, ...fieldProps }: PosSearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const hasKeyboardScanner = useTill((till) => till.hasKeyboardScanner);

  useFocusEffect(
    useCallback(() => {
      if (hasKeyboardScanner && !isCovered) inputRef.current?.focus();
    }, [hasKeyboardScanner, isCovered]),
  );

  return (
    <SearchField
      {...fieldProps}
      ref={inputRef}
      placeholder={t("pos.grid.searchPlaceholder")}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text)}
    />
  );
}

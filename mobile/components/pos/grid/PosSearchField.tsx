import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInputInstance } from "react-native";

import { SearchField } from "@/components/ui";
import { useTill } from "@/lib/store/till";

import { setSearchText, useSearchStore } from "./search-store";

interface PosSearchFieldProps {
  /** A keyboard scanner types the barcode and then Enter. Returns true to clear the field. */
  onSubmit: (text: string) => boolean;
  isCovered: boolean;
  trailing?: ReactNode;
}

export function PosSearchField({ onSubmit, isCovered, trailing }: PosSearchFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInputInstance>(null);
  const hasKeyboardScanner = useTill((till) => till.hasKeyboardScanner);
  const searchText = useSearchStore((state) => state.searchText);

  useFocusEffect(
    useCallback(() => {
      if (hasKeyboardScanner && !isCovered) inputRef.current?.focus();
    }, [hasKeyboardScanner, isCovered]),
  );

  return (
    <SearchField
      value={searchText}
      onChange={setSearchText}
      trailing={trailing}
      ref={inputRef}
      placeholder={t("pos.grid.searchPlaceholder")}
      // The field keeps the focus for the next scan.
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => onSubmit(nativeEvent.text) && setSearchText("")}
    />
  );
}

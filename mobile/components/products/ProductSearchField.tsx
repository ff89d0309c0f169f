import { useTranslation } from "react-i18next";

import { SearchField } from "@/components/ui";

import { ScanButton } from "./ScanButton";

export function ProductSearchField({ value, onChange }: { value: string; onChange: (text: string) => void }) {
  const { t } = useTranslation();
  return (
    <SearchField
      value={value}
      onChange={onChange}
      placeholder={t("products.searchPlaceholder")}
      trailing={<ScanButton onScan={onChange} />}
    />
  );
}

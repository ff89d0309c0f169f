import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProductFields } from "@/components/products/ProductFields";
import { useNewProductForm } from "@/components/products/use-product-form";
import { RecordFormScreen } from "@/components/records/RecordForm";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function NewProductScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { search } = useLocalSearchParams<{ search?: string }>();
  const { form, save } = useNewProductForm({ searchText: search });
  return (
    <RecordFormScreen title={t("products.new")} form={form} save={save} onSaved={goBack}>
      <ProductFields form={form} />
    </RecordFormScreen>
  );
}

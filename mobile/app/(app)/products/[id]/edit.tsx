import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ProductFields } from "@/components/products/ProductFields";
import { useEditProductForm } from "@/components/products/use-product-form";
import { RecordFormScreen } from "@/components/records/RecordForm";
import { RecordQueryScreen } from "@/components/records/RecordQueryScreen";
import { useProductQuery, type Product } from "@/lib/api/products";
import { useGoBack } from "@/lib/hooks/use-go-back";

function EditProductForm({ product }: { product: Product }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { form, save } = useEditProductForm(product);
  return (
    <RecordFormScreen title={t("products.edit")} form={form} save={save} onSaved={goBack}>
      <ProductFields form={form} productId={product.id} />
    </RecordFormScreen>
  );
}

export default function EditProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordQueryScreen title={t("products.edit")} query={useProductQuery(id)}>
      {(product) => <EditProductForm product={product} />}
    </RecordQueryScreen>
  );
}

import { useLocalSearchParams } from "expo-router";

import { ProductDetailScreen } from "@/components/products/ProductDetailScreen";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function ProductScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProductDetailScreen productId={id} onDeleted={useGoBack()} />;
}

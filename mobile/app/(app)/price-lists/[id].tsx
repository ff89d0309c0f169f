import { useLocalSearchParams } from "expo-router";

import { PriceListDetailScreen } from "@/components/price-lists/PriceListDetailScreen";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function PriceListScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PriceListDetailScreen priceListId={id} onDeleted={useGoBack()} />;
}

import { useLocalSearchParams } from "expo-router";

import { DocumentView } from "@/components/documents/view/DocumentView";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DocumentView key={id} id={id} onDeleted={useGoBack()} />;
}

import { useLocalSearchParams } from "expo-router";

import { NoteScreen } from "@/components/delivery/detail/NoteScreen";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function NoteRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteScreen noteId={id} onDeleted={useGoBack()} />;
}

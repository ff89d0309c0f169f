import { useLocalSearchParams } from "expo-router";

import { ContactDetailScreen } from "@/components/contacts/ContactDetailScreen";
import { useGoBack } from "@/lib/hooks/use-go-back";

export default function ContactScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContactDetailScreen contactId={id} onDeleted={useGoBack()} />;
}

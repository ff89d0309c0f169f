import { Row } from "@/components/ui";

interface AddRowProps {
  title: string;
  onPress: () => void;
}

export function AddRow({ title, onPress }: AddRowProps) {
  return <Row icon="add-circle-outline" title={title} titleColor="accentText" hasChevron={false} onPress={onPress} />;
}

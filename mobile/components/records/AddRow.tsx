import { Row, type RowProps } from "@/components/ui";

export function AddRow(props: Pick<RowProps, "title" | "onPress" | "trailing">) {
  return <Row icon="add-circle-outline" titleColor="accentText" hasChevron={false} {...props} />;
}

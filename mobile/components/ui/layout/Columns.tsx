import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { HStack } from "./Stacks";

interface ColumnsProps {
  children: ReactNode;
  /** Relative widths by child index. The default is equal widths. */
  weights?: number[];
}

/** Lays out fields, buttons or figure cards side by side. */
export function Columns({ children, weights }: ColumnsProps) {
  return (
    <HStack align="stretch">
      {Children.map(children, (child, index) => child && <View style={{ flex: weights?.[index] ?? 1 }}>{child}</View>)}
    </HStack>
  );
}

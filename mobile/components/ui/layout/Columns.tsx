import { Children, type ReactNode } from "react";
import { View } from "react-native";

import type { spacing } from "@/lib/theme";

import { VStack } from "./Stacks";

interface ColumnsProps {
  children: ReactNode;
  /** Relative widths by child index. The default is equal widths. */
  weights?: number[];
  gap?: keyof typeof spacing;
  /** Puts the children one under another. They keep their state when this changes, as on rotation. */
  isStacked?: boolean;
}

/** Lays out fields, buttons or figure cards side by side. */
export function Columns({ children, weights, gap = "sm", isStacked }: ColumnsProps) {
  const getChildStyle = (index: number) => (isStacked ? undefined : { flex: weights?.[index] ?? 1 });
  return (
    <VStack gap={isStacked ? "md" : gap} style={{ flexDirection: isStacked ? "column" : "row" }}>
      {Children.map(children, (child, index) => child && <View style={getChildStyle(index)}>{child}</View>)}
    </VStack>
  );
}

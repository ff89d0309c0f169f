import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/lib/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** The share of the parent's free space. */
  flex?: number;
}

export function VStack({ gap = "md", align, justify, flex, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: spacing[gap], alignItems: align, justifyContent: justify, flex }, style]} />;
}

export function HStack({ gap = "sm", align = "center", style, ...props }: StackProps) {
  return <VStack gap={gap} align={align} {...props} style={[{ flexDirection: "row" }, style]} />;
}

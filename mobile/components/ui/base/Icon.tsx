import Ionicons from "@expo/vector-icons/Ionicons";

import { sizes, useTheme, type ColorName } from "@/lib/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: hidden from screen readers, so the enclosing control needs its own label. */
export function Icon({ name, color = "textSecondary", size = sizes.icon }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

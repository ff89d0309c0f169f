import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "@/lib/theme";

/** A capital tau beside two ledger lines, on a 56-unit grid. assets/icon.svg holds the same path. */
const MARK_PATH = "M12 14h32v7H31.5v23h-7V21H12zM36 28h8v4h-8zM36 35h8v4h-8z";

export function Logo({ size = 28 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} fill={colors.accent} />
      <Path d={MARK_PATH} fill={colors.textOnAccent} />
    </Svg>
  );
}

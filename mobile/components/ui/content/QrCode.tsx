import { useMemo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { createQrCodePath } from "@/lib/format/qr-code";
import { spacing, useTheme } from "@/lib/theme";

interface QrCodeProps {
  value: string;
  /** The accessibility label. */
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 96 }: QrCodeProps) {
  const { colors } = useTheme();
  const { path, moduleCount } = useMemo(() => createQrCodePath(value), [value]);
  // Scanners need a light margin around the symbol, also in dark mode.
  const padding = Math.max(spacing.sm, Math.round(size / 12));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: "center", padding, backgroundColor: colors.paper }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.ink} />
      </Svg>
    </View>
  );
}

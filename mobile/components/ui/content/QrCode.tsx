import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { spacing, useTheme } from "@/lib/theme";

interface QrCodeProps {
  value: string;
  /** The accessibility label. */
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 96 }: QrCodeProps) {
  const { colors } = useTheme();
  // Scanners need a light margin around the symbol, also in dark mode.
  const padding = Math.max(spacing.sm, Math.round(size / 12));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: "center", padding, backgroundColor: colors.paper }}
    >
      <QRCode value={value} size={size} color={colors.ink} backgroundColor={colors.paper} />
    </View>
  );
}

import { StyleSheet, View } from "react-native";

import { sizes, toneColors, useTheme, type Tone } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";

export interface TileProps {
  icon?: IconName;
  /** Initials or a short code, instead of `icon`. */
  text?: string;
  tone?: Tone;
  size?: number;
}

/** A tinted square that leads a row or an empty state. */
export function Tile({ icon, text, tone = "accent", size = sizes.tile }: TileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      {icon ? (
        <Icon name={icon} color={foreground} size={size / 2} />
      ) : (
        <Text variant="captionStrong" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });

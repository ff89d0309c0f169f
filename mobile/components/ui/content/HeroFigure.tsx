import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme";

import { Text } from "../base/Text";

interface HeroFigureProps {
  label: string;
  value: string;
  caption?: string;
  /** A `Badge` or short text beside the figure. It wraps under a long one. */
  accessory?: ReactNode;
  isCentered?: boolean;
}

/** The headline amount of a screen, for `Screen`'s `header`. */
export function HeroFigure({ label, value, caption, accessory, isCentered }: HeroFigureProps) {
  return (
    <View style={isCentered && styles.centered}>
      <Text variant="caption" color="textOnBrandSecondary" numberOfLines={2}>
        {label}
      </Text>
      <View style={styles.figureLine}>
        <Text variant="figure" color="textOnBrand" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {accessory}
      </View>
      {caption ? (
        <Text variant="caption" color="textOnBrandSecondary">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
  figureLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginVertical: spacing.xxs,
  },
});

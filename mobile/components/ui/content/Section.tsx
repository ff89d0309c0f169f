import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { toGreekUpperCase } from "@/lib/format";
import { sizes, spacing, type ColorName } from "@/lib/theme";

import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

export function SectionLabel({ title, color = "textSecondary" }: { title: string; color?: ColorName }) {
  return (
    <Text role="heading" aria-label={title} variant="label" color={color} style={styles.label}>
      {toGreekUpperCase(title)}
    </Text>
  );
}

interface SectionProps {
  /** In normal case: it is displayed in capitals. */
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
  /** A note under the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionLabel title={title} />
        {action && (
          <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
      {footnote ? (
        <Text variant="caption" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.sm },
  label: { flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});

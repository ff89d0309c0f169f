import { View } from "react-native";

import { createStyles, sizes, spacing, toneColors, useTheme, type ColorName, type Tone } from "@/lib/theme";

import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";

interface FigureCardProps {
  label: string;
  value: string;
  caption?: string;
  captionColor?: ColorName;
  /** The colour of the top stripe. */
  tone?: Tone;
  onPress?: () => void;
}

export function FigureCard({ label, value, caption, captionColor, tone = "accent", onPress }: FigureCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const stripeColor = tone === "accent" ? colors.accent : colors[toneColors[tone].foreground];
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color={captionColor ?? "textSecondary"}>
          {caption}
        </Text>
      ) : null}
    </Container>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexGrow: 1,
    padding: spacing.md,
    paddingTop: spacing.lg,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  stripe: { position: "absolute", top: -sizes.border, left: -sizes.border, right: -sizes.border, height: sizes.stripe },
}));

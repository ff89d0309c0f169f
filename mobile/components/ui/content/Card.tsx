import { View, type ViewProps } from "react-native";

import { createStyles, sizes, spacing } from "@/lib/theme";

/** A bordered, padded surface. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.block, styles.border, style]} />;
}

/** A bordered stack of `Row`s and `RowBlock`s. The separators are its background, showing through the gaps. */
export function RowGroup({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.group, styles.border, style]} />;
}

/** Padded free content inside a `RowGroup`. */
export function RowBlock({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.block, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles((colors) => ({
  border: { borderWidth: sizes.border, borderColor: colors.border },
  block: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  group: { gap: sizes.border, backgroundColor: colors.border },
  divider: { height: sizes.border, backgroundColor: colors.border },
}));

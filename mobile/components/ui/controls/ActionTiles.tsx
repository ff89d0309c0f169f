import { ActivityIndicator } from "react-native";

import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { createStyles, sizes, spacing, useTheme } from "@/lib/theme";

import { Icon, type IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { HStack } from "../layout/Stacks";
import { useAsyncPress, type PressHandler } from "./use-async-press";

export interface Action {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  /** Shown in an `ActionMenu` only. */
  description?: string;
  isDestructive?: boolean;
}

/** Falsy entries are skipped, so an action can be written as `condition && { ... }`. */
export type ActionList = readonly (Action | false | null | undefined)[];

export function getPresentActions(actions: ActionList): Action[] {
  return actions.filter((action): action is Action => Boolean(action));
}

const MAX_TILES_IN_NARROW_ROW = 3;

function ActionTile({ label, icon, onPress, isHalfWidth }: Action & { isHalfWidth: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { handlePress, isBusy } = useAsyncPress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[styles.tile, isHalfWidth && styles.halfWidth]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accentText} style={styles.spinner} />
      ) : (
        <Icon name={icon} color="accentText" size={sizes.iconLarge} />
      )}
      <Text variant="badge" align={isHalfWidth ? "left" : "center"} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Up to four shortcuts at the top of a detail screen. On a narrow screen four take two rows. */
export function ActionTiles({ actions }: { actions: ActionList }) {
  const presentActions = getPresentActions(actions);
  const hasTwoRows = useIsNarrow() && presentActions.length > MAX_TILES_IN_NARROW_ROW;
  return (
    <HStack align="stretch" style={hasTwoRows && { flexWrap: "wrap" }}>
      {presentActions.map((action) => (
        <ActionTile key={action.label} {...action} isHalfWidth={hasTwoRows} />
      ))}
    </HStack>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  halfWidth: { flexBasis: "40%", flexDirection: "row", gap: spacing.sm, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
  spinner: { height: sizes.iconLarge },
}));

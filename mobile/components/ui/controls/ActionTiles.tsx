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

function ActionTile({ label, icon, onPress }: Action) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { handlePress, isBusy } = useAsyncPress(onPress);
  const isNarrow = useIsNarrow();
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={handlePress} style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accentText} style={styles.spinner} />
      ) : (
        <Icon name={icon} color="accentText" size={sizes.iconLarge} />
      )}
      <Text variant={isNarrow ? "tab" : "badge"} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of up to four shortcuts at the top of a detail screen. */
export function ActionTiles({ actions }: { actions: ActionList }) {
  const isNarrow = useIsNarrow();
  return (
    <HStack align="stretch" gap={isNarrow ? "xs" : "sm"}>
      {getPresentActions(actions).map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </HStack>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  spinner: { height: sizes.iconLarge },
}));

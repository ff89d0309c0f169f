import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, type Tone } from "@/lib/theme";

import type { IconName } from "../base/Icon";
import { Text } from "../base/Text";
import { Tile } from "../content/Tile";
import { Button, type ButtonProps } from "../controls/Button";

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** Pass `canWrite && { ... }` to hide an action from a read-only role. */
  action?: ButtonProps | false;
  secondaryAction?: ButtonProps | false;
}

const TILE_SIZE = 72;

export function EmptyState({ icon, tone, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Tile icon={icon} tone={tone} size={TILE_SIZE} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

export function NoResultsState({ onClearFilters }: { onClearFilters?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("ui.states.noResultsTitle")}
      message={t("ui.states.noResultsMessage")}
      secondaryAction={onClearFilters && { label: t("ui.states.clearFilters"), onPress: onClearFilters }}
    />
  );
}

export function NotAllowedState({ action }: Pick<EmptyStateProps, "action">) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="neutral"
      title={t("ui.states.notAllowedTitle")}
      message={t("ui.states.notAllowedMessage")}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.dialogWidth,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: "stretch", gap: spacing.sm, marginTop: spacing.md },
});

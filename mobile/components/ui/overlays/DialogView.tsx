import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { createStyles, sizes, spacing } from "@/lib/theme";

import { SlideIn } from "../base/SlideIn";
import { Text } from "../base/Text";
import { Button } from "../controls/Button";
import { VStack } from "../layout/Stacks";
import { closeDialog, type ConfirmOptions } from "./dialog-store";

export function DialogView({ title, message, confirmLabel, cancelLabel, isDestructive }: ConfirmOptions) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <SlideIn distance={spacing.sm} role="alertdialog" aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {message ? (
          <ScrollView>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
        ) : null}
        <VStack gap="sm" style={styles.buttons}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => closeDialog(true)}
          />
          <Button label={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={() => closeDialog(false)} />
        </VStack>
      </SlideIn>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    backgroundColor: colors.overlay,
  },
  dialog: {
    width: "100%",
    maxWidth: sizes.dialogWidth,
    maxHeight: "90%",
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  buttons: { marginTop: spacing.md },
}));

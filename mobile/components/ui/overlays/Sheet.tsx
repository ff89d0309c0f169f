import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, sizes, spacing, useIsTablet } from "@/lib/theme";

import { SlideIn } from "../base/SlideIn";
import { Text } from "../base/Text";
import { IconButton } from "../controls/IconButton";
import { OnBrandContext } from "../controls/on-brand";
import { ScrollBody } from "../layout/ScrollBody";
import { OverlayHost } from "./OverlayHost";
import { OverlayModal } from "./OverlayModal";

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned under the title, such as a `SearchField`. */
  header?: ReactNode;
  footer?: ReactNode;
  /** True by default: the sheet fits its content. Pass false for a full-height sheet around a `QueryList`. */
  isScrollable?: boolean;
  children: ReactNode;
}

const SLIDE_DISTANCE = 80;

function SheetPanel({ onClose, title, subtitle, header, footer, isScrollable = true, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titleLine}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton icon="close" color="text" label={t("common.close")} onPress={onClose} />
        </View>
        {header}
      </View>
      {isScrollable ? (
        <ScrollBody avoidsKeyboard={false} contentStyle={styles.scrollContent}>
          {children}
        </ScrollBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

/**
 * A bottom sheet on phones and a centred panel on tablets. Its content mounts only while it is open.
 * A sheet that opens over another must be rendered inside it: iOS presents a modal only from the topmost one.
 * The two must not close in one render: close the inner one, then the outer one in `runAfterDismissal`.
 */
export function Sheet(props: SheetProps) {
  const { isOpen, onClose, title, isScrollable = true } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  if (!isOpen) return null;

  const bottomInset = isTablet ? 0 : insets.bottom;
  return (
    <OverlayModal aria-label={title} onRequestClose={onClose}>
      <OnBrandContext value={false}>
        <GestureHandlerRootView style={styles.fill}>
          <SlideIn distance={0} style={styles.backdrop}>
            <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
          </SlideIn>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={[
              styles.container,
              isTablet && styles.centered,
              { paddingTop: insets.top + (isTablet ? sizes.header + spacing.lg : spacing.sm) },
            ]}
          >
            <SlideIn
              distance={SLIDE_DISTANCE}
              style={[
                styles.panel,
                isTablet && styles.tabletPanel,
                !isScrollable && styles.fill,
                { paddingBottom: bottomInset },
                !isTablet && { paddingLeft: insets.left, paddingRight: insets.right },
              ]}
            >
              <SheetPanel {...props} />
            </SlideIn>
          </KeyboardAvoidingView>
          <OverlayHost />
        </GestureHandlerRootView>
      </OnBrandContext>
    </OverlayModal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.overlay },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center", alignItems: "center" },
  panel: { flexShrink: 1, width: "100%", backgroundColor: colors.surface },
  tabletPanel: { maxWidth: sizes.sheetWidth, marginBottom: spacing.xxl },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  titleLine: { flexDirection: "row", marginRight: -spacing.md },
  titles: { flex: 1, justifyContent: "center", paddingVertical: spacing.sm },
  scrollContent: { paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
}));

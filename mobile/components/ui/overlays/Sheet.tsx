import { createContext, type ReactNode, type Ref, use, useImperativeHandle, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles, sizes, spacing, useIsShortWindow, useIsTablet } from "@/lib/theme";

import { Text } from "../base/Text";
import { IconButton } from "../controls/IconButton";
import { OnBrandContext } from "../controls/on-brand";
import { confirmDiscardChanges } from "../forms/use-unsaved-changes-guard";
import { ScrollBody } from "../layout/ScrollBody";
import { OverlayHost } from "./OverlayHost";
import { OverlayModal } from "./OverlayModal";
import { useSheetTransition, type CloseSheet } from "./use-sheet-transition";

export interface SheetProps {
  isOpen: boolean;
  /** Called after the close button, the backdrop, the back button or a swipe down has slid the sheet out. */
  onClose: () => void;
  /** Asks the user before closing. */
  hasUnsavedChanges?: boolean;
  title: string;
  subtitle?: string;
  /** Pinned under the title, such as a `SearchField`. */
  header?: ReactNode;
  footer?: ReactNode;
  /** True by default: the sheet fits its content. Pass false for a full-height sheet around a `QueryList`. */
  isScrollable?: boolean;
  children: ReactNode;
}

const CloseSheetContext = createContext<CloseSheet>(async (onClosed) => void onClosed());

/** For a sheet's content: returns the function that plays the closing animation before it calls its argument. */
export function useCloseSheet(): CloseSheet {
  return use(CloseSheetContext);
}

function SheetTitle({ title, subtitle, onClose }: Pick<SheetProps, "title" | "subtitle" | "onClose">) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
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
  );
}

function OpenSheet(props: SheetProps & { requestCloseRef: Ref<() => void> }) {
  const { onClose, hasUnsavedChanges, title, subtitle, header, footer, isScrollable = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const isCentered = useIsTablet() && !isShortWindow;
  const bottomInset = isCentered ? 0 : insets.bottom;
  const transition = useSheetTransition({ isCentered, onSwipeDown: requestClose });

  function requestClose() {
    if (!hasUnsavedChanges) return void transition.closeSheet(onClose);
    transition.cancelDrag();
    void confirmDiscardChanges().then((isConfirmed) => (isConfirmed ? transition.closeSheet(onClose) : undefined));
  }

  useImperativeHandle(props.requestCloseRef, () => requestClose);

  // On Android a modal is a separate window, which the app's gesture root does not cover.
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View style={[styles.backdrop, transition.backdropStyle]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={requestClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.container,
          isCentered && styles.centered,
          { paddingTop: insets.top + (isCentered ? sizes.header + spacing.lg : spacing.sm) },
        ]}
      >
        <Animated.View
          onLayout={transition.measurePanel}
          style={[
            styles.panel,
            isCentered ? styles.centeredPanel : { paddingLeft: insets.left, paddingRight: insets.right },
            !isScrollable && styles.fill,
            transition.isClosing && styles.closingPanel,
            { paddingBottom: bottomInset },
            transition.panelStyle,
          ]}
        >
          <GestureDetector gesture={transition.dragGesture}>
            <View collapsable={false} style={styles.heading}>
              {!isCentered && <View style={styles.dragHandle} />}
              <SheetTitle title={title} subtitle={subtitle} onClose={requestClose} />
            </View>
          </GestureDetector>
          <CloseSheetContext value={transition.closeSheet}>
            {header ? <View style={styles.heading}>{header}</View> : null}
            {isScrollable ? (
              <ScrollBody avoidsKeyboard={false} contentStyle={styles.scrollContent}>
                {children}
              </ScrollBody>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </CloseSheetContext>
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </GestureHandlerRootView>
  );
}

/**
 * A bottom sheet on phones and a centred panel on tablets. Its content mounts only while it is open.
 * A sheet that opens over another must be rendered inside it: iOS presents a modal only from the topmost one.
 * The two must not close in one render: close the inner one, then the outer one in `runAfterDismissal`.
 */
export function Sheet(props: SheetProps) {
  const requestCloseRef = useRef<() => void>(null);
  return (
    <OverlayModal isOpen={props.isOpen} aria-label={props.title} onRequestClose={() => requestCloseRef.current?.()}>
      <OnBrandContext value={false}>
        <OpenSheet {...props} requestCloseRef={requestCloseRef} />
      </OnBrandContext>
    </OverlayModal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.overlay },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centered: { justifyContent: "center", alignItems: "center" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.tabletBreakpoint,
    alignSelf: "center",
    backgroundColor: colors.surface,
  },
  centeredPanel: {
    maxWidth: sizes.sheetWidth,
    marginBottom: spacing.xxl,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  closingPanel: { pointerEvents: "none" },
  dragHandle: {
    alignSelf: "center",
    width: spacing.xxl,
    height: spacing.xs,
    marginBottom: -spacing.sm,
    backgroundColor: colors.inputBorder,
  },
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

import { createContext, useCallback, useEffect, useRef, type ReactNode } from "react";
import { Keyboard, StyleSheet, TextInput, View, type StyleProp, type ViewInstance, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { sizes, spacing } from "@/lib/theme";

import { useRefreshControl } from "./use-refresh-control";

/** Scrolls the enclosing `ScrollBody` until the given view is at its top. */
export const ScrollToViewContext = createContext<(view: ViewInstance | null) => void>(() => undefined);

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  onRefresh?: () => Promise<unknown>;
  /** The height of whatever is pinned between this view and the keyboard. */
  footerHeight?: number;
  /** False when a parent already resizes this view for the keyboard. */
  avoidsKeyboard?: boolean;
}

export function ScrollBody({
  children,
  contentStyle,
  onRefresh,
  footerHeight = 0,
  avoidsKeyboard = true,
}: ScrollBodyProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToView = useCallback((view: ViewInstance | null | undefined, margin: number = spacing.lg) => {
    if (!contentRef.current) return;
    // The measurement fails, and nothing scrolls, when `view` is outside this content.
    view?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y: y - margin }));
  }, []);

  useEffect(() => {
    if (avoidsKeyboard) return;
    // The parent has shrunk this view, which may have moved the focused input out of sight.
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToView(TextInput.State.currentlyFocusedInput(), sizes.input),
    );
    return () => subscription.remove();
  }, [avoidsKeyboard, scrollToView]);

  return (
    <ScrollToViewContext value={scrollToView}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        enabled={avoidsKeyboard}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScrollToViewContext>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

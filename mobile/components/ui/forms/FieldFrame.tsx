import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewInstance } from "react-native";

import { createStyles, sizes, spacing } from "@/lib/theme";

import { Text } from "../base/Text";
import { ScrollToViewContext } from "../layout/ScrollBody";

/** What react-hook-form calls on the first field that has an error. */
export interface FocusHandle {
  focus: () => void;
}

export interface FieldFrameProps {
  label: string;
  /** Help text, which `error` replaces. */
  hint?: string;
  error?: string;
  /** Marks the label as optional. */
  isOptional?: boolean;
}

interface Props extends FieldFrameProps {
  /** For controls that cannot take keyboard focus: "focusing" scrolls the field into view. */
  focusRef?: Ref<FocusHandle>;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, isOptional, focusRef, children }: Props) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToView(viewRef.current) }), [scrollToView]);

  return (
    <View ref={viewRef} style={styles.frame}>
      <Text variant="captionStrong">
        {label}
        {isOptional && <Text variant="caption" color="textSecondary">{` · ${t("ui.optionalLabel")}`}</Text>}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  frame: { gap: spacing.xs },
  box: {
    minHeight: sizes.input,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  readOnly: { backgroundColor: colors.neutralTint, borderColor: colors.border },
}));

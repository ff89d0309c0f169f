import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withRepeat, withTiming } from "react-native-reanimated";

import { Icon, Text } from "@/components/ui";
import type { AssistantRecord } from "@/lib/api/assistant";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { createStyles, sizes, spacing } from "@/lib/theme";

const AVATAR_SIZE = 30;
const DOT_INDEXES = [0, 1, 2];
const DOT_FADE_MS = 450;

interface QuestionBubbleProps {
  text: string;
  selectedRecords: AssistantRecord[];
}

/** A question that was repeated with a chosen record shows that record's name. */
export function QuestionBubble({ text, selectedRecords }: QuestionBubbleProps) {
  const styles = useStyles();
  return (
    <View style={styles.question}>
      <Text color="textOnAccent">{selectedRecords.at(-1)?.name ?? text}</Text>
    </View>
  );
}

interface AnswerFrameProps {
  children: ReactNode;
  /** Drawn under the bubble, at its width. */
  attachment?: ReactNode;
}

export function AnswerFrame({ children, attachment }: AnswerFrameProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.answer}>
      {!isNarrow && (
        <View style={styles.avatar}>
          <Icon name="sparkles" color="accent" size={sizes.iconSmall} />
        </View>
      )}
      <View style={[styles.answerColumn, Boolean(attachment) && styles.fill]}>
        <View style={styles.answerBubble}>{children}</View>
        {attachment}
      </View>
    </View>
  );
}

function TypingDot({ index }: { index: number }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const fade = withRepeat(withTiming(1, { duration: DOT_FADE_MS }), -1, true);
    opacity.set(withDelay((index * DOT_FADE_MS) / DOT_INDEXES.length, fade));
  }, [index, opacity]);
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AnswerFrame>
      <View accessible role="progressbar" aria-label={t("assistant.typing")} style={styles.dots}>
        {DOT_INDEXES.map((index) => (
          <TypingDot key={index} index={index} />
        ))}
      </View>
    </AnswerFrame>
  );
}

const useStyles = createStyles((colors) => ({
  question: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    backgroundColor: colors.accent,
  },
  answer: { flexDirection: "row", gap: spacing.sm, maxWidth: sizes.sheetWidth, paddingRight: spacing.lg },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
  },
  answerColumn: { flexShrink: 1 },
  fill: { flex: 1 },
  answerBubble: {
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  dots: { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, backgroundColor: colors.textSecondary },
}));

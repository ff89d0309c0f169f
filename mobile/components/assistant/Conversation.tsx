import { useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Text, VStack } from "@/components/ui";
import type { AssistantMessage, Question } from "@/lib/api/assistant";
import { getErrorMessage } from "@/lib/api/errors";
import { useDevices } from "@/lib/devices";
import { spacing } from "@/lib/theme";

import { Answer, RetryButton } from "./Answer";
import { AnswerFrame, QuestionBubble, TypingIndicator } from "./Bubbles";

interface ConversationProps {
  /** Newest first. */
  messages: AssistantMessage[];
  /** The question that is being answered, or whose request failed with `error`. */
  openQuestion: Question | undefined;
  error: unknown;
  onAsk: (question: Question) => void;
  onEndReached: () => void;
}

export function Conversation({ messages, openQuestion, error, onAsk, onEndReached }: ConversationProps) {
  const { createUuid } = useDevices();
  const listRef = useRef<FlatList<AssistantMessage>>(null);
  const newQuestion = messages.some((message) => message.id === openQuestion?.id) ? undefined : openQuestion;

  useEffect(() => {
    if (newQuestion) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newQuestion]);

  const progress = error ? (
    <AnswerFrame>
      <Text role="alert" color="danger">
        {getErrorMessage(error)}
      </Text>
      <RetryButton onPress={() => openQuestion && onAsk(openQuestion)} />
    </AnswerFrame>
  ) : (
    <TypingIndicator />
  );

  function renderMessage({ item: message }: { item: AssistantMessage }) {
    const question = { id: message.id, text: message.question, selectedRecords: message.selected_records };
    const isOpen = message.id === openQuestion?.id;
    return (
      <VStack aria-live={message === messages[0] ? "polite" : undefined}>
        <QuestionBubble {...question} />
        <Answer
          message={message}
          onRetry={() => onAsk(question)}
          onSelectRecord={(record) =>
            onAsk({ ...question, id: createUuid(), selectedRecords: [...question.selectedRecords, record] })
          }
        />
        {isOpen && progress}
      </VStack>
    );
  }

  // The list is inverted, so it opens at the newest message and its header is at the bottom.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      extraData={[openQuestion, error]}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        newQuestion && (
          <VStack>
            <QuestionBubble {...newQuestion} />
            {progress}
          </VStack>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.lg, padding: spacing.lg },
});

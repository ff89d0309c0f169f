import { useTranslation } from "react-i18next";

import { Composer } from "@/components/assistant/Composer";
import { Conversation } from "@/components/assistant/Conversation";
import { confirmAction, EmptyState, IconButton, QueryView, Screen, ScrollBody, showToast } from "@/components/ui";
import { useAskQuestion, useAssistantHistoryQuery, useClearAssistantHistory, type Question } from "@/lib/api/assistant";
import { useDevices } from "@/lib/devices";

export default function AssistantScreen() {
  const { t } = useTranslation();
  const { createUuid } = useDevices();
  const historyQuery = useAssistantHistoryQuery();
  const askQuestion = useAskQuestion();
  const clearHistory = useClearAssistantHistory();
  const messages = historyQuery.data ?? [];
  const openQuestion = askQuestion.isSuccess ? undefined : askQuestion.variables;

  function sendQuestion(question: Question) {
    if (!askQuestion.isPending) askQuestion.mutate(question);
  }

  function loadOlderMessages() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
  }

  async function confirmClearing() {
    const isConfirmed = await confirmAction({
      title: t("assistant.clearTitle"),
      message: t("assistant.clearMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await clearHistory.mutateAsync();
    askQuestion.reset();
    showToast(t("assistant.cleared"));
  }

  return (
    <Screen
      title={t("assistant.title")}
      isScrollable={false}
      actions={
        messages.length > 0 && (
          <IconButton icon="trash-outline" label={t("assistant.clear")} onPress={confirmClearing} />
        )
      }
    >
      {messages.length > 0 || openQuestion ? (
        <Conversation
          messages={messages}
          openQuestion={openQuestion}
          error={askQuestion.error}
          onAsk={sendQuestion}
          onEndReached={loadOlderMessages}
        />
      ) : (
        <ScrollBody avoidsKeyboard={false}>
          <QueryView query={historyQuery}>
            {() => (
              <EmptyState
                icon="sparkles-outline"
                title={t("assistant.emptyTitle")}
                message={t("assistant.emptyMessage")}
              />
            )}
          </QueryView>
        </ScrollBody>
      )}
      <Composer
        isBusy={askQuestion.isPending}
        onSubmit={(text) => sendQuestion({ id: createUuid(), text, selectedRecords: [] })}
      />
    </Screen>
  );
}

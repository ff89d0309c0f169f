import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, HStack, Icon, KeyValueRow, Row, RowGroup, SectionLabel, Text, Touchable } from "@/components/ui";
import type { AssistantMessage, AssistantRecord } from "@/lib/api/assistant";
import { joinDetails } from "@/lib/format";
import { createStyles, sizes, spacing } from "@/lib/theme";

import { AnswerFrame } from "./Bubbles";

const AMOUNT_PATTERN = /(−?\d[\d.]*,\d\d\s€)/;
const RECORD_KINDS = ["contact", "supplier", "product"] as const;

function keepAmountsTogether(text: string): string {
  return text.replaceAll(" €", "\u00a0€");
}

function AnswerText({ text }: { text: string }) {
  // Splitting on a capturing group puts the amounts at the odd indexes.
  const parts = keepAmountsTogether(text).split(AMOUNT_PATTERN);
  return (
    <Text selectable>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          <Text key={index} variant="bodyStrong">
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

export function RetryButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <HStack>
      <Button variant="secondary" size="small" icon="refresh" label={t("common.retry")} onPress={onPress} />
    </HStack>
  );
}

function SourceLink({ link }: { link: NonNullable<AssistantMessage["link"]> }) {
  const router = useRouter();
  const styles = useStyles();
  return (
    <Touchable role="link" aria-label={link.label} onPress={() => router.navigate(link.path)} style={styles.link}>
      <Text variant="captionStrong" color="accentText">
        {link.label}
      </Text>
      <Icon name="chevron-forward" color="accentText" size={sizes.iconSmall} />
    </Touchable>
  );
}

function FactList({ message }: { message: AssistantMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      <SectionLabel title={t("assistant.factsTitle")} color="accentText" />
      <Text variant="caption" color="textSecondary">
        {message.subject}
      </Text>
      {message.facts.map((fact, index) => (
        <KeyValueRow key={index} label={fact.label} value={keepAmountsTogether(fact.value)} />
      ))}
      {message.link && <SourceLink link={message.link} />}
    </View>
  );
}

interface AnswerProps {
  message: AssistantMessage;
  onSelectRecord: (record: AssistantRecord) => void;
  onRetry: () => void;
}

function ChoiceList({ message, onSelectRecord }: Omit<AnswerProps, "onRetry">) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RowGroup style={styles.choices}>
      {message.choices.map((record) => {
        const kind = RECORD_KINDS.find((candidate) => candidate === record.kind);
        return (
          <Row
            key={record.id}
            title={record.name}
            subtitle={joinDetails(kind && t(`assistant.kinds.${kind}`), record.code)}
            onPress={() => onSelectRecord(record)}
          />
        );
      })}
    </RowGroup>
  );
}

export function Answer({ message, onSelectRecord, onRetry }: AnswerProps) {
  const hasFacts = message.facts.length > 0;
  const choiceList = message.choices.length > 0 && <ChoiceList message={message} onSelectRecord={onSelectRecord} />;
  return (
    <AnswerFrame attachment={hasFacts ? <FactList message={message} /> : choiceList}>
      <AnswerText text={message.text} />
      {message.status === "unavailable" && <RetryButton onPress={onRetry} />}
      {!hasFacts && message.link && <SourceLink link={message.link} />}
    </AnswerFrame>
  );
}

const useStyles = createStyles((colors) => ({
  facts: {
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.accentTint,
    borderLeftWidth: sizes.stripe,
    borderColor: colors.accent,
  },
  link: {
    alignSelf: "flex-start",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
  },
  choices: { borderTopWidth: 0 },
}));

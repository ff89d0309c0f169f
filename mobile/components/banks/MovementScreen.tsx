import { useTranslation } from "react-i18next";

import { PaymentRow } from "@/components/payments/PaymentRow";
import { ActionMenu, Button, Card, HeroFigure, KeyValueRow, RowGroup, Screen, Section, Text } from "@/components/ui";
import type { BankMovement } from "@/lib/api/banks";
import { formatDate, formatSignedMoney } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";

import { ManualMatchSection } from "./ManualMatchSection";
import { MovementStatusBadge } from "./MovementRow";
import { SuggestionRow } from "./SuggestionRow";
import { useMovementActions } from "./use-movement-actions";

export function MovementScreen({ movement, onRefresh }: { movement: BankMovement; onRefresh: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const actions = useMovementActions(movement);
  const { status, matches, suggestions, import_id: importId } = movement;
  const canMatch = canWrite && (status === "unmatched" || status === "partly_matched");
  const canDelete = canWrite && matches.length === 0;

  return (
    <Screen
      title={t("banks.movements.title")}
      actions={
        <ActionMenu
          actions={[
            canDelete && {
              label: t("common.delete"),
              icon: "trash-outline",
              isDestructive: true,
              onPress: actions.confirmDeletion,
            },
            canDelete &&
              importId !== null && {
                label: t("banks.import.undo"),
                icon: "arrow-undo-outline",
                isDestructive: true,
                onPress: () => actions.confirmImportUndo(importId),
              },
          ]}
        />
      }
      header={
        <HeroFigure
          label={formatDate(movement.date)}
          value={formatSignedMoney(movement.amount_cents)}
          caption={
            status === "partly_matched" ? t("banks.match.remaining", { cents: movement.remaining_cents }) : undefined
          }
          accessory={<MovementStatusBadge status={status} />}
        />
      }
      onRefresh={onRefresh}
    >
      <Card>
        <Text variant="bodyStrong" selectable>
          {movement.description || t("banks.movements.noDescription")}
        </Text>
        <KeyValueRow label={t("banks.movements.counterparty")} value={movement.counterparty_name} />
        <KeyValueRow label={t("banks.movements.reference")} value={movement.reference} />
      </Card>
      {matches.length > 0 && (
        <Section title={t("banks.match.matchedWith")}>
          <RowGroup>
            {matches.map(({ payment }) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowGroup>
          {canWrite && (
            <Button label={t("banks.match.unmatch")} variant="dangerOutline" onPress={actions.confirmUnmatch} />
          )}
        </Section>
      )}
      {canMatch && suggestions.length > 0 && (
        <Section title={t("banks.match.suggestions")}>
          <RowGroup>
            {suggestions.map((suggestion, index) => (
              <SuggestionRow key={index} movement={movement} suggestion={suggestion} />
            ))}
          </RowGroup>
        </Section>
      )}
      {canMatch && <ManualMatchSection movement={movement} />}
      {canWrite && status === "ignored" && (
        <Button label={t("banks.match.restore")} variant="secondary" icon="arrow-undo" onPress={actions.restore} />
      )}
    </Screen>
  );
}

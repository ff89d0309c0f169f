import { useTranslation } from "react-i18next";

import { ContactPicker } from "@/components/contacts/ContactPicker";
import { EntrySelectionSheet } from "@/components/payments/EntrySelectionSheet";
import { Row, RowGroup, Section, showErrorToast, showToast } from "@/components/ui";
import { type BankMovement, type MatchSelection, useIgnoreBankMovement, useMatchBankMovements } from "@/lib/api/banks";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useGoBack } from "@/lib/hooks/use-go-back";

import { PaymentSelectionSheet } from "./PaymentSelectionSheet";

export function ManualMatchSection({ movement }: { movement: BankMovement }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const entrySheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const contactPicker = useDisclosure();
  const matchMovements = useMatchBankMovements();
  const ignoreMovement = useIgnoreBankMovement(movement.id);
  const isIncoming = movement.amount_cents > 0;

  async function submitMatch(selection: MatchSelection) {
    await matchMovements.mutateAsync([{ movement, selection }]);
    showToast(t("banks.match.matched"));
  }

  async function markMovementIgnored() {
    await ignoreMovement.mutateAsync(true);
    showToast(t("banks.match.ignored"));
    goBack();
  }

  const options = [
    { key: "documents", icon: "document-text-outline", onPress: entrySheet.open },
    { key: "payments", icon: "cash-outline", onPress: paymentSheet.open },
    { key: "onAccount", icon: "wallet-outline", onPress: contactPicker.open },
    { key: "ignore", icon: "remove-circle-outline", onPress: () => markMovementIgnored().catch(showErrorToast) },
  ] as const;

  return (
    <Section title={t("banks.match.manual")}>
      <RowGroup>
        {options.map(({ key, icon, onPress }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`banks.match.${key}`)}
            subtitle={t(`banks.match.${key}Hint`)}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {entrySheet.isOpen && (
        <EntrySelectionSheet
          availableCents={movement.remaining_cents}
          isDebit={isIncoming}
          onSubmit={(allocations) => submitMatch({ allocations })}
          onClose={entrySheet.close}
        />
      )}
      {paymentSheet.isOpen && (
        <PaymentSelectionSheet
          movement={movement}
          onSubmit={(paymentIds) => submitMatch({ payment_ids: paymentIds })}
          onClose={paymentSheet.close}
        />
      )}
      <ContactPicker
        isOpen={contactPicker.isOpen}
        onClose={contactPicker.close}
        kind={isIncoming ? "customer" : "supplier"}
        onSelect={(contact) => submitMatch({ remainder_contact_id: contact.id }).catch(showErrorToast)}
      />
    </Section>
  );
}

import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui";
import type { Contact } from "@/lib/api/contacts";
import { getBalanceLabel } from "@/lib/contacts/contact-labels";
import { formatMoney, getInitials, joinDetails } from "@/lib/format";

interface ContactRowProps {
  contact: Contact;
  onPress: () => void;
  isHighlighted?: boolean;
}

export function ContactRow({ contact, onPress, isHighlighted }: ContactRowProps) {
  const { t } = useTranslation();
  const { name, kind, tax_id: taxId, balance_cents: balanceCents } = contact;
  const details = joinDetails(taxId && t("contacts.taxIdValue", { taxId }), balanceCents === 0 && contact.address.city);
  return (
    <Row
      tile={{ text: getInitials(name), tone: kind === "supplier" ? "accent" : "info" }}
      isTileOptional
      title={name}
      subtitle={details || contact.phone || t(`contacts.kinds.${kind}`)}
      value={balanceCents === 0 ? undefined : formatMoney(Math.abs(balanceCents))}
      detail={balanceCents === 0 ? undefined : getBalanceLabel(balanceCents)}
      hasChevron={false}
      isHighlighted={isHighlighted}
      onPress={onPress}
    />
  );
}

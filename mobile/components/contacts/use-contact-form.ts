import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCreateContact, useUpdateContact, type Contact } from "@/lib/api/contacts";
import {
  contactSchema,
  getContactValues,
  type ContactFormOutput,
  type ContactFormValues,
} from "@/lib/contacts/contact-form";
import { useDevices } from "@/lib/devices";

function useContactForm(defaultValues: ContactFormValues) {
  return useForm<ContactFormValues, unknown, ContactFormOutput>({
    resolver: zodResolver(contactSchema),
    defaultValues,
  });
}

export function useNewContactForm(defaultValues: ContactFormValues) {
  const [id] = useState(useDevices().createUuid);
  const createContact = useCreateContact();
  return {
    form: useContactForm(defaultValues),
    save: (fields: ContactFormOutput) => createContact.mutateAsync({ id, ...fields }),
  };
}

export function useEditContactForm(contact: Contact) {
  const [initialBalanceCents] = useState(contact.balance_cents);
  const updateContact = useUpdateContact();
  return {
    form: useContactForm(getContactValues(contact)),
    // An untouched balance is not sent: it would undo an invoice or a payment posted since the form opened.
    save: ({ balance_cents, ...fields }: ContactFormOutput) =>
      updateContact.mutateAsync({
        id: contact.id,
        ...fields,
        ...(balance_cents !== initialBalanceCents && { balance_cents }),
      }),
  };
}

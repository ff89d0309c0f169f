import { useTranslation } from "react-i18next";

import { ActionTiles, Notice } from "@/components/ui";
import type { Contact } from "@/lib/api/contacts";
import { useShareDownload } from "@/lib/api/files";
import { type StatementPeriod, useEmailReminder, useEmailStatement } from "@/lib/api/payments";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";

import { EmailSheet } from "./EmailSheet";

interface StatementActionsProps {
  contact: Contact;
  period: StatementPeriod;
  overdueCents: number;
}

/** Returns the controls apart from their sheets, because a list remounts its header when it becomes empty. */
export function useStatementActions({ contact, period, overdueCents }: StatementActionsProps) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const shareDownload = useShareDownload();
  const emailStatement = useEmailStatement(contact.id, period);
  const emailReminder = useEmailReminder(contact.id);
  const emailSheet = useDisclosure();
  const reminderSheet = useDisclosure();

  function shareFile(format: "pdf" | "csv") {
    return shareDownload.mutateAsync({
      url: `/contacts/{id}/statement/${format}`,
      path: { id: contact.id },
      query: period,
      name: `${t("payments.statement.fileName", { name: contact.name })}.${format}`,
    });
  }

  const controls = (
    <>
      <ActionTiles
        actions={[
          { label: t("payments.statement.pdf"), icon: "document-outline", onPress: () => shareFile("pdf") },
          { label: t("payments.statement.csv"), icon: "grid-outline", onPress: () => shareFile("csv") },
          canWrite && { label: t("payments.statement.email"), icon: "mail-outline", onPress: emailSheet.open },
        ]}
      />
      {overdueCents > 0 && (
        <Notice
          tone="danger"
          title={t("payments.overdueTotal", { cents: overdueCents })}
          action={
            canWrite
              ? { label: t("payments.statement.reminder"), icon: "notifications-outline", onPress: reminderSheet.open }
              : undefined
          }
        />
      )}
    </>
  );
  const sheets = (
    <>
      {emailSheet.isOpen && (
        <EmailSheet
          title={t("payments.statement.emailTitle")}
          subtitle={contact.name}
          defaultEmail={contact.email}
          onSend={emailStatement.mutateAsync}
          onClose={emailSheet.close}
        />
      )}
      {reminderSheet.isOpen && (
        <EmailSheet
          title={t("payments.statement.reminderTitle")}
          subtitle={t("payments.overdueTotal", { cents: overdueCents })}
          defaultEmail={contact.email}
          onSend={emailReminder.mutateAsync}
          onClose={reminderSheet.close}
        />
      )}
    </>
  );
  return { controls, sheets };
}

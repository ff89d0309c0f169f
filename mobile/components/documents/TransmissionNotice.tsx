import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { Notice, showToast } from "@/components/ui";
import { useRetryDocument, type Document } from "@/lib/api/documents";
import { formatTime } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useRole } from "@/lib/store/session";

import { ProviderMessage, RejectionNotice } from "./RejectionNotice";
import { ResolveSheet } from "./view/ResolveSheet";

function ReviewNotice({ document }: { document: Document }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const canResolve = document.actions.includes("resolve");
  return (
    <>
      <Notice
        tone="warning"
        title={t("documents.transmission.reviewTitle")}
        message={t("documents.transmission.reviewMessage")}
        action={canResolve ? { label: t("documents.transmission.resolve"), onPress: sheet.open } : undefined}
      >
        <ProviderMessage message={document.transmission?.error_message ?? null} />
      </Notice>
      {sheet.isOpen && <ResolveSheet documentId={document.id} onClose={sheet.close} />}
    </>
  );
}

function CredentialsNotice() {
  const { t } = useTranslation();
  const router = useRouter();
  const settingsAction = {
    label: t("documents.transmission.openProviderSettings"),
    onPress: () => router.push("/settings/provider"),
  };
  return (
    <Notice
      tone="warning"
      title={t("documents.transmission.credentialsTitle")}
      message={t("documents.transmission.credentialsMessage")}
      action={useRole() === "admin" ? settingsAction : undefined}
    />
  );
}

function DelayNotice({ document, nextAttemptAt }: { document: Document; nextAttemptAt: string }) {
  const { t } = useTranslation();
  const retryDocument = useRetryDocument();

  async function retryNow() {
    await retryDocument.mutateAsync(document.id);
    showToast(t("documents.actions.retryStarted"));
  }

  const retryAction = { label: t("documents.actions.retryNow"), icon: "refresh", onPress: retryNow } as const;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t("documents.transmission.delayedTitle")}
      message={t("documents.transmission.delayedMessage", { time: formatTime(nextAttemptAt) })}
      action={document.actions.includes("retry_now") ? retryAction : undefined}
    />
  );
}

/** Says why a document is not settled with the provider, and what to do. It renders nothing when all is well. */
export function TransmissionNotice({ document }: { document: Document }) {
  const { t } = useTranslation();
  const { status, transmission } = document;

  if (transmission?.status === "needs_review") return <ReviewNotice document={document} />;
  if (status === "failed" || (status === "transmitted" && document.error_message)) {
    return <RejectionNotice document={document} />;
  }
  if (transmission?.status === "pending" && transmission.error_code) {
    if (transmission.error_code.startsWith("credentials_")) return <CredentialsNotice />;
    return <DelayNotice document={document} nextAttemptAt={transmission.next_attempt_at} />;
  }
  if (status === "queued" || (status === "transmitted" && document.is_cancellation_pending)) {
    const operation = status === "queued" ? "sending" : "cancelling";
    return (
      <Notice
        icon="cloud-upload"
        title={t(`documents.transmission.${operation}Title`)}
        message={t(`documents.transmission.${operation}Message`)}
      />
    );
  }
  return null;
}

import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Badge, Button, Card, KeyValueRow, Section } from "@/components/ui";
import { useShareDownload } from "@/lib/api/files";
import { type NoteOutcome, useProofImageQuery } from "@/lib/api/notes";
import { useDevices } from "@/lib/devices";
import { formatDateTime } from "@/lib/format";
import { useTheme } from "@/lib/theme";

import { ProofFrame, ProofImage } from "../proof/ProofImage";

const COORDINATE_DECIMALS = 5;

function StoredImage({ proofId, kind }: { proofId: string; kind: "photo" | "signature" }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: file, isError, refetch } = useProofImageQuery(proofId, kind);

  if (file) {
    return <ProofImage kind={kind} uri={file.uri} label={t(`delivery.proof.${kind}`)} />;
  }
  return (
    <ProofFrame kind={kind}>
      {isError ? (
        <Button
          variant="secondary"
          size="small"
          icon="refresh"
          label={t("delivery.proof.imageUnavailable")}
          onPress={() => refetch()}
        />
      ) : (
        <ActivityIndicator aria-label={t("common.loading")} color={colors.inputBorder} />
      )}
    </ProofFrame>
  );
}

function ProofEvidence({ proof, noteLabel }: { proof: NoteOutcome; noteLabel: string }) {
  const { t } = useTranslation();
  const { links } = useDevices();
  const shareDownload = useShareDownload();
  const { latitude, longitude } = proof;
  const position =
    latitude !== null && longitude !== null
      ? `${latitude.toFixed(COORDINATE_DECIMALS)}, ${longitude.toFixed(COORDINATE_DECIMALS)}`
      : null;
  const pdfName = `${t("delivery.proof.title")} ${noteLabel}.pdf`;

  return (
    <>
      <StoredImage proofId={proof.id} kind="photo" />
      <StoredImage proofId={proof.id} kind="signature" />
      {position && (
        <Button
          variant="link"
          size="small"
          icon="location"
          label={position}
          accessibilityLabel={`${t("delivery.proof.location")}: ${position}`}
          onPress={() => links.openMaps(position)}
        />
      )}
      <Button
        variant="secondary"
        icon="share-outline"
        label={t("delivery.proof.share")}
        onPress={() => shareDownload.mutateAsync({ url: "/proofs/{id}/pdf", path: { id: proof.id }, name: pdfName })}
      />
    </>
  );
}

export function OutcomeSection({ outcome, noteLabel }: { outcome: NoteOutcome; noteLabel: string }) {
  const { t } = useTranslation();
  const isProof = outcome.kind === "proof";
  return (
    <Section title={t(isProof ? "delivery.proof.title" : "delivery.refusal.title")}>
      <Card>
        {!outcome.is_applied && <Badge label={t("delivery.proof.unapplied")} tone="warning" icon="warning" />}
        <KeyValueRow label={t("delivery.proof.receivedBy")} value={outcome.receiver_name} />
        <KeyValueRow label={t("delivery.refusal.reason")} value={outcome.reason} />
        <KeyValueRow label={t("delivery.proof.time")} value={formatDateTime(outcome.occurred_at)} />
        <KeyValueRow label={t("delivery.proof.recordedBy")} value={outcome.recorded_by_name} />
        {isProof && <ProofEvidence proof={outcome} noteLabel={noteLabel} />}
      </Card>
    </Section>
  );
}

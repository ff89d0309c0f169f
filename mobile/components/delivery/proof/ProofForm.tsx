import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  Button,
  FieldFrame,
  Row,
  RowGroup,
  Screen,
  showToast,
  SwitchField,
  TextField,
  useUnsavedChangesGuard,
} from "@/components/ui";
import { formatAddress, getRecipientLabel } from "@/lib/delivery/labels";
import { EMPTY_PROOF, proofSchema } from "@/lib/delivery/outcome-forms";
import type { LocalNote } from "@/lib/delivery/status";
import { useDeliveryActions } from "@/lib/delivery/use-delivery-actions";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useGoBack } from "@/lib/hooks/use-go-back";

import { DeliveryStatusBadge } from "../DeliveryStatusBadge";
import { PhotoInput } from "./PhotoInput";
import { RefusalSheet } from "./RefusalSheet";
import { SignatureInput } from "./SignatureInput";

export function ProofForm({ note }: { note: LocalNote }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const refusalSheet = useDisclosure();
  const { recordProof } = useDeliveryActions();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(proofSchema),
    defaultValues: EMPTY_PROOF,
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  function leaveForm(): void {
    allowLeaving();
    goBack();
  }

  const saveProof = handleSubmit(async (proof) => {
    const { isLocationMissing } = await recordProof(note, proof);
    leaveForm();
    showToast(t(isLocationMissing ? "delivery.proof.savedWithoutLocation" : "delivery.proof.saved"));
  });

  return (
    <Screen
      title={t("delivery.proof.screenTitle", { label: note.label })}
      leading="close"
      footer={<Button label={t("delivery.proof.submit")} onPress={saveProof} />}
    >
      <RowGroup>
        <Row title={getRecipientLabel(note)} subtitle={formatAddress(note.delivery_address)}>
          <DeliveryStatusBadge note={note} />
        </Row>
      </RowGroup>
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <FieldFrame label={t("delivery.proof.photo")} error={fieldState.error?.message} focusRef={field.ref}>
            <PhotoInput value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <TextField
        control={control}
        name="receiverName"
        label={t("delivery.proof.receiverName")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="signature"
        render={({ field, fieldState }) => (
          <FieldFrame label={t("delivery.proof.signature")} error={fieldState.error?.message} focusRef={field.ref}>
            <SignatureInput value={field.value} onChange={field.onChange} />
          </FieldFrame>
        )}
      />
      <SwitchField
        control={control}
        name="recordsLocation"
        label={t("delivery.proof.recordLocation")}
        hint={t("delivery.proof.recordLocationHint")}
      />
      <Button
        variant="dangerOutline"
        icon="return-down-back"
        label={t("delivery.actions.refuse")}
        onPress={refusalSheet.open}
      />
      {refusalSheet.isOpen && <RefusalSheet note={note} onClose={refusalSheet.close} onRecorded={leaveForm} />}
    </Screen>
  );
}

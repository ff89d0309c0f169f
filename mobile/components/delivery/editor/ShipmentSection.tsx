import { zodResolver } from "@hookform/resolvers/zod";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, Row, RowGroup, Sheet, SwitchRow } from "@/components/ui";
import { formatAddress } from "@/lib/delivery/labels";
import {
  buildShipmentInput,
  createShipmentSchema,
  createShipmentValues,
  type ShipmentInput,
} from "@/lib/delivery/shipment-form";
import { joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { type DocumentType, MOVEMENT_PURPOSES } from "@/lib/tax";

import { PurposeFields } from "./PurposeFields";
import { TransportFields } from "./TransportFields";

const schema = z.object({ shipment: createShipmentSchema({ isReceiving: false }) });

interface ShipmentSectionProps {
  rules: DocumentType;
  contactId: string | null;
  warehouseId: string | null;
  value: ShipmentInput | null;
  onChange: (shipment: ShipmentInput | null) => void;
  /** The server's message about any field of the shipment. */
  error?: string;
}

function ShipmentSheet({
  onClose,
  rules,
  value,
  onChange,
  contactId,
  warehouseId,
}: ShipmentSectionProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { shipment: createShipmentValues(value) } });
  const { isDirty } = form.formState;

  const applyShipment = form.handleSubmit(({ shipment }) => {
    onChange(buildShipmentInput(shipment));
    onClose();
  });

  return (
    <Sheet
      isOpen
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      title={t("delivery.editor.shipment")}
      footer={<Button label={t("common.done")} onPress={applyShipment} />}
    >
      <FormProvider {...form}>
        <PurposeFields rules={rules} />
        <TransportFields contactId={contactId} warehouseId={warehouseId} />
      </FormProvider>
    </Sheet>
  );
}

/** Makes an invoice or a receipt its own delivery note. It renders nothing for a type that cannot be one. */
export function ShipmentSection(props: ShipmentSectionProps) {
  const { rules, value, onChange, error } = props;
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (!rules.allowsShipment) {
    return null;
  }
  const shipment = value && createShipmentValues(value);
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t("delivery.editor.isAlsoNote")}
          hint={t("delivery.editor.isAlsoNoteHint")}
          value={shipment !== null}
          onChange={(isEnabled) => (isEnabled ? sheet.open() : onChange(null))}
        />
        {shipment && (
          <Row
            icon="car-outline"
            title={t("delivery.editor.shipment")}
            subtitle={joinDetails(
              MOVEMENT_PURPOSES[shipment.movement_purpose ?? 0]?.label,
              shipment.vehicle_number,
              formatAddress(shipment.delivery_address),
            )}
            error={error}
            onPress={sheet.open}
          />
        )}
      </RowGroup>
      {sheet.isOpen && <ShipmentSheet {...props} onClose={sheet.close} />}
    </>
  );
}

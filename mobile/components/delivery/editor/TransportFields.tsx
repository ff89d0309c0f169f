import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Columns, DateField, Section, SelectField, SwitchField, TextField } from "@/components/ui";
import { useCompanyQuery } from "@/lib/api/companies";
import { useContactQuery } from "@/lib/api/contacts";
import { useCarriersQuery, useNotesQuery } from "@/lib/api/notes";
import { useActiveWarehouses } from "@/lib/api/warehouses";
import { EMPTY_ADDRESS, isAddressComplete, type ShipmentValues } from "@/lib/delivery/shipment-form";
import { getToday } from "@/lib/format";
import { GREECE, INTERNAL_TRANSFER_PURPOSE, NO_VEHICLE_TRANSPORT_TYPE, TRANSPORT_TYPES } from "@/lib/tax";

import { buildDriverOptions } from "../AssignDriverSheet";
import { ShipmentAddressField } from "./ShipmentAddressField";

const TRANSPORT_OPTIONS = Object.entries(TRANSPORT_TYPES).map(([code, label]) => ({ value: Number(code), label }));

interface TransportFieldsProps {
  contactId: string | null;
  warehouseId: string | null;
}

function RouteFields({ contactId, warehouseId }: TransportFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<{ shipment: ShipmentValues }>();
  const [purpose, destinationId] = useWatch({
    control,
    name: ["shipment.movement_purpose", "shipment.destination_warehouse_id"],
  });
  const company = useCompanyQuery().data;
  const contact = useContactQuery(contactId).data;
  const warehouses = useActiveWarehouses();
  const origin = warehouses.find(({ id }) => id === warehouseId) ?? warehouses[0];
  const isTransfer = purpose === INTERNAL_TRANSFER_PURPOSE;
  const recipient = isTransfer ? warehouses.find(({ id }) => id === destinationId) : contact;

  return (
    <Section title={t("delivery.detail.route")}>
      <ShipmentAddressField
        name="loading_address"
        defaultAddress={origin && isAddressComplete(origin.address) ? origin.address : company?.address}
      />
      <ShipmentAddressField
        name="delivery_address"
        defaultAddress={recipient?.address ?? EMPTY_ADDRESS}
        isForeign={!isTransfer && contact !== undefined && contact.country !== GREECE}
      />
    </Section>
  );
}

/** The route and the vehicle. It needs a `FormProvider` whose values have a `shipment`. */
export function TransportFields(props: TransportFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<{ shipment: ShipmentValues }>();
  const transportType = useWatch({ control, name: "shipment.transport_type" });
  const carriers = useCarriersQuery().data;
  const recentNotes = useNotesQuery({}).data;

  function proposeVehicle(driverId: string | null): void {
    const lastNote = recentNotes?.find((note) => note.driver?.id === driverId && note.vehicle_number);
    if (lastNote && getValues("shipment.vehicle_number") === "") {
      setValue("shipment.vehicle_number", lastNote.vehicle_number, { shouldValidate: true });
    }
  }

  return (
    <>
      <RouteFields {...props} />
      <Section title={t("delivery.detail.transport")}>
        <SelectField
          control={control}
          name="shipment.driver_id"
          label={t("delivery.fields.driver")}
          options={buildDriverOptions(carriers)}
          onValueChange={proposeVehicle}
        />
        <SelectField
          control={control}
          name="shipment.transport_type"
          label={t("delivery.fields.transportType")}
          options={TRANSPORT_OPTIONS}
        />
        {transportType !== NO_VEHICLE_TRANSPORT_TYPE && (
          <TextField
            control={control}
            name="shipment.vehicle_number"
            label={t("delivery.fields.vehicleNumber")}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={50}
          />
        )}
        <Columns>
          <DateField
            control={control}
            name="shipment.dispatch_date"
            label={t("delivery.fields.dispatchDate")}
            placeholder={t("common.today")}
            minimumDate={getToday()}
          />
          <DateField
            control={control}
            name="shipment.dispatch_time"
            mode="time"
            label={t("delivery.fields.dispatchTime")}
            placeholder={t("delivery.fields.now")}
          />
        </Columns>
        <TextField
          control={control}
          name="shipment.carrier_tax_id"
          label={t("delivery.fields.carrierTaxId")}
          hint={t("delivery.fields.carrierTaxIdHint")}
          keyboardType="number-pad"
          maxLength={20}
          isOptional
        />
        <SwitchField
          control={control}
          name="shipment.is_recipient_non_obligated"
          label={t("delivery.fields.nonObligatedRecipient")}
          hint={t("delivery.fields.nonObligatedRecipientHint")}
        />
      </Section>
    </>
  );
}

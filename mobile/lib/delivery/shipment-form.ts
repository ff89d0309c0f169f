/** The shipment of a note, or of an invoice that is also one. Field names follow the API. */
import { z } from "zod";

import type { Schemas } from "@/lib/api/types";
import { t } from "@/lib/i18n";
import {
  DEFAULT_TRANSPORT_TYPE,
  INTERNAL_TRANSFER_PURPOSE,
  isValidGreekTaxId,
  NO_VEHICLE_TRANSPORT_TYPE,
  normalizeTaxId,
  OTHER_MOVEMENT_PURPOSE,
  OTHER_RECEIVING_PURPOSE,
  SALE_PURPOSE,
} from "@/lib/tax";

import type { Address } from "./labels";

export type ShipmentValues = Omit<Schemas["Shipment"], "transit_state">;
export type ShipmentInput = Schemas["ShipmentInputRequest"];

export const EMPTY_ADDRESS: Address = { street: "", number: "", postal_code: "", city: "" };
const REQUIRED_ADDRESS_PARTS = ["street", "postal_code", "city"] as const;

export function createShipmentValues(shipment?: ShipmentInput | null): ShipmentValues {
  return {
    movement_purpose: shipment?.movement_purpose ?? SALE_PURPOSE,
    receiving_purpose: shipment?.receiving_purpose ?? null,
    purpose_title: shipment?.purpose_title ?? "",
    transport_type: shipment?.transport_type ?? DEFAULT_TRANSPORT_TYPE,
    vehicle_number: shipment?.vehicle_number ?? "",
    carrier_tax_id: shipment?.carrier_tax_id ?? "",
    driver_id: shipment?.driver_id ?? null,
    dispatch_date: shipment?.dispatch_date ?? null,
    dispatch_time: shipment?.dispatch_time ?? null,
    loading_address: { ...EMPTY_ADDRESS, ...shipment?.loading_address },
    delivery_address: { ...EMPTY_ADDRESS, ...shipment?.delivery_address },
    destination_warehouse_id: shipment?.destination_warehouse_id ?? null,
    is_recipient_non_obligated: shipment?.is_recipient_non_obligated ?? false,
  };
}

export function buildShipmentInput(values: ShipmentValues): ShipmentInput {
  return { ...values, carrier_tax_id: normalizeTaxId(values.carrier_tax_id) };
}

export function isAddressComplete(address: Partial<Address>): boolean {
  return REQUIRED_ADDRESS_PARTS.every((part) => address[part]?.trim());
}

/** Returns the paths that must be filled in and are not. */
function listMissingFields(values: ShipmentValues, isReceiving: boolean): string[][] {
  const needsTitle = isReceiving
    ? values.receiving_purpose === OTHER_RECEIVING_PURPOSE
    : values.movement_purpose === OTHER_MOVEMENT_PURPOSE;
  const isMissingByPath: Record<string, boolean> = { purpose_title: needsTitle && !values.purpose_title.trim() };
  if (isReceiving) {
    isMissingByPath.receiving_purpose = values.receiving_purpose === null;
  } else {
    const isTransfer = values.movement_purpose === INTERNAL_TRANSFER_PURPOSE;
    isMissingByPath.destination_warehouse_id = isTransfer && values.destination_warehouse_id === null;
    isMissingByPath.vehicle_number =
      values.transport_type !== NO_VEHICLE_TRANSPORT_TYPE && !values.vehicle_number.trim();
    for (const name of ["loading_address", "delivery_address"] as const) {
      for (const part of REQUIRED_ADDRESS_PARTS) {
        isMissingByPath[`${name}.${part}`] = !values[name][part].trim();
      }
    }
  }
  return Object.keys(isMissingByPath)
    .filter((path) => isMissingByPath[path])
    .map((path) => path.split("."));
}

export function createShipmentSchema({ isReceiving }: { isReceiving: boolean }) {
  return z.custom<ShipmentValues>().superRefine((values, context) => {
    for (const path of listMissingFields(values, isReceiving)) {
      context.addIssue({ code: "custom", path, message: t("validation.required") });
    }
    if (values.carrier_tax_id && !isValidGreekTaxId(normalizeTaxId(values.carrier_tax_id))) {
      context.addIssue({ code: "custom", path: ["carrier_tax_id"], message: t("delivery.editor.invalidCarrierTaxId") });
    }
  });
}

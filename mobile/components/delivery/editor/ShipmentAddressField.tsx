import { useEffect, useRef, useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AddressFields, Icon, Row, RowBlock, RowGroup } from "@/components/ui";
import { type Address, formatAddress } from "@/lib/delivery/labels";
import { EMPTY_ADDRESS, isAddressComplete, type ShipmentValues } from "@/lib/delivery/shipment-form";

interface ShipmentAddressFieldProps {
  name: "loading_address" | "delivery_address";
  /** The address of the warehouse or the contact. The field follows it until the user types another. */
  defaultAddress: Partial<Address> | undefined;
  isForeign?: boolean;
}

export function ShipmentAddressField({ name, defaultAddress, isForeign }: ShipmentAddressFieldProps) {
  const { t } = useTranslation();
  const path = `shipment.${name}` as const;
  const { control, getValues, setValue } = useFormContext<{ shipment: ShipmentValues }>();
  const address = useWatch({ control, name: path });
  const hasError = Boolean(useFormState({ control }).errors.shipment?.[name]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  const previousDefault = useRef<Partial<Address>>(EMPTY_ADDRESS);
  useEffect(() => {
    if (!defaultAddress) {
      return;
    }
    const currentText = formatAddress(getValues(path));
    const isFollowing = currentText === "" || currentText === formatAddress(previousDefault.current);
    if (isFollowing && currentText !== formatAddress(defaultAddress)) {
      setValue(path, { ...EMPTY_ADDRESS, ...defaultAddress });
    }
    previousDefault.current = defaultAddress;
  }, [defaultAddress, getValues, path, setValue]);

  const isLoading = name === "loading_address";
  const label = t(isLoading ? "delivery.fields.loadingAddress" : "delivery.fields.deliveryAddress");
  const text = isAddressComplete(address) ? formatAddress(address) : t("delivery.editor.addressMissing");
  return (
    <RowGroup role="group" aria-label={label}>
      <Row
        icon={isLoading ? "business-outline" : "location"}
        title={label}
        subtitle={text}
        accessibilityLabel={`${label}: ${text}`}
        accessory={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <RowBlock>
          <AddressFields control={control} name={path} isForeign={isForeign} />
        </RowBlock>
      )}
    </RowGroup>
  );
}

import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { ActionMenu, ActionSheet, Button } from "@/components/ui";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";
import { OPERATION_ICONS, useOperationKinds } from "@/lib/warehouse/operation-kinds";

/** `warehouseId` is the list's filter, which a new movement starts from. */
export function StockListActions({ warehouseId }: { warehouseId: string | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  const kindSheet = useDisclosure();
  const operationKinds = useOperationKinds();

  return (
    <>
      {canWrite && (
        <Button
          size="small"
          icon="add"
          label={t("warehouse.newMovementShort")}
          accessibilityLabel={t("warehouse.newMovement")}
          onPress={kindSheet.open}
        />
      )}
      <ActionMenu
        title={t("warehouse.title")}
        actions={[
          {
            label: t("warehouse.movementHistory"),
            icon: "swap-vertical-outline",
            onPress: () => router.push("/warehouse/movements"),
          },
          {
            label: t("warehouse.locations.title"),
            icon: "business-outline",
            onPress: () => router.push("/warehouse/locations"),
          },
        ]}
      />
      <ActionSheet
        isOpen={kindSheet.isOpen}
        onClose={kindSheet.close}
        title={t("warehouse.newMovement")}
        actions={operationKinds.map((kind) => ({
          label: t(`warehouse.operations.${kind}.label`),
          description: t(`warehouse.operations.${kind}.description`),
          icon: OPERATION_ICONS[kind],
          onPress: () =>
            router.push({
              pathname: "/warehouse/movements/new",
              params: { kind, ...(warehouseId && { warehouseId }) },
            }),
        }))}
      />
    </>
  );
}

import { useTranslation } from "react-i18next";

import { useRecordActions } from "@/components/records/use-record-actions";
import { ActionMenu, Badge, Row } from "@/components/ui";
import { useDeleteWarehouse, useUpdateWarehouse, type Warehouse } from "@/lib/api/warehouses";
import { formatPostalAddress } from "@/lib/contacts/contact-labels";
import { useCanWrite } from "@/lib/navigation/access";

export function WarehouseRow({ warehouse, onEdit }: { warehouse: Warehouse; onEdit: () => void }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const updateWarehouse = useUpdateWarehouse();
  const deleteWarehouse = useDeleteWarehouse();
  const { id, name, is_default: isDefault, is_archived: isArchived } = warehouse;
  const actions = useRecordActions({
    name,
    isArchived,
    setArchived: (value) => updateWarehouse.mutateAsync({ id, is_archived: value }),
    deleteRecord: () => deleteWarehouse.mutateAsync(id),
  });

  return (
    <Row
      tile={{ icon: "cube-outline", tone: isArchived ? "neutral" : "accent" }}
      title={name}
      subtitle={formatPostalAddress(warehouse.address)}
      trailing={canWrite && !isDefault && <ActionMenu title={name} actions={actions} />}
      onPress={canWrite ? onEdit : undefined}
    >
      {isDefault && <Badge tone="info" icon="star" label={t("warehouse.locations.default")} />}
      {isArchived && <Badge icon="archive" label={t("records.archivedFilter")} />}
    </Row>
  );
}

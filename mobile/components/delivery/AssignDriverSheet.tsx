import { useTranslation } from "react-i18next";

import { ChoiceRow, type Option, QueryView, RowGroup, Sheet, showErrorToast, showToast } from "@/components/ui";
import { type NoteSummary, useAssignNotes, useCarriersQuery } from "@/lib/api/notes";
import type { Schemas } from "@/lib/api/types";
import { t as translate } from "@/lib/i18n";

export function buildDriverOptions(carriers: readonly Schemas["Carrier"][] = []): Option<string | null>[] {
  return [
    ...carriers.map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: translate(`common.roles.${role}`),
    })),
    { value: null, label: translate("delivery.list.unassigned") },
  ];
}

interface AssignDriverSheetProps {
  onClose: () => void;
  notes: readonly NoteSummary[];
  onAssigned?: () => void;
}

/** Mount it to open it. */
export function AssignDriverSheet({ onClose, notes, onAssigned }: AssignDriverSheetProps) {
  const { t } = useTranslation();
  const carriersQuery = useCarriersQuery();
  const assignNotes = useAssignNotes();

  function assignDriver(driverId: string | null): void {
    assignNotes.mutate(
      { note_ids: notes.map(({ id }) => id), driver_id: driverId },
      {
        onError: showErrorToast,
        onSuccess() {
          onClose();
          onAssigned?.();
          showToast(t("delivery.actions.assigned"));
        },
      },
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t("delivery.fields.driver")}>
      <QueryView query={carriersQuery}>
        {(carriers) => (
          <RowGroup>
            {buildDriverOptions(carriers).map(({ value, label, description }) => (
              <ChoiceRow
                key={String(value)}
                title={label}
                subtitle={description}
                isChecked={notes.every((note) => (note.driver?.id ?? null) === value)}
                disabled={assignNotes.isPending}
                onPress={() => assignDriver(value)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}

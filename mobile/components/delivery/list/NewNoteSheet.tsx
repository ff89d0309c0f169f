import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { SelectSheet } from "@/components/ui";
import { getDocumentType } from "@/lib/tax";

const NOTE_TYPES = ["9.3", "9.1", "9.2", "10.2", "10.1"];

export function NewNoteSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const options = [
    ...NOTE_TYPES.map((code) => ({ code, label: getDocumentType(code).name, value: `/notes/new?type=${code}` })),
    { code: "1.1", label: t("delivery.list.invoiceWithShipment"), value: "/documents/new?type=1.1&hasShipment=true" },
  ];
  return (
    <SelectSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("delivery.list.newNote")}
      options={options}
      onSelect={(path) => router.push(path)}
    />
  );
}

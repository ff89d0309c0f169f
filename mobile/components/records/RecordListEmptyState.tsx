import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui";
import { useCanWrite } from "@/lib/navigation/access";

export function RecordListEmptyState({ kind }: { kind: "contacts" | "products" }) {
  const { t } = useTranslation();
  const router = useRouter();
  const canWrite = useCanWrite();
  return (
    <EmptyState
      icon={kind === "contacts" ? "people-outline" : "pricetag-outline"}
      title={t(`${kind}.emptyTitle`)}
      message={canWrite ? t(`${kind}.emptyMessage`) : undefined}
      action={canWrite && { label: t(`${kind}.addFirst`), icon: "add", onPress: () => router.push(`/${kind}/new`) }}
      secondaryAction={canWrite && { label: t("records.import"), onPress: () => router.push(`/imports/${kind}`) }}
    />
  );
}

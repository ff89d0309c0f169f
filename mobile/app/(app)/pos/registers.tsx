import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RegisterSheet } from "@/components/pos/RegisterSheet";
import { Badge, EmptyState, HStack, QueryList, Row, Screen } from "@/components/ui";
import { useRegistersQuery } from "@/lib/api/pos";
import { useRegisterProfileQuery } from "@/lib/offline/register-snapshot";

/** With `id`, opens that register's settings and returns to the previous screen after saving. */
export default function RegisterListRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { id: requestedId } = useLocalSearchParams<{ id?: string }>();
  const [selectedId, setSelectedId] = useState(requestedId);
  const registersQuery = useRegistersQuery();
  const ownRegister = useRegisterProfileQuery().data?.register;
  const selectedRegister = [...(registersQuery.data ?? []), ownRegister].find(
    (register) => register?.id === selectedId,
  );

  function closeAfterSaving() {
    setSelectedId(undefined);
    if (requestedId && router.canGoBack()) router.back();
  }

  return (
    <Screen title={t("pos.registers.title")} isScrollable={false}>
      <QueryList
        query={registersQuery}
        renderItem={({ id, code, device_name, terminal_id }) => (
          <Row
            tile={{ text: code }}
            title={device_name || t("pos.registers.name", { code })}
            subtitle={terminal_id ? t("pos.payment.terminalTitle", { id: terminal_id }) : t("pos.registers.noTerminal")}
            onPress={() => setSelectedId(id)}
          >
            {id === ownRegister?.id && (
              <HStack>
                <Badge tone="info" label={t("pos.registers.thisDevice")} />
              </HStack>
            )}
          </Row>
        )}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t("pos.registers.emptyTitle")}
            message={t("pos.registers.emptyMessage")}
          />
        }
      />
      {selectedRegister && (
        <RegisterSheet
          register={selectedRegister}
          onSaved={closeAfterSaving}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

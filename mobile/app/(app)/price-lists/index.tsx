import { useTranslation } from "react-i18next";

import { PriceListDetailScreen } from "@/components/price-lists/PriceListDetailScreen";
import { PriceListSheet } from "@/components/price-lists/PriceListSheet";
import { useRecordSelection } from "@/components/records/use-record-selection";
import { Button, EmptyState, QueryList, Row, Screen, SplitView } from "@/components/ui";
import { usePriceListsQuery, type PriceList } from "@/lib/api/price-lists";
import { joinDetails } from "@/lib/format";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { useCanWrite } from "@/lib/navigation/access";

export default function PriceListsScreen() {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const newListSheet = useDisclosure();
  const priceListsQuery = usePriceListsQuery();
  const { selectedId, openRecord, clearSelection } = useRecordSelection("/price-lists");

  function openNewList({ id }: PriceList) {
    newListSheet.close();
    openRecord(id);
  }

  return (
    <SplitView
      isListEmpty={priceListsQuery.data?.length === 0}
      detail={
        selectedId && <PriceListDetailScreen key={selectedId} priceListId={selectedId} onDeleted={clearSelection} />
      }
      placeholder={{ icon: "list-outline", title: t("priceLists.selectTitle") }}
    >
      <Screen
        title={t("priceLists.title")}
        isScrollable={false}
        actions={
          canWrite && (
            <Button
              size="small"
              icon="add"
              label={t("priceLists.newShort")}
              accessibilityLabel={t("priceLists.new")}
              onPress={newListSheet.open}
            />
          )
        }
      >
        <QueryList
          query={priceListsQuery}
          renderItem={({ id, name, item_count, contact_count }) => (
            <Row
              tile={{ icon: "list-outline" }}
              title={name}
              subtitle={joinDetails(
                t("priceLists.itemCount", { count: item_count }),
                t("priceLists.contactCount", { count: contact_count }),
              )}
              isHighlighted={id === selectedId}
              onPress={() => openRecord(id)}
            />
          )}
          emptyState={
            <EmptyState
              icon="list-outline"
              title={t("priceLists.emptyTitle")}
              message={t("priceLists.emptyMessage")}
              action={canWrite && { label: t("priceLists.addFirst"), icon: "add", onPress: newListSheet.open }}
            />
          }
        />
        {newListSheet.isOpen && <PriceListSheet onSaved={openNewList} onClose={newListSheet.close} />}
      </Screen>
    </SplitView>
  );
}

import { useRouter } from "expo-router";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarcodeScannerSheet } from "@/components/scanner/BarcodeScannerSheet";
import { Button, IconButton, QueryFallback, Screen, ScrollBody, Text, useHasTwoPanes } from "@/components/ui";
import { useDisclosure } from "@/lib/hooks/use-disclosure";
import { type RegisterProfile, useProductSnapshotQuery } from "@/lib/offline/register-snapshot";
import { buildCatalog } from "@/lib/pos/catalog";
import { useTill } from "@/lib/store/till";
import { spacing } from "@/lib/theme";

import { BasketBar } from "../basket/BasketBar";
import { BasketPane } from "../basket/BasketPane";
import { LineSheet } from "../basket/LineSheet";
import { FrozenSaleNotices } from "../FrozenSaleNotices";
import { PosBanner } from "../PosBanner";
import { PosMenu } from "../PosMenu";
import { PosSearchField } from "./PosSearchField";
import { ProductGrid } from "./ProductGrid";
import { setSearchText } from "./search-store";
import { useProductEntry } from "./use-product-entry";

export function SellingScreen({ profile }: { profile: RegisterProfile }) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasTwoPanes = useHasTwoPanes();
  const scanner = useDisclosure();
  const hasLines = useTill((till) => till.lines.length > 0);
  const hasFrozenSales = useTill((till) => till.frozenSales.length > 0);
  const productsQuery = useProductSnapshotQuery();
  const products = productsQuery.data?.products;
  const catalog = useMemo(() => buildCatalog(products ?? []), [products]);
  const entry = useProductEntry(catalog, profile);
  useEffect(() => () => setSearchText(""), []);

  function openBasket() {
    scanner.close();
    if (!hasTwoPanes) router.push("/pos/basket");
  }

  const scanButton = <IconButton icon="barcode-outline" label={t("scanner.title")} onPress={scanner.open} />;
  const searchField = (
    <PosSearchField
      onSubmit={entry.addTypedText}
      isCovered={scanner.isOpen || entry.draftLine !== null}
      trailing={hasTwoPanes && scanButton}
    />
  );
  const lineSheet = entry.draftLine && <LineSheet line={entry.draftLine} isNew onClose={entry.closeDraftLine} />;

  return (
    <Screen
      title={t("pos.title")}
      isScrollable={false}
      isWide
      header={!hasTwoPanes && searchField}
      banner={<PosBanner hasLink />}
      actions={
        <>
          {hasTwoPanes ? (
            <Text color="textOnBrandSecondary">{t("pos.registers.name", { code: profile.register.code })}</Text>
          ) : (
            scanButton
          )}
          <IconButton
            icon="receipt-outline"
            label={t("pos.receipts.title")}
            onPress={() => router.push("/pos/receipts")}
          />
          <PosMenu profile={profile} />
        </>
      }
      footer={!hasTwoPanes && hasLines && <BasketBar onPress={openBasket} />}
    >
      <View style={styles.panes}>
        <View style={styles.gridPane}>
          {(hasTwoPanes || hasFrozenSales) && (
            <View style={styles.aboveGrid}>
              <FrozenSaleNotices />
              {hasTwoPanes && searchField}
            </View>
          )}
          {products ? (
            <ProductGrid catalog={catalog} bestSellerIds={profile.best_seller_ids} onSelect={entry.addProduct} />
          ) : (
            <ScrollBody avoidsKeyboard={false}>
              <QueryFallback query={productsQuery} />
            </ScrollBody>
          )}
        </View>
        {hasTwoPanes && <BasketPane />}
      </View>

      <BarcodeScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        onScan={(barcode) => entry.draftLine === null && entry.addBarcode(barcode)}
        footer={
          <>
            {hasLines ? (
              <BasketBar onPress={openBasket} />
            ) : (
              <Button variant="secondary" label={t("common.done")} onPress={scanner.close} />
            )}
            {lineSheet}
          </>
        }
      />
      {!scanner.isOpen && lineSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  gridPane: { flex: 1 },
  aboveGrid: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});

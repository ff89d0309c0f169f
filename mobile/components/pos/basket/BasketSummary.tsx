import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Columns, HStack, KeyValueRow, Text } from "@/components/ui";
import { formatMoney } from "@/lib/format";
import { getBasketTotals } from "@/lib/pos/basket";
import { useBasketLines } from "@/lib/pos/use-basket";

/** The total and the two ways to start paying. */
export function BasketSummary() {
  const { t } = useTranslation();
  const router = useRouter();
  const { grossCents, vatCents } = getBasketTotals(useBasketLines());
  const isEmpty = grossCents === 0;

  return (
    <>
      <KeyValueRow label={t("pos.basket.includedVat")} value={formatMoney(vatCents)} />
      <HStack justify="space-between" accessible aria-label={`${t("common.total")}: ${formatMoney(grossCents)}`}>
        <Text variant="bodyStrong">{t("common.total")}</Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit style={styles.total}>
          {formatMoney(grossCents)}
        </Text>
      </HStack>
      <Columns>
        <Button
          icon="cash"
          label={t("common.paymentMethods.cash")}
          disabled={isEmpty}
          onPress={() => router.push("/pos/payment")}
        />
        <Button
          variant="solid"
          icon="card"
          label={t("common.paymentMethods.card")}
          disabled={isEmpty}
          onPress={() => router.push("/pos/payment?method=card")}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 1 } });

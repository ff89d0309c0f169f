import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useRecordActions } from "@/components/records/use-record-actions";
import {
  ActionMenu,
  Card,
  HeroFigure,
  IconButton,
  KeyValueRow,
  Notice,
  QueryScreen,
  Screen,
  Section,
} from "@/components/ui";
import { StockStatusBadge } from "@/components/warehouse/StockRow";
import { useDeleteProduct, useProductQuery, useUpdateProduct, type Product } from "@/lib/api/products";
import { formatMoney, formatPercent, joinDetails } from "@/lib/format";
import { useCanWrite } from "@/lib/navigation/access";
import { formatQuantityWithUnit } from "@/lib/products/product-labels";
import { CATEGORY_LABELS, E3_LABELS, getVatCategory, MEASUREMENT_UNITS, VAT_EXEMPTION_REASONS } from "@/lib/tax";

import { ProductMovements, ProductStockActions, ProductStockLevels } from "./ProductStockSections";

interface ProductDetailScreenProps {
  productId: string;
  onDeleted: () => void;
}

function HeaderActions({ product, onDeleted }: { product: Product; onDeleted: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const updateProduct = useUpdateProduct();
  const deleteProduct = useDeleteProduct();
  const actions = useRecordActions({
    name: product.name,
    isArchived: product.is_archived,
    setArchived: (isArchived) => updateProduct.mutateAsync({ id: product.id, is_archived: isArchived }),
    deleteRecord: () => deleteProduct.mutateAsync(product.id),
    onDeleted,
  });
  return (
    <>
      <IconButton
        icon="create-outline"
        label={t("common.edit")}
        onPress={() => router.push(`/products/${product.id}/edit`)}
      />
      <ActionMenu title={product.name} actions={actions} />
    </>
  );
}

function ProductFigure({ product }: { product: Product }) {
  const { t } = useTranslation();
  return (
    <HeroFigure
      label={t("products.fields.retailPrice")}
      value={formatMoney(product.retail_price_cents)}
      caption={joinDetails(
        t("products.netPriceCaption", { price: formatMoney(product.wholesale_price_cents) }),
        t("products.vatValue", { label: getVatCategory(product.vat_category).label }),
      )}
      accessory={<StockStatusBadge product={product} />}
    />
  );
}

function ProductDetails({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { cost_cents: costCents, wholesale_price_cents: priceCents, low_stock_level: lowStockLevel } = product;
  const marginPercent = costCents && priceCents ? Math.round((100 * (priceCents - costCents)) / priceCents) : null;
  return (
    <Section title={t("records.details")}>
      <Card>
        <KeyValueRow label={t("products.fields.name")} value={product.name} />
        <KeyValueRow label={t("products.fields.code")} value={product.code} />
        <KeyValueRow label={t("products.fields.barcode")} value={product.barcode} />
        <KeyValueRow label={t("products.fields.kind")} value={t(`products.kinds.${product.kind}`)} />
        <KeyValueRow label={t("products.fields.category")} value={product.category} />
        <KeyValueRow
          label={t("products.fields.unit")}
          value={product.unit_name || MEASUREMENT_UNITS[product.unit]?.label}
        />
        <KeyValueRow label={t("products.fields.cost")} value={costCents ? formatMoney(costCents) : null} />
        <KeyValueRow
          label={t("products.margin")}
          value={marginPercent === null ? null : formatPercent(marginPercent)}
        />
        <KeyValueRow
          label={t("products.fields.lowStockLevel")}
          value={product.track_stock && lowStockLevel ? formatQuantityWithUnit(lowStockLevel, product) : null}
        />
        <KeyValueRow
          label={t("products.fields.exemptionCode")}
          value={product.exemption_code ? VAT_EXEMPTION_REASONS[product.exemption_code] : null}
        />
        <KeyValueRow label={t("products.fields.incomeCategory")} value={CATEGORY_LABELS[product.income_category]} />
        <KeyValueRow label={t("products.fields.e3Code")} value={E3_LABELS[product.e3_code]} />
      </Card>
    </Section>
  );
}

export function ProductDetailScreen({ productId, onDeleted }: ProductDetailScreenProps) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const productQuery = useProductQuery(productId);

  return (
    <QueryScreen title={t("products.detailTitle")} query={productQuery} hasHero>
      {(product) => (
        <Screen
          title={product.name}
          actions={canWrite && <HeaderActions product={product} onDeleted={onDeleted} />}
          header={<ProductFigure product={product} />}
          onRefresh={productQuery.refetch}
        >
          {product.is_archived && <Notice icon="archive-outline" message={t("records.archivedNotice")} />}
          {product.track_stock && <ProductStockActions product={product} />}
          {product.track_stock && <ProductStockLevels product={product} />}
          <ProductDetails product={product} />
          {product.track_stock && <ProductMovements product={product} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

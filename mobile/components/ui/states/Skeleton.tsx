import { use } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue } from "react-native";

import { spacing, useTheme } from "@/lib/theme";

import { RowBlock, RowGroup } from "../content/Card";
import { OnBrandContext } from "../controls/on-brand";
import { HStack, VStack } from "../layout/Stacks";

export function Skeleton({ width = "100%", height = spacing.md }: { width?: DimensionValue; height?: number }) {
  const { colors } = useTheme();
  const backgroundColor = use(OnBrandContext) ? colors.brandSurface : colors.border;
  return <View style={{ width, height, backgroundColor }} />;
}

const TITLE_WIDTHS = ["60%", "45%", "70%", "52%", "64%", "48%", "58%"] as const;

export function ListSkeleton({ rowCount = TITLE_WIDTHS.length }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t("common.loading")}>
      {TITLE_WIDTHS.slice(0, rowCount).map((titleWidth) => (
        <RowBlock key={titleWidth} style={{ gap: spacing.md, paddingVertical: spacing.lg }}>
          <HStack justify="space-between">
            <Skeleton width={titleWidth} />
            <Skeleton width="18%" />
          </HStack>
          <HStack justify="space-between">
            <Skeleton width="38%" height={spacing.sm} />
            <Skeleton width="26%" height={spacing.sm} />
          </HStack>
        </RowBlock>
      ))}
    </RowGroup>
  );
}

/** Stands in for a `HeroFigure` at the same height. */
export function HeroSkeleton() {
  return (
    <VStack gap="sm" style={{ paddingVertical: spacing.xs }}>
      <Skeleton width="55%" />
      <Skeleton width="42%" height={spacing.xxl} />
      <Skeleton width="35%" />
    </VStack>
  );
}

import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import {
  describeNextAttempt,
  describeProviderStatus,
  describeReason,
  getTransmissionPath,
} from "@/components/transmissions/descriptions";
import { Row, RowGroup, Section, type TileProps } from "@/components/ui";
import type { Dashboard } from "@/lib/api/reports";
import { joinDetails } from "@/lib/format";
import { t as translate } from "@/lib/i18n";

interface AttentionItem {
  name: "failed" | "pending" | "posReview" | "deliveryReview" | "lowStock";
  count: number;
  subtitle: string;
  tile: TileProps;
  path: string;
}

function getFirstSentence(text: string): string {
  return text.replace(/\.\s.*/s, "");
}

function describeLowStock({ product_count, product_names }: Dashboard["low_stock"]): string {
  const names = product_names.join(", ");
  const remainingCount = product_count - product_names.length;
  return remainingCount > 0 ? translate("dashboard.attention.moreProducts", { names, remainingCount }) : names;
}

function getAttentionItems(dashboard: Dashboard): AttentionItem[] {
  const { transmissions, first_failure: failure } = dashboard;
  const items: AttentionItem[] = [
    {
      name: "failed",
      count: transmissions.failed_count,
      subtitle: joinDetails(failure?.document_label, failure && getFirstSentence(describeReason(failure))),
      tile: { icon: "alert-circle-outline", tone: "danger" },
      path: failure && transmissions.failed_count === 1 ? getTransmissionPath(failure) : "/transmissions",
    },
    {
      name: "pending",
      count: transmissions.pending_count,
      subtitle: describeProviderStatus(dashboard.provider_status) ?? describeNextAttempt(transmissions.next_attempt_at),
      tile: { icon: "time-outline", tone: "warning" },
      path: "/transmissions",
    },
    {
      name: "posReview",
      count: dashboard.pos_review_count,
      subtitle: translate("dashboard.attention.posReviewHint"),
      tile: { icon: "storefront-outline", tone: "warning" },
      path: "/pos/review",
    },
    {
      name: "deliveryReview",
      count: dashboard.delivery_review_count,
      subtitle: translate("dashboard.attention.deliveryReviewHint"),
      tile: { icon: "car-outline", tone: "warning" },
      path: "/deliveries",
    },
    {
      name: "lowStock",
      count: dashboard.low_stock.product_count,
      subtitle: describeLowStock(dashboard.low_stock),
      tile: { icon: "cube-outline", tone: "info" },
      path: "/warehouse?filter=low",
    },
  ];
  return items.filter((item) => item.count > 0);
}

export function AttentionSection({ dashboard }: { dashboard: Dashboard }) {
  const { t } = useTranslation();
  const router = useRouter();
  const items = getAttentionItems(dashboard);
  if (items.length === 0 && !dashboard.setup.has_document) return null;

  return (
    <Section title={t("dashboard.attention.title")}>
      <RowGroup>
        {items.map(({ name, count, subtitle, tile, path }) => (
          <Row
            key={name}
            tile={tile}
            title={t(`dashboard.attention.${name}`, { count })}
            subtitle={subtitle}
            onPress={() => router.navigate(path)}
          />
        ))}
        {items.length === 0 && (
          <Row
            tile={{ icon: "checkmark-circle-outline", tone: "success" }}
            title={t("dashboard.attention.allClear")}
            subtitle={t("dashboard.attention.allClearHint")}
          />
        )}
      </RowGroup>
    </Section>
  );
}

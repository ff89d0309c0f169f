import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { Notice, QrCode, Row, RowGroup, Sheet, Text } from "@/components/ui";
import { type NoteSummary, useGroupQrQuery } from "@/lib/api/notes";
import { useIsOnline } from "@/lib/api/online";
import { buildUnofficialQrTexts, describeMark } from "@/lib/delivery/unofficial-qr";
import { formatDateTime } from "@/lib/format";
import { useTheme } from "@/lib/theme";

const MAX_CODE_SIZE = 220;

/** Resolves what to draw: AADE's URL if there is a valid one, nothing while it loads, or else the reason why not. */
function useOfficialQr(notes: readonly NoteSummary[]) {
  const isOnline = useIsOnline();
  const [openedAt] = useState(Date.now);
  const singleNoteUrl = notes.length === 1 ? notes[0]?.qr_url : undefined;
  const { data, isFetching, refetch } = useGroupQrQuery(notes, { enabled: isOnline && !singleNoteUrl });
  const hasExpired = Boolean(data?.expires_at && Date.parse(data.expires_at) <= openedAt);
  return {
    url: singleNoteUrl || (hasExpired ? null : data?.url),
    expiresAt: data?.expires_at,
    isLoading: isOnline && isFetching,
    unavailableReason: isOnline ? (data?.obstacle ?? "provider_unavailable") : "offline",
    refetch,
  } as const;
}

function GroupQr({ notes }: { notes: readonly NoteSummary[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().width * 0.6);
  const { url, expiresAt, isLoading, unavailableReason, refetch } = useOfficialQr(notes);

  if (url) {
    return (
      <View>
        <QrCode value={url} label={t("delivery.groupQr.code")} size={size} />
        {expiresAt ? (
          <Text variant="caption" color="textSecondary" align="center">
            {t("delivery.groupQr.expiry", { expiry: formatDateTime(expiresAt) })}
          </Text>
        ) : null}
      </View>
    );
  }
  if (isLoading) {
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.textSecondary} style={styles.spinner} />;
  }
  return (
    <>
      <Notice
        tone="warning"
        title={t("delivery.groupQr.unofficialTitle")}
        message={`${t(`delivery.groupQr.unavailableReasons.${unavailableReason}`)} ${t("delivery.groupQr.unofficialContent")}`}
        action={
          unavailableReason === "provider_unavailable"
            ? { label: t("common.retry"), onPress: () => refetch() }
            : undefined
        }
      />
      {buildUnofficialQrTexts(notes).map((text) => (
        <QrCode key={text} value={text} label={t("delivery.groupQr.code")} size={size} />
      ))}
    </>
  );
}

interface GroupQrSheetProps {
  isOpen: boolean;
  onClose: () => void;
  notes: readonly NoteSummary[];
}

export function GroupQrSheet({ isOpen, onClose, notes }: GroupQrSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(notes.length === 1 ? "delivery.groupQr.singleTitle" : "delivery.groupQr.title")}
      subtitle={t("delivery.groupQr.instruction")}
    >
      <GroupQr notes={notes} />
      <RowGroup>
        {notes.map((note) => (
          <Row
            key={note.id}
            title={note.label}
            accessory={
              <Text variant="caption" color="textSecondary" isTabular>
                {describeMark(note)}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { height: MAX_CODE_SIZE } });

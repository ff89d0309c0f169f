import { useTranslation } from "react-i18next";

import { Card, HStack, IconButton, QrCode, SectionLabel, showToast, Text, VStack } from "@/components/ui";
import type { Document } from "@/lib/api/documents";
import { useDevices } from "@/lib/devices";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { sizes } from "@/lib/theme";

const QR_SIZE = 80;

/** The identifiers that myDATA returned. It renders nothing before the document has a MARK. */
export function MarkCard({ document }: { document: Pick<Document, "mark" | "uid" | "qr_url"> }) {
  const { t } = useTranslation();
  const { clipboard } = useDevices();
  const isNarrow = useIsNarrow();
  const { mark, uid, qr_url: qrUrl } = document;
  if (!mark) return null;

  const copyMark = async () => {
    await clipboard.copyText(mark);
    showToast(t("common.copied"));
  };

  // On a narrow screen the 15 digits do not fit on one line beside the QR code.
  const Stack = isNarrow ? VStack : HStack;

  return (
    <Card>
      <Stack gap="md">
        {qrUrl && <QrCode value={qrUrl} size={QR_SIZE} label={t("documents.view.qrCode")} />}
        <VStack flex={isNarrow ? undefined : 1} gap="sm">
          <HStack gap="xxs">
            <VStack flex={1} gap="xxs">
              <SectionLabel title={t("documents.view.mark")} />
              <Text variant="bodyStrong" selectable>
                {mark}
              </Text>
            </VStack>
            <IconButton
              icon="copy-outline"
              color="accentText"
              size={sizes.icon}
              label={t("documents.view.copyMark")}
              onPress={copyMark}
            />
          </HStack>
          {uid && (
            <VStack gap="xxs">
              <SectionLabel title={t("documents.view.uid")} />
              <Text variant="caption" color="textSecondary" numberOfLines={1} selectable>
                {uid}
              </Text>
            </VStack>
          )}
        </VStack>
      </Stack>
    </Card>
  );
}

import { useTranslation } from "react-i18next";
import { Image } from "react-native";

import { Button, Card, Columns, confirmAction, HStack, Section, showToast, Text, Tile } from "@/components/ui";
import { useLogoQuery, useRemoveLogo, useUploadLogo } from "@/lib/api/companies";
import { useDevices } from "@/lib/devices";
import { createStyles } from "@/lib/theme";

const LOGO_MIME_TYPES = ["image/png", "image/jpeg", "image/webp"];
const PREVIEW_SIZE = 64;

/** Saves each change at once, apart from the form around it. */
export function LogoField({ logoVersion }: { logoVersion: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filePicker } = useDevices();
  const logoFile = useLogoQuery(logoVersion).data;
  const uploadLogo = useUploadLogo();
  const removeLogo = useRemoveLogo();

  async function pickLogo() {
    const file = await filePicker.pickFile(LOGO_MIME_TYPES);
    if (file === null) return;
    await uploadLogo.mutateAsync(file);
    showToast(t("companies.logo.saved"));
  }

  async function confirmRemoval() {
    const options = { title: t("companies.logo.removeTitle"), confirmLabel: t("common.remove"), isDestructive: true };
    if (await confirmAction(options)) await removeLogo.mutateAsync();
  }

  return (
    <Section title={t("companies.logo.title")}>
      <Card>
        <HStack gap="md">
          {logoFile ? (
            <Image
              source={{ uri: logoFile.uri }}
              alt={t("companies.logo.title")}
              resizeMode="contain"
              style={styles.preview}
            />
          ) : (
            <Tile icon="image-outline" tone="neutral" size={PREVIEW_SIZE} />
          )}
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t("companies.logo.hint")}
          </Text>
        </HStack>
        <Columns>
          <Button
            variant="secondary"
            size="small"
            label={t(logoVersion ? "companies.logo.change" : "companies.logo.add")}
            onPress={pickLogo}
          />
          {logoVersion && (
            <Button variant="dangerOutline" size="small" label={t("common.remove")} onPress={confirmRemoval} />
          )}
        </Columns>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { width: 2 * PREVIEW_SIZE, height: PREVIEW_SIZE, backgroundColor: colors.paper },
  hint: { flex: 1 },
}));

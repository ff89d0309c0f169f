import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo, ScrollBody, Text, VStack } from "@/components/ui";
import { createStyles, sizes, spacing, useIsTablet } from "@/lib/theme";

const LOGO_SIZE = 56;
const PHONE_HERO_HEIGHT_RATIO = 0.38;

/** The brand panel with the form under it on a phone, and beside it on a tablet. */
export function SignInLayout({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTablet = useIsTablet();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {/* The clearance keeps the button under the focused field above the keyboard. */}
      <ScrollBody footerHeight={sizes.button} contentStyle={[styles.content, isTablet && styles.columns]}>
        <View style={[styles.hero, isTablet ? styles.column : { minHeight: height * PHONE_HERO_HEIGHT_RATIO }]}>
          <VStack gap="sm" style={styles.block}>
            <Logo size={LOGO_SIZE} />
            <Text role="heading" variant="figure" color="textOnBrand" style={styles.appName}>
              {t("common.appName")}
            </Text>
            <Text variant="input" color="textOnBrandSecondary">
              {t("auth.tagline")}
            </Text>
          </VStack>
        </View>
        <View style={[styles.form, isTablet && styles.column, { paddingBottom: spacing.xl + insets.bottom }]}>
          <VStack gap="lg" style={styles.block}>
            {children}
          </VStack>
        </View>
      </ScrollBody>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { gap: 0, padding: 0 },
  columns: { flexDirection: "row" },
  column: { flex: 1, justifyContent: "center" },
  hero: { justifyContent: "flex-end", paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  appName: { marginTop: spacing.md },
  form: { flexGrow: 1, padding: spacing.xl, backgroundColor: colors.background },
  block: { width: "100%", maxWidth: sizes.dialogWidth, alignSelf: "center" },
}));

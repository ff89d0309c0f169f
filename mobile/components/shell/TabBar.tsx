import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text, Touchable } from "@/components/ui";
import { DESTINATIONS, getDestinationPath, TABS_BY_ROLE } from "@/lib/navigation/destinations";
import { useRole } from "@/lib/store/session";
import { createStyles, sizes, spacing, useIsTablet } from "@/lib/theme";

import { DestinationIcon } from "./DestinationIcon";

export function TabBar({ activeRouteName }: { activeRouteName: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const role = useRole();
  const isTablet = useIsTablet();
  if (role === null || isTablet) return null;

  const tabs = TABS_BY_ROLE[role];
  // A tab route that is not in this role's bar is opened from the menu.
  const activeTab = tabs.find((name) => DESTINATIONS[name].routeName === activeRouteName) ?? "menu";

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((name) => {
        const isActive = name === activeTab;
        const color = isActive ? "accentText" : "textSecondary";
        const label = t(`navigation.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => router.navigate(getDestinationPath(name))}
            style={styles.tab}
          >
            {isActive && <View style={styles.indicator} />}
            <DestinationIcon name={name} isActive={isActive} color={color} size={sizes.iconLarge} />
            <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  // Tabs share the free space, so the longest label fits on a narrow phone.
  tab: {
    flexGrow: 1,
    minWidth: sizes.header,
    minHeight: sizes.header,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  indicator: {
    position: "absolute",
    top: -sizes.border,
    width: spacing.xxl,
    height: sizes.stripe,
    backgroundColor: colors.accent,
  },
}));

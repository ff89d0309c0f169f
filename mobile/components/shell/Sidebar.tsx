import { usePathname, useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Logo, Text, Touchable } from "@/components/ui";
import {
  findDestination,
  getDestinationPath,
  getSidebarDestinations,
  type DestinationName,
} from "@/lib/navigation/destinations";
import type { SessionCompany } from "@/lib/store/session";
import { createStyles, sizes, spacing, useAppearanceStore } from "@/lib/theme";

import { DestinationIcon } from "./DestinationIcon";

interface SidebarItemProps {
  icon: ReactNode;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

function SidebarItem({ icon, label, accessibilityLabel = label, isActive, onPress }: SidebarItemProps) {
  const styles = useStyles();
  const isCollapsed = useAppearanceStore((state) => state.isSidebarCollapsed);
  const color = isActive ? "accentText" : "text";
  return (
    <Touchable
      role={isActive === undefined ? "button" : "tab"}
      aria-label={accessibilityLabel}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem]}
    >
      {icon}
      {!isCollapsed && (
        <Text variant={isActive ? "bodyStrong" : "body"} color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function Sidebar({ company }: { company: SessionCompany }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const activeName = findDestination(usePathname());
  const isCollapsed = useAppearanceStore((state) => state.isSidebarCollapsed);
  const toggleSidebar = useAppearanceStore((state) => state.toggleSidebar);

  // It replaces the top screen when the destination is not in the stack, so sidebar taps do not grow the history.
  const openDestination = (name: DestinationName) =>
    router.canDismiss() ? router.dismissTo(getDestinationPath(name)) : router.navigate(getDestinationPath(name));

  return (
    <View role="navigation" style={{ width: isCollapsed ? sizes.collapsedSidebarWidth : sizes.sidebarWidth }}>
      <View style={[styles.brand, { paddingTop: insets.top, height: insets.top + sizes.header }]}>
        <Logo />
        {!isCollapsed && (
          <Text variant="title" color="textOnBrand">
            {t("common.appName")}
          </Text>
        )}
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>
        <ScrollView role="tablist" contentContainerStyle={styles.items}>
          {getSidebarDestinations(company.role).map((name) => (
            <SidebarItem
              key={name}
              icon={
                <DestinationIcon
                  name={name}
                  isActive={name === activeName}
                  color={name === activeName ? "accentText" : "text"}
                />
              }
              label={t(`navigation.${name}`)}
              isActive={name === activeName}
              onPress={() => openDestination(name)}
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <SidebarItem
            icon={<Icon name="swap-horizontal-outline" />}
            label={company.name}
            accessibilityLabel={t("navigation.switchCompany")}
            onPress={() => router.navigate("/companies")}
          />
          <SidebarItem
            icon={<Icon name={isCollapsed ? "chevron-forward" : "chevron-back"} />}
            label={t(isCollapsed ? "navigation.expandSidebar" : "navigation.collapseSidebar")}
            onPress={toggleSidebar}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.brand,
  },
  body: { flex: 1, backgroundColor: colors.surface, borderRightWidth: sizes.border, borderColor: colors.border },
  items: { paddingVertical: spacing.sm },
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: sizes.stripe,
    borderColor: colors.surface,
  },
  activeItem: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  label: { flex: 1 },
  footer: { borderTopWidth: sizes.border, borderColor: colors.border },
}));

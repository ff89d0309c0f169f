import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { DESTINATIONS, type DestinationName } from "@/lib/navigation/destinations";
import { useWaitingSales } from "@/lib/pos/use-waiting-sales";
import { createStyles, sizes, spacing, type ColorName } from "@/lib/theme";

const MAX_DISPLAYED_COUNT = 99;

function WaitingSalesBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useWaitingSales().length;
  if (count === 0) return null;
  return (
    <View role="status" aria-label={t("navigation.waitingSales", { count })} style={styles.badge}>
      <Text variant="tab" color="surface" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

interface DestinationIconProps {
  name: DestinationName;
  isActive: boolean;
  color: ColorName;
  size?: number;
}

/** The icon of a tab or a sidebar item. That of the POS counts the sales that wait to be sent. */
export function DestinationIcon({ name, isActive, color, size }: DestinationIconProps) {
  return (
    <View>
      <Icon name={DESTINATIONS[name][isActive ? "activeIcon" : "icon"]} color={color} size={size} />
      {name === "pos" && <WaitingSalesBadge />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: "absolute",
    top: -spacing.xs,
    right: -spacing.sm,
    minWidth: sizes.iconSmall,
    alignItems: "center",
    paddingHorizontal: spacing.xxs,
    backgroundColor: colors.warning,
  },
}));

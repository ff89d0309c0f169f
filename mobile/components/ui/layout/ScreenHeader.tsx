import { use, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useGoBack } from "@/lib/hooks/use-go-back";
import { useIsNarrow } from "@/lib/hooks/use-is-narrow";
import { createStyles, sizes, spacing, useIsTablet, type ColorName } from "@/lib/theme";

import { Icon } from "../base/Icon";
import { Logo } from "../base/Logo";
import { Text } from "../base/Text";
import { Touchable } from "../base/Touchable";
import { OnBrandContext } from "../controls/on-brand";
import { IconButton } from "../controls/IconButton";
import { IsPushedTabContext, ScreenPlacementContext } from "./placement";

export interface ScreenHeaderProps {
  title: string;
  /** A short status under the title. */
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The control before the title. The default is the logo in a tab and "back" on the stack. */
  leading?: "back" | "close" | "logo" | "none";
  /** Replaces the navigation of the "back" or "close" control. */
  onBack?: () => void;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** `IconButton`s or a small `Button`, after the title. */
  actions?: ReactNode;
  /** Content on the navy area under the title, such as a `SearchField` or a `HeroFigure`. */
  header?: ReactNode;
}

function useDefaultLeading(): ScreenHeaderProps["leading"] {
  const placement = use(ScreenPlacementContext);
  const isTablet = useIsTablet();
  const isPushedTab = use(IsPushedTabContext);
  if (placement === "stack" || (placement === "tab" && isPushedTab)) return "back";
  return placement === "tab" && !isTablet ? "logo" : "none";
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleColor = "textOnBrandSecondary",
  leading,
  onBack,
  onTitlePress,
  actions,
  header,
  contentStyle,
}: ScreenHeaderProps & { contentStyle?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const goBack = useGoBack();
  const defaultLeading = useDefaultLeading();
  const leadingKind = leading ?? defaultLeading;

  const titleText = (
    <View style={styles.titles}>
      <Text role="heading" variant={isNarrow ? "titleCompact" : "title"} color="textOnBrand" numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color={subtitleColor} numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <OnBrandContext value>
      <View style={[styles.container, { paddingTop: insets.top }]}>
        <View style={[styles.bar, contentStyle]}>
          {leadingKind === "logo" && <Logo />}
          {(leadingKind === "back" || leadingKind === "close") && (
            <View style={styles.backButton}>
              <IconButton
                icon={leadingKind === "back" ? "arrow-back" : "close"}
                label={t(`common.${leadingKind}`)}
                color="accent"
                onPress={onBack ?? goBack}
              />
            </View>
          )}
          {onTitlePress ? (
            <Touchable onPress={onTitlePress} style={styles.titleArea}>
              {titleText}
              <Icon name="chevron-down" color="textOnBrand" size={sizes.iconSmall} />
            </Touchable>
          ) : (
            <View style={styles.titleArea}>{titleText}</View>
          )}
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
        {header ? <View style={[styles.content, contentStyle]}>{header}</View> : null}
      </View>
    </OnBrandContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: { backgroundColor: colors.brand },
  bar: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.md },
  titleArea: { flex: 1, minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  titles: { flexShrink: 1, paddingVertical: spacing.xs },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

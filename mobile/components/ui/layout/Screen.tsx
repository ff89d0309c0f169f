import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "@/lib/api/online";
import { createStyles, sizes, spacing, useIsShortWindow, useIsTablet } from "@/lib/theme";

import { Banner } from "../content/Banner";
import { OnBrandContext } from "../controls/on-brand";
import { useToastClearance } from "../overlays/toast-store";
import { IsListPaneContext, ScreenPlacementContext } from "./placement";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { ScrollBody } from "./ScrollBody";
import { TrialBanner } from "./TrialBanner";

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** True by default: the body scrolls, with a gutter and gaps. Pass false for a `QueryList` or a custom layout. */
  isScrollable?: boolean;
  /** Lets the body exceed the readable width on tablets. */
  isWide?: boolean;
  /** The primary action, pinned above the keyboard and the safe area. */
  footer?: ReactNode;
  /** Pinned between the header and the body, such as a `ChipRow` of filters. */
  toolbar?: ReactNode;
  /** Replaces the offline banner. */
  banner?: ReactNode;
  /** Enables pull to refresh on a scrollable body. */
  onRefresh?: () => Promise<unknown>;
}

function useIsAboveTabBar(): boolean {
  const isTablet = useIsTablet();
  return use(ScreenPlacementContext) === "tab" && !isTablet;
}

function OfflineBanner() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" message={t("ui.offline")} />;
}

/** In a short window the header's content scrolls with the body, which would otherwise have no room. */
function ScrollingHeader({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <OnBrandContext value>
      <View style={styles.scrollingHeader}>{children}</View>
    </OnBrandContext>
  );
}

export function Screen(props: ScreenProps) {
  const { children, isScrollable = true, isWide, footer, toolbar, banner, onRefresh, header, ...headerProps } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useIsAboveTabBar();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const widthStyle = isWide ? undefined : styles.readableWidth;
  useToastClearance(footerHeight + (isAboveTabBar ? sizes.header : 0));
  // Beside a detail pane the search field moves under the navy bar, so that all bars have one height.
  const isListPane = use(IsListPaneContext);
  const toolbarHeader = isListPane ? header : null;
  const isHeaderScrolling = useIsShortWindow() && isScrollable && !isListPane && !toolbar;

  const footerView = footer ? (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View
        style={[styles.footerContent, widthStyle]}
        onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} header={!isListPane && !isHeaderScrolling && header} contentStyle={widthStyle} />
      <TrialBanner />
      {banner ?? <OfflineBanner />}
      {toolbarHeader || toolbar ? (
        <View style={[styles.toolbar, widthStyle]}>
          {toolbarHeader}
          {toolbar}
        </View>
      ) : null}
      {isScrollable ? (
        <>
          <ScrollBody
            onRefresh={onRefresh}
            footerHeight={footerHeight}
            contentStyle={[widthStyle, !footer && { paddingBottom: spacing.lg + bottomInset }]}
          >
            {isHeaderScrolling && header ? <ScrollingHeader>{header}</ScrollingHeader> : null}
            {children}
          </ScrollBody>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={-bottomInset}
          style={styles.body}
        >
          <View style={[styles.body, widthStyle, !footer && { paddingBottom: bottomInset }]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  readableWidth: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
  scrollingHeader: {
    gap: spacing.md,
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
    paddingTop: spacing.xs,
    backgroundColor: colors.brand,
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { backgroundColor: colors.surface, borderTopWidth: sizes.border, borderColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));

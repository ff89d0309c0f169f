import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { createStyles, sizes, useAppearanceStore, useIsTablet } from "@/lib/theme";

import { EmptyState, type EmptyStateProps } from "../states/EmptyState";
import { IsListPaneContext, ScreenPlacementContext } from "./placement";
import { Screen } from "./Screen";

/** True when the area beside the sidebar is wide enough for two panes. */
export function useHasTwoPanes(): boolean {
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const isSidebarCollapsed = useAppearanceStore((state) => state.isSidebarCollapsed);
  const sidebarWidth = isSidebarCollapsed ? sizes.collapsedSidebarWidth : sizes.sidebarWidth;
  return isTablet && width - sidebarWidth >= 2 * sizes.sidePaneWidth;
}

interface SplitViewProps {
  /** The list's `Screen`. */
  children: ReactNode;
  /** The selected record's `Screen`, or null when nothing is selected. */
  detail: ReactNode;
  /** Shown in the detail pane while nothing is selected. */
  placeholder: EmptyStateProps;
  /** Gives the whole width to the list's empty state. */
  isListEmpty?: boolean;
}

/** List beside detail. Without room for two panes it renders only the list, whose rows should then navigate. */
export function SplitView({ children, detail, placeholder, isListEmpty }: SplitViewProps) {
  const styles = useStyles();
  const hasTwoPanes = useHasTwoPanes() && !isListEmpty;
  return (
    <View style={styles.container}>
      <View style={hasTwoPanes ? styles.listPane : styles.fill}>
        <IsListPaneContext value={hasTwoPanes}>{children}</IsListPaneContext>
      </View>
      {hasTwoPanes && (
        <View style={styles.fill}>
          <ScreenPlacementContext value="pane">
            {detail ?? (
              <Screen title="">
                <EmptyState {...placeholder} />
              </Screen>
            )}
          </ScreenPlacementContext>
          <View style={styles.divider} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, flexDirection: "row" },
  fill: { flex: 1 },
  listPane: { width: "45%", minWidth: sizes.sidePaneWidth },
  // Translucent, because it crosses both the navy header and the light body.
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: sizes.border,
    backgroundColor: colors.inputBorder,
    opacity: 0.3,
  },
}));

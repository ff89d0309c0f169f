import { createContext } from "react";

/** Where a `Screen` is rendered: pushed on the stack, as a tab, or as the detail pane of a `SplitView`. */
export type ScreenPlacement = "stack" | "tab" | "pane";

export const ScreenPlacementContext = createContext<ScreenPlacement>("stack");

/** True in the list pane of a `SplitView` that shows both panes. */
export const IsListPaneContext = createContext(false);

/** True in tabs that were pushed over another screen, as when a report links to the documents list. */
export const IsPushedTabContext = createContext(false);

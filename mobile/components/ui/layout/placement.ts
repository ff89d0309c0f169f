import { createContext } from "react";

/** Where a `Screen` is rendered: pushed on the stack, as a tab, or as the detail pane of a `SplitView`. */
export type ScreenPlacement = "stack" | "tab" | "pane";

export const ScreenPlacementContext = createContext<ScreenPlacement>("stack");

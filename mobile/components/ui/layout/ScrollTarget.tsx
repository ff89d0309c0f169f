import { use, useEffect, useRef, type ReactNode } from "react";
import { View, type ViewInstance } from "react-native";

import { ScrollToViewContext } from "./ScrollBody";

/** Scrolls its children into view each time `trigger` changes to a truthy value. */
export function ScrollTarget({ trigger, children }: { trigger: unknown; children: ReactNode }) {
  const viewRef = useRef<ViewInstance>(null);
  const scrollToView = use(ScrollToViewContext);
  useEffect(() => {
    if (trigger) scrollToView(viewRef.current);
  }, [trigger, scrollToView]);
  return <View ref={viewRef}>{children}</View>;
}

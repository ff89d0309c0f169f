import { useRef, useState } from "react";

import { showErrorToast } from "../overlays/toast-store";

export type PressHandler = () => unknown;

/** While a promise returned by `onPress` is pending, further presses are ignored. A rejection becomes an error toast. */
export function useAsyncPress(onPress: PressHandler, isLoading = false) {
  const [isPending, setIsPending] = useState(false);
  // State updates are asynchronous, so two presses within one frame need a ref.
  const isPendingRef = useRef(false);

  function handlePress() {
    if (isPendingRef.current || isLoading) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.catch(showErrorToast).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { handlePress, isBusy: isPending || isLoading };
}

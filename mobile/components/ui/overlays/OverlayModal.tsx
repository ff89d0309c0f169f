import { useLayoutEffect, useRef, useState } from "react";
import { Modal, type ModalProps } from "react-native";

import { runWhenPresentable, trackPresentedModal } from "./modal-dismissal";

type OverlayModalProps = Pick<ModalProps, "aria-label" | "onRequestClose" | "children">;

/** A transparent full-screen modal. Mount it to open it: it waits for a modal that is being dismissed. */
export function OverlayModal(props: OverlayModalProps) {
  const [isPresentable, setIsPresentable] = useState(false);
  const stopTracking = useRef<() => void>(null);

  // The cleanup of a modal that closes in the same render runs before this effect.
  useLayoutEffect(() => {
    runWhenPresentable(() => setIsPresentable(true));
    return () => {
      stopTracking.current?.();
      stopTracking.current = null;
    };
  }, []);

  function handleShow() {
    stopTracking.current ??= trackPresentedModal();
  }

  if (!isPresentable) return null;
  return (
    <Modal
      {...props}
      supportedOrientations={["portrait", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={handleShow}
    />
  );
}

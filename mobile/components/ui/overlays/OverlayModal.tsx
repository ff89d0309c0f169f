import { useId, useLayoutEffect, useState } from "react";
import { Modal, type ModalProps } from "react-native";

import {
  finishDismissal,
  recordPresentation,
  runWhenPresentable,
  scheduleDismissalEnd,
  startDismissal,
} from "./modal-dismissal";

interface OverlayModalProps extends Pick<ModalProps, "aria-label" | "onRequestClose" | "children"> {
  isOpen: boolean;
}

/**
 * A transparent full-screen modal that waits for one that is being dismissed. Its children mount only while it is open.
 * Prefer `isOpen={false}` to unmounting it, because iOS reports the end of a dismissal only to a mounted modal.
 */
export function OverlayModal({ isOpen, children, ...props }: OverlayModalProps) {
  const modalId = useId();
  const [state, setState] = useState<"initial" | "presented" | "dismissed">("initial");

  // The cleanup of a modal that closes in the same render runs before this effect.
  useLayoutEffect(() => {
    if (!isOpen) return;
    let isCancelled = false;
    runWhenPresentable(() => {
      if (!isCancelled) setState("presented");
    });
    return () => {
      isCancelled = true;
      startDismissal(modalId);
      setState("dismissed");
    };
  }, [isOpen, modalId]);

  useLayoutEffect(() => () => scheduleDismissalEnd(modalId), [modalId]);

  if (state === "initial") return null;
  const isVisible = isOpen && state === "presented";
  return (
    <Modal
      {...props}
      visible={isVisible}
      supportedOrientations={["portrait", "landscape"]}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => {
        if (isVisible) recordPresentation(modalId);
      }}
      onDismiss={() => finishDismissal(modalId)}
    >
      {isVisible && children}
    </Modal>
  );
}

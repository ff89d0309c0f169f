import { useEffect, useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";
import { usePanGesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const OPEN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
export const CLOSE_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };
const CENTERED_SLIDE_DISTANCE = 48;
const MIN_DRAG_DISTANCE = 8;
/** A drag closes the sheet when it passes this distance, in points, or this velocity, in points per second. */
const CLOSING_DRAG_DISTANCE = 96;
const CLOSING_DRAG_VELOCITY = 800;

/** Slides the sheet out, then calls `onClosed`, which is expected to unmount it. */
export type CloseSheet = (onClosed: () => unknown) => Promise<void>;

interface SheetTransitionOptions {
  /** A centred panel fades and cannot be dragged. */
  isCentered: boolean;
  onSwipeDown: () => void;
}

/** Animates a sheet in at mount, under the finger during a drag, and out before it unmounts. */
export function useSheetTransition({ isCentered, onSwipeDown }: SheetTransitionOptions) {
  const isMotionReduced = useReducedMotion();
  const [isClosing, setIsClosing] = useState(false);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  /** From 0, open, to 1, out of sight. */
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(isClosing ? withTiming(1, CLOSE_TIMING) : withTiming(0, OPEN_TIMING));
  }, [isClosing, hiddenFraction]);

  const closeSheet: CloseSheet = async (onClosed) => {
    if (isClosing) return;
    setIsClosing(true);
    if (!isMotionReduced) await new Promise<void>((resolve) => setTimeout(resolve, CLOSE_TIMING.duration));
    await onClosed();
    // A sheet that its owner kept open slides back in.
    setIsClosing(false);
  };

  const dragGesture = usePanGesture({
    testID: "sheet-drag",
    enabled: !isCentered && !isClosing,
    activeOffsetY: MIN_DRAG_DISTANCE,
    onUpdate: ({ translationY }) => {
      "worklet";
      hiddenFraction.set(Math.max(translationY, 0) / panelHeight.get());
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      "worklet";
      const shouldClose = !canceled && (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY);
      if (shouldClose) scheduleOnRN(onSwipeDown);
      else hiddenFraction.set(withTiming(0, OPEN_TIMING));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: isCentered ? 1 - hiddenFraction.get() : 1,
    transform: [{ translateY: hiddenFraction.get() * (isCentered ? CENTERED_SLIDE_DISTANCE : panelHeight.get()) }],
  }));

  return {
    isClosing,
    closeSheet,
    cancelDrag: () => hiddenFraction.set(withTiming(0, OPEN_TIMING)),
    dragGesture,
    backdropStyle,
    panelStyle,
    measurePanel: (event: LayoutChangeEvent) => panelHeight.set(event.nativeEvent.layout.height),
  };
}

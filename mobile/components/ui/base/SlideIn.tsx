import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 180;

interface SlideInProps extends ViewProps {
  /** The vertical offset at mount. Zero gives a plain fade. */
  distance: number;
}

export function SlideIn({ distance, style, ...props }: SlideInProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}

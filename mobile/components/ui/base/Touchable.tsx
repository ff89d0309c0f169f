import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { opacity } from "@/lib/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, which lowers the opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every pressable part: it has the button role by default and shows pressed and disabled states. */
export function Touchable({ style, pressedStyle = styles.pressed, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});

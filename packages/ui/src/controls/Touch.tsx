import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useCovers } from "../overlays/useCovers";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  /** Is meant to be tapped again and again, and stays in its place for that. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touch({ style, role = "button", onPress, repeats, ...rest }: Props) {
  const covers = useCovers();

  function press(event?: GestureResponderEvent) {
    if (repeats || covers.claim(event?.nativeEvent)) onPress();
  }

  return (
    <Pressable
      role={role}
      {...rest}
      onPress={press}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}

export const { pressedLook } = StyleSheet.create({ pressedLook: { opacity: 0.65 } });

import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useCovers } from "../overlays/useCovers";
import type { Spot } from "../touch/fingers";
import { useFingerTarget } from "../touch/ThumbArea";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  /** Is meant to be tapped again and again, and stays in its place for that. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touch({ style, role = "button", onPress, repeats, ...rest }: Props) {
  const covers = useCovers();

  function press(spot: Partial<Spot> | undefined) {
    if (repeats || covers.claim(spot)) onPress();
  }

  // A finger that rests here while another works presses nothing.
  const view = useFingerTarget((_, spot) =>
    rest.disabled ? null : { press: () => press(spot), hold() {} },
  );

  return (
    <Pressable
      role={role}
      {...rest}
      ref={view}
      onPress={(event?: GestureResponderEvent) => press(event?.nativeEvent)}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}

export const { pressedLook } = StyleSheet.create({ pressedLook: { opacity: 0.65 } });

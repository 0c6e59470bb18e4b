import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

interface Props extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touch({ style, role = "button", ...rest }: Props) {
  return (
    <Pressable role={role} {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });

import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

export const button = (name) => screen.findByRole("button", { name });

/** Presses a control as the platform's screen reader does. */
export async function tap(name) {
  const control = await button(name);
  if (!control.props.onAccessibilityTap) await fireEventAsync.press(control);
  else if (Platform.OS === "ios") await fireEventAsync(control, "accessibilityTap");
  else await fireEventAsync(control, "click", { nativeEvent: {} });
}

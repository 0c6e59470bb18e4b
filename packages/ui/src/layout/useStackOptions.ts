import { useReducedMotion } from "react-native-reanimated";
import { usePalette } from "../theme";

/** How both apps' native stacks look and move. */
export function useStackOptions() {
  return {
    headerShown: false,
    // Back starts at the edge only, not from a thumb that slips on the grid.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? "none" : "slide_from_right",
    contentStyle: { backgroundColor: usePalette().background },
  } as const;
}

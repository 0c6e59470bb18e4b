import { useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION_MS } from "../tokens";

/** Fades in while rising `rise` points. Reanimated skips the motion when the system asks for less. */
export function Entrance({ rise = 0, style, ...rest }: ViewProps & { rise?: number }) {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: MOTION_MS })), [shown]);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * rise }],
  }));
  return <Animated.View {...rest} style={[style, motion]} />;
}

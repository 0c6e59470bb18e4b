import { useEffect, useState } from "react";
import { Animated, Platform, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION_MS } from "../tokens";

const useNativeDriver = Platform.select({ native: true, default: false });

/** Fades in while rising `rise` points. With Reanimated, it could stay invisible if the app paused meanwhile. */
export function Entrance({ rise = 0, style, ...rest }: ViewProps & { rise?: number }) {
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (still) return;
    const entrance = Animated.timing(shown, { toValue: 1, duration: MOTION_MS, useNativeDriver });
    entrance.start();
    return entrance.stop;
  }, [shown, still]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View
      {...rest}
      style={[style, !still && { opacity: shown, transform: [{ translateY }] }]}
    />
  );
}

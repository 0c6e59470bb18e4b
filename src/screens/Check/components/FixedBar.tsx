import { Card } from "@desktally/ui/display/Card";
import { Text } from "@desktally/ui/display/Text";
import { size, space } from "@desktally/ui/tokens";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

const MAX_SCALE = 1.5;

/** A card of one height whatever it says, so that no change in it moves the seats. */
export function FixedBar({ children }: { children: ReactNode }) {
  const height = size.control * Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_SCALE));
  return <Card style={[styles.bar, { height }]}>{children}</Card>;
}

export function BarText(props: ComponentProps<typeof Text>) {
  return <Text tone="muted" numberOfLines={2} maxFontSizeMultiplier={MAX_SCALE} {...props} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingLeft: space.md },
});

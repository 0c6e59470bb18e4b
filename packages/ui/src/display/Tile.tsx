import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme";
import { radius, size, space, wash, type Tone } from "../tokens";

/** The tinted square at the start of a row. */
export function Tile({ tone = "primary", children }: { tone?: Tone; children: ReactNode }) {
  return (
    <View style={[styles.tile, { backgroundColor: wash(usePalette()[tone]) }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.target,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.card,
    alignItems: "center",
    justifyContent: "center",
  },
});

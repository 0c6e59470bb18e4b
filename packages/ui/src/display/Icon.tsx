import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet, Text, type TextStyle } from "react-native";
import { useInks } from "../theme";
import type { Tone } from "../tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

const SIZES = [12, 14, 16, 18, 20, 22, 64] as const;

interface Props {
  name: IconName;
  style?: TextStyle;
  size?: (typeof SIZES)[number];
  tone?: Tone;
}

/** A character of the icon font, which Shell has loaded. The control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, tone = "muted", style }: Props) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, useInks()[tone], sizes[size], style]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const sizes = StyleSheet.create(
  Object.fromEntries(SIZES.map((fontSize) => [fontSize, { fontSize }])),
);

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});

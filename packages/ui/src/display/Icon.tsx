import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { usePalette } from "../theme";
import type { Tone } from "../tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = "muted" }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});

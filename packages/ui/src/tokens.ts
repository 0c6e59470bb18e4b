import type { ClassColour } from "@desktally/core/entities";
import type { TextStyle } from "react-native";

const light = {
  background: "#f8f5f2",
  surface: "#ffffff",
  text: "#3d405b",
  muted: "#5d677d",
  primary: "#2f5fd0",
  onPrimary: "#ffffff",
  success: "#0b7350",
  warning: "#8a5a00",
  violet: "#6a4fc0",
  danger: "#b93535",
  divider: "#e2e2e2",
  onDivider: "#566076",
  outline: "#7d8699",
  submittedSeat: "#0b7350",
  onSubmittedSeat: "#ffffff",
  vacantSeat: "#e2e2e2",
  onVacantSeat: "#566076",
  scrim: "#0f111780",
  shadow: "#3d405b14",
  // A QR code scans best dark on light, in either theme.
  paper: "#ffffff",
  ink: "#0f1117",
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  background: "#0f1117",
  surface: "#181b24",
  text: "#f8f9fa",
  muted: "#b0b7c3",
  primary: "#6ea8fe",
  onPrimary: "#0f1117",
  success: "#3ddc97",
  warning: "#f4c04e",
  violet: "#a58cff",
  danger: "#f47c79",
  divider: "#2a2d36",
  onDivider: "#b0b7c3",
  vacantSeat: "#181b24",
  onVacantSeat: "#8b93a3",
  scrim: "#000000b3",
  shadow: "#00000000",
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A colour as a faint ground for its own text. */
export const wash = (colour: string) => `${colour}1c`;

export const CLASS_TONES: Record<ClassColour, Tone> = {
  blue: "primary",
  violet: "violet",
  green: "success",
  amber: "warning",
  red: "danger",
  slate: "muted",
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { strip: 6, card: 12, button: 14, group: 16, sheet: 24, pill: 22 };
export const size = {
  target: 44,
  control: 50,
  column: 600,
  stroke: 1.5,
  seatStroke: 2,
  thinRow: 20,
};
export const MOTION_MS = 200;

export const typeScale = {
  brand: { fontSize: 28, fontFamily: "Fredoka_500Medium" },
  code: { fontSize: 36, fontWeight: "700", fontVariant: ["tabular-nums"], letterSpacing: 3 },
  counter: { fontSize: 28, fontWeight: "700", fontVariant: ["tabular-nums"] },
  title: { fontSize: 20, fontWeight: "700" },
  section: { fontSize: 18, fontWeight: "600" },
  card: { fontSize: 16, fontWeight: "600" },
  input: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: "600" },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13 },
  small: { fontSize: 12 },
} satisfies Record<string, TextStyle>;

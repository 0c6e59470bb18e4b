import type { SeatState } from "@desktally/core/seats";
import type { IconName } from "../display/Icon";
import type { Tone } from "../tokens";

/** `active` is a seat in the class editor, where there are no marks. */
export type SeatLook = SeatState | "active";

/** The statuses that are marks, each with its own glyph as well as a colour. */
export const MARKS = [
  { status: "submitted", glyph: "checkmark", tone: "success" },
  { status: "late", glyph: "time-outline", tone: "warning" },
  { status: "excused", glyph: "remove-circle-outline", tone: "violet" },
] as const satisfies { status: SeatState; glyph: IconName; tone: Tone }[];

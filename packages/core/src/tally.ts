import { seatStates, type Seats, type SeatState } from "./seats";

export interface Tally extends Record<SeatState, number> {
  active: number;
  /** Submitted ÷ active seats as a whole percentage, halves rounded up. */
  rate: number;
}

/** A whole percentage, halves rounded up. Multiplying first keeps them exact: 23 / 40 * 100 is 57.4999…. */
export const percent = (part: number, whole: number) => Math.round((part * 100) / whole);

/** The counts behind every screen and the export. */
export function tally(seats: Seats): Tally {
  const counts = { notSubmitted: 0, submitted: 0, late: 0, excused: 0, vacant: 0 };
  for (const state of seatStates(seats)) counts[state]++;
  const active = seats.length - counts.vacant;
  return { ...counts, active, rate: percent(counts.submitted, active) };
}

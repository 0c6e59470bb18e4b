import type { Roster } from "./roster";
import type { Seats, SeatState } from "./seats";
import { tally } from "./tally";

export const STATE_WORDS: Record<SeatState, string> = {
  notSubmitted: "not submitted",
  submitted: "submitted",
  late: "late",
  excused: "excused",
  vacant: "vacant",
};

export const counted = (count: number, noun: string, plural = `${noun}s`) =>
  `${count} ${count === 1 ? noun : plural}`;

/** Joins the parts that are present with middle dots. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

/** "seat 4", or "seats 4, 7, 26–30" from ascending numbers. */
export function nameSeats(numbers: readonly number[]): string {
  const runs: number[][] = [];
  for (const seat of numbers) {
    if (runs.at(-1)?.at(-1) === seat - 1) runs.at(-1)!.push(seat);
    else runs.push([seat]);
  }
  const list = runs.flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String),
  );
  return `${numbers.length === 1 ? "seat" : "seats"} ${list.join(", ")}`;
}

/** "30 students · 2 vacant" */
export const describeRoster = ({ studentCount, vacantSeats }: Roster) =>
  dotted(
    counted(studentCount, "student"),
    vacantSeats.length > 0 && `${vacantSeats.length} vacant`,
  );

/** "20/28 (71%)" */
export function describeScore(seats: Seats): string {
  const { submitted, active, rate } = tally(seats);
  return `${submitted}/${active} (${rate}%)`;
}

/** "2 late · 6 not submitted" */
export function describeRest(seats: Seats): string {
  const counts = tally(seats);
  const parts = (["late", "excused", "notSubmitted"] as const).map(
    (status) => counts[status] > 0 && `${counts[status]} ${STATE_WORDS[status]}`,
  );
  return dotted(...parts) || "Everyone submitted";
}

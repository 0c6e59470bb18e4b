import { groupBy } from "./group-by";
import { countActive, type Roster } from "./roster";
import { differingSeats, seatsIn, stateAt, type Seats, type SeatState, type Status } from "./seats";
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

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** Joins the parts that are present with middle dots. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");

/** The scripts that run right to left, with their digits, and the mark that does. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

/**
 * A name as part of shown text, where it must not turn the words and numbers around it. The leading
 * mark keeps a sentence that starts with the name running left to right.
 */
export const isolate = (name: string) =>
  RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name;

export const withoutIsolates = (text: string) => text.replace(/\u200e\u2068|\u2069/g, "");

/** "7B · Math" */
export const titleOf = (...names: string[]) => dotted(...names.map(isolate));

/** "7B, 8A" */
export const listNames = (names: readonly string[]) => names.map(isolate).join(", ");

/** Ascending numbers in groups of consecutive ones. */
export function runsOf(numbers: readonly number[]): number[][] {
  const runs: number[][] = [];
  for (const seat of numbers) {
    if (runs.at(-1)?.at(-1) === seat - 1) runs.at(-1)!.push(seat);
    else runs.push([seat]);
  }
  return runs;
}

/** "4, 7, 26–30" from ascending numbers. */
export const listSeats = (numbers: readonly number[]) =>
  runsOf(numbers)
    .flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String)))
    .join(", ");

/** "seat 4", or "seats 4, 7, 26–30". */
export const nameSeats = (numbers: readonly number[]) =>
  `${numbers.length === 1 ? "seat" : "seats"} ${listSeats(numbers)}`;

/** "24 students · 52 seats", or "30 students" when no seat is vacant. */
export function describeRoster(roster: Roster): string {
  const students = countActive(roster);
  return dotted(
    counted(students, "student"),
    students < roster.studentCount && counted(roster.studentCount, "seat"),
  );
}

/** "20/28 (71%)" */
export function describeScore(seats: Seats): string {
  const { submitted, active, rate } = tally(seats);
  return `${submitted}/${active} (${rate}%)`;
}

const EXCEPTIONS = ["notSubmitted", "late", "excused"] as const;

/** "6 not submitted · 2 late", or nothing. */
export const countExceptions = (counts: Record<Status, number>) =>
  dotted(
    ...EXCEPTIONS.map((status) => counts[status] > 0 && `${counts[status]} ${STATE_WORDS[status]}`),
  );

/** "Not submitted 3, 9, 24 · late 15" */
export function nameExceptions(seats: Seats): string {
  const parts = EXCEPTIONS.map((status) => {
    const numbers = seatsIn(seats, status);
    return numbers.length > 0 && `${STATE_WORDS[status]} ${listSeats(numbers)}`;
  });
  return capitalise(dotted(...parts)) || "Everyone submitted";
}

export const describeRate = (rate: number | null) => (rate === null ? "–" : `${rate}%`);

/** A phrase for each way in which seats differ, such as from "seats 4, 7", "late" and "submitted". */
export function listChanges(
  before: Seats,
  after: Seats,
  phrase: (seats: string, from: string, to: string) => string,
): string[] {
  const wordsAt = (seats: Seats, seat: number) =>
    seat > seats.length ? "no seat" : STATE_WORDS[stateAt(seats, seat)];
  const groups = groupBy(
    differingSeats(before, after),
    (seat) => `${before[seat - 1]} ${after[seat - 1]}`,
  );
  return [...groups.values()].map((seats) =>
    phrase(nameSeats(seats), wordsAt(before, seats[0]!), wordsAt(after, seats[0]!)),
  );
}

import { seatNumbers, type Roster } from "./roster";

/** In the order that a tap steps through them. */
export const STATUSES = ["notSubmitted", "submitted", "late", "excused"] as const;
export type Status = (typeof STATUSES)[number];
export type SeatState = Status | "vacant";

/**
 * A roster and its marks in one value: the first letter of each seat's state, from seat 1 up.
 * "svl" is three seats: submitted, vacant, late. No mark can sit on a vacant or unknown seat,
 * and two values are equal exactly when `===` says so. The databases store this form.
 */
export type Seats = string;

const STATE_BY_LETTER: Record<string, SeatState> = {
  n: "notSubmitted",
  s: "submitted",
  l: "late",
  e: "excused",
  v: "vacant",
};

export const packSeats = (states: readonly SeatState[]): Seats =>
  states.map((state) => state[0]).join("");

export const seatStates = (seats: Seats): SeatState[] =>
  seats.split("").map((letter) => STATE_BY_LETTER[letter]!);

export const blankSeats = ({ studentCount, vacantSeats }: Roster): Seats =>
  packSeats(
    seatNumbers(studentCount).map((seat) =>
      vacantSeats.includes(seat) ? "vacant" : "notSubmitted",
    ),
  );

export function seatsIn(seats: Seats, state: SeatState): number[] {
  const found = [];
  const letter = state[0]!;
  for (let at = seats.indexOf(letter); at >= 0; at = seats.indexOf(letter, at + 1))
    found.push(at + 1);
  return found;
}

export const rosterOf = (seats: Seats): Roster => ({
  studentCount: seats.length,
  vacantSeats: seatsIn(seats, "vacant"),
});

/** The same roster, with every mark taken off. */
export const unmarked = (seats: Seats): Seats => seats.replace(/[^v]/g, "n");

export const hasMarks = (seats: Seats) => seats !== unmarked(seats);

/** A seat past the end counts as vacant. */
export const stateAt = (seats: Seats, seat: number) => STATE_BY_LETTER[seats[seat - 1] ?? "v"]!;

/** Whether a student sat there: the seat exists and is not vacant. */
export const isOccupied = (seats: Seats, seat: number) => stateAt(seats, seat) !== "vacant";

/** A seat where no student sat stays as it is. */
export const withStatus = (seats: Seats, seat: number, status: Status): Seats =>
  isOccupied(seats, seat) ? seats.slice(0, seat - 1) + status[0] + seats.slice(seat) : seats;

export function stepSeat(seats: Seats, seat: number, direction: 1 | -1): Seats {
  const position = STATUSES.findIndex((status) => status === stateAt(seats, seat));
  return withStatus(seats, seat, STATUSES.at((position + direction) % STATUSES.length)!);
}

/** Late and excused seats keep their marks. */
export const submitRemaining = (seats: Seats): Seats => seats.replaceAll("n", "s");

/** Carries marks over to another roster, and lists those that have no seat there. */
export function reseat(seats: Seats, roster: Roster) {
  const before = seatStates(seats);
  const after = packSeats(
    seatStates(blankSeats(roster)).map((state, index) =>
      state !== "vacant" && isOccupied(seats, index + 1) ? before[index]! : state,
    ),
  );
  const dropped = before
    .map((state, index) => ({ seat: index + 1, state }))
    .filter(({ state }) => isMark(state))
    .filter(({ seat }) => !isOccupied(after, seat));
  return { seats: after, dropped };
}

export const differingSeats = (a: Seats, b: Seats) =>
  seatNumbers(Math.max(a.length, b.length)).filter((seat) => a[seat - 1] !== b[seat - 1]);

export const mostSeats = (records: readonly { seats: Seats }[]) =>
  records.reduce((most, { seats }) => Math.max(most, seats.length), 0);

const isMark = (state: SeatState) => state !== "vacant" && state !== "notSubmitted";

/** Each seat from `count` where `takesCount` says so, and otherwise from `saved`. */
function mixSeats(count: Seats, saved: Seats, takesCount: (seat: number) => boolean): Seats {
  const taken = seatNumbers(count.length).filter(takesCount);
  const seats = seatNumbers(Math.max(saved.length, ...taken));
  return packSeats(seats.map((seat) => stateAt(taken.includes(seat) ? count : saved, seat)));
}

/** A count with the seats that a saved record has gained, less any blank one that it and the class have lost. */
export function withSavedSeats(count: Seats, saved: Seats, roster: Roster) {
  const current = blankSeats(roster);
  return mixSeats(count, saved, (seat) => {
    if (stateAt(count, seat) !== "notSubmitted") return isOccupied(count, seat);
    return isOccupied(saved, seat) || isOccupied(current, seat);
  });
}

/** A count whose blank seats have the saved record's marks. */
export const fillBlanks = (count: Seats, saved: Seats): Seats =>
  count.replace(/n/g, (blank, at: number) => (isOccupied(saved, at + 1) ? saved[at]! : blank));

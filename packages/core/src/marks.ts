import { MAX_STUDENTS } from "./limits";
import type { Roster } from "./roster";
import { packSeats, seatStates, STATUSES, type Seats, type SeatState, type Status } from "./seats";

/** A mark as it travels, in sync and from a helper. */
export interface SeatMark {
  seat: number;
  status: Status;
}

export function marksOf(seats: Seats): SeatMark[] {
  const marks: SeatMark[] = [];
  for (const [index, status] of seatStates(seats).entries()) {
    if (status !== "vacant") marks.push({ seat: index + 1, status });
  }
  return marks;
}

/** Takes marks that `marksProblem` has passed. */
export function seatsFromMarks(studentCount: number, marks: readonly SeatMark[]): Seats {
  const states = new Array<SeatState>(studentCount).fill("vacant");
  for (const { seat, status } of marks) states[seat - 1] = status;
  return packSeats(states);
}

const isSeat = (seat: unknown, count: number): seat is number =>
  Number.isInteger(seat) && (seat as number) >= 1 && (seat as number) <= count;

/** What is wrong with a roster from outside, or null. */
export function rosterProblem({ studentCount, vacantSeats }: Record<keyof Roster, unknown>) {
  if (!isSeat(studentCount, MAX_STUDENTS))
    return `studentCount must be a whole number from 1 to ${MAX_STUDENTS}`;
  if (!Array.isArray(vacantSeats) || !vacantSeats.every((seat) => isSeat(seat, studentCount))) {
    return `vacantSeats must list seats from 1 to ${studentCount}`;
  }
  if (new Set(vacantSeats).size < vacantSeats.length) return "vacantSeats names a seat twice";
  return vacantSeats.length < studentCount ? null : "at least one seat must be active";
}

/** What keeps `marks` from being one known status for each active seat, or null. */
export function marksProblem({ studentCount, vacantSeats }: Roster, marks: unknown) {
  if (!Array.isArray(marks)) return "marks must be an array";
  const marked: boolean[] = [];
  for (const mark of marks) {
    const seat: unknown = mark?.seat;
    if (!isSeat(seat, studentCount)) return `marks must name seats from 1 to ${studentCount}`;
    if (vacantSeats.includes(seat)) return `seat ${seat} is vacant and cannot have a mark`;
    if (marked[seat]) return `seat ${seat} is marked twice`;
    if (!STATUSES.includes(mark.status)) return `seat ${seat} has an unknown status`;
    marked[seat] = true;
  }
  return marks.length === studentCount - vacantSeats.length
    ? null
    : "every active seat needs a mark";
}

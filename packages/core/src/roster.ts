import { MAX_STUDENTS } from "./limits";

export interface Roster {
  studentCount: number;
  vacantSeats: number[];
}

export const seatNumbers = (count: number) =>
  Array.from({ length: count }, (_, index) => index + 1);

/** The roster as it is saved: vacancies in order, and none above the count. */
export const fitRoster = ({ studentCount, vacantSeats }: Roster): Roster => ({
  studentCount,
  vacantSeats: seatNumbers(studentCount).filter((seat) => vacantSeats.includes(seat)),
});

export const countActive = (roster: Roster) =>
  roster.studentCount - fitRoster(roster).vacantSeats.length;

/** Reads a typed count, full-width digits included. Null unless it is a whole number in range. */
export function parseStudentCount(typed: string): number | null {
  const digits = typed.trim().replace(/[０-９]/g, (digit) => digit.normalize("NFKC"));
  const count = Number(digits);
  return /^\d+$/.test(digits) && count >= 1 && count <= MAX_STUDENTS ? count : null;
}

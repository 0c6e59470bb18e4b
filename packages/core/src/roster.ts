import { DASHES, hasStrayNumeral, withPlainDigits } from "./digits";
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

export const activeSeats = ({ studentCount, vacantSeats }: Roster) =>
  seatNumbers(studentCount).filter((seat) => !vacantSeats.includes(seat));

export const countActive = (roster: Roster) => activeSeats(roster).length;

const NEGATIVE_OR_FRACTION = /-\s*\d|(^|\s)[.,٫]\d/;

/** Reads a typed count, with any label or unit around it. Null unless it is one whole number in range. */
export function parseStudentCount(typed: string): number | null {
  const text = withPlainDigits(typed).replace(DASHES, "-");
  const numbers = text.match(/\d+/g) ?? [];
  if (numbers.length !== 1 || NEGATIVE_OR_FRACTION.test(text) || hasStrayNumeral(text)) return null;
  const count = Number(numbers[0]);
  return count >= 1 && count <= MAX_STUDENTS ? count : null;
}

import type { CheckRecord, Subject } from "../entities";
import { STATE_WORDS } from "../phrases";
import { seatNumbers } from "../roster";
import { mostSeats, seatStates } from "../seats";
import { oldestFirst } from "../record-order";
import { tally } from "../tally";
import { nameCell, toCsvText } from "./table";

const COLUMNS = [
  "Date",
  "Class",
  "Subject",
  "Active seats",
  "Submitted",
  "Late",
  "Excused",
  "Not submitted",
  "Rate (%)",
  "Source",
];

/** One row per record, by date and then in the order of `subjects`. See docs/csv.md. */
export function recordsToCsv(
  className: string,
  subjects: readonly Pick<Subject, "id" | "name">[],
  records: readonly CheckRecord[],
): string {
  const classCell = nameCell(className);
  const subjectCells = new Map(subjects.map(({ id, name }) => [id, nameCell(name)]));
  const seatCount = mostSeats(records);
  const rows = oldestFirst(records, subjects).map(({ date, subjectId, source, seats }) => {
    const { active, submitted, late, excused, notSubmitted, rate } = tally(seats);
    const words = seatStates(seats).map((state) => STATE_WORDS[state]);
    const seatCells = words.join(",") + ",".repeat(seatCount - seats.length);
    const counts = [active, submitted, late, excused, notSubmitted, rate];
    return [date, classCell, subjectCells.get(subjectId)!, ...counts, source, seatCells];
  });
  const header = [...COLUMNS, ...seatNumbers(seatCount).map((seat) => `Seat ${seat}`)];
  return toCsvText([header, ...rows]);
}

import Papa from "papaparse";
import type { CheckRecord, Subject } from "../entities";
import { STATE_WORDS } from "../phrases";
import { seatNumbers } from "../roster";
import { seatStates } from "../seats";
import { keepAsText } from "./spreadsheet";
import { tally } from "../tally";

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
  const classCell = keepAsText(className);
  const seats = seatNumbers(
    records.reduce((most, record) => Math.max(most, record.seats.length), 0),
  );
  const subjectCells = new Map(
    subjects.map(({ id, name }, position) => [id, { position, text: keepAsText(name) }]),
  );
  const rows = records
    .map((record) => ({ ...record, subject: subjectCells.get(record.subjectId)! }))
    .sort((a, b) =>
      a.date === b.date ? a.subject.position - b.subject.position : a.date < b.date ? -1 : 1,
    )
    .map((record) => {
      const { active, submitted, late, excused, notSubmitted, rate } = tally(record.seats);
      const words = seatStates(record.seats).map((state) => STATE_WORDS[state]);
      return [
        record.date,
        classCell,
        record.subject.text,
        ...[active, submitted, late, excused, notSubmitted, rate],
        record.source,
        ...seats.map((seat) => words[seat - 1]),
      ];
    });
  const table = Papa.unparse([[...COLUMNS, ...seats.map((seat) => `Seat ${seat}`)], ...rows], {
    quotes: (cell: unknown) => typeof cell === "string" && cell.startsWith("'"),
  });
  return `${Papa.BYTE_ORDER_MARK}${table}\r\n`;
}

import type { CheckRecord, Subject } from "../entities";
import type { DayRange } from "../days";
import { oldestFirst } from "../record-order";
import { totalsBySeat } from "../seat-totals";
import { isOccupied, mostSeats } from "../seats";
import { nameCell, toCsvText } from "./table";

const COLUMNS = [
  "Class",
  "Subject",
  "From",
  "To",
  "Seat",
  "Status",
  "Checks",
  "Submitted",
  "Late",
  "Excused",
  "Not submitted",
  "On time (%)",
  "Handed in (%)",
];

/** A block of every seat for each subject that has records, after one for them all if `overall`. See docs/csv.md. */
export function seatTotalsToCsv(
  className: string,
  subjects: readonly Pick<Subject, "id" | "name">[],
  records: readonly CheckRecord[],
  { range, overall }: { range: DayRange; overall: boolean },
): string {
  const seatCount = mostSeats(records);
  const lastSeats = oldestFirst(records, subjects).at(-1)?.seats ?? "";
  const blocks = subjects
    .map(({ id, name }) => ({ name, records: records.filter(({ subjectId }) => subjectId === id) }))
    .filter((block) => block.records.length > 0);
  if (overall) blocks.unshift({ name: "All subjects", records: [...records] });

  const rows = blocks.flatMap((block) => {
    const start = [nameCell(className), nameCell(block.name), range.start, range.end];
    return totalsBySeat(block.records, seatCount).map((totals) => {
      const { seat, checks, submitted, late, excused, notSubmitted, onTime, handedIn } = totals;
      const status = isOccupied(lastSeats, seat) ? "active" : "vacant";
      return [
        ...start,
        seat,
        status,
        checks,
        submitted,
        late,
        excused,
        notSubmitted,
        onTime,
        handedIn,
      ];
    });
  });
  return toCsvText([COLUMNS, ...rows]);
}

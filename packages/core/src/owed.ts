import { formatDay } from "./days";
import { isActive, type CheckRecord, type ClassRoom, type Subject } from "./entities";
import { oldestFirst } from "./record-order";
import { seatNumbers } from "./roster";
import { seatsIn } from "./seats";

/** How far back the line on a class's card looks, today included. */
export const OWED_DAYS = 7;

/** What an item that is owed, or excused, becomes when it is handed in. */
export const HANDED_IN = { notSubmitted: "late", excused: "submitted" } as const;
export type Outstanding = keyof typeof HANDED_IN;

export interface SeatItems {
  seat: number;
  /** Oldest first. */
  records: CheckRecord[];
}

/** For each seat that is active now, the records in which it has `status`. Archived work is left out. */
export function listBySeat(
  classRoom: ClassRoom,
  subjects: readonly Subject[],
  records: readonly CheckRecord[],
  status: Outstanding = "notSubmitted",
): SeatItems[] {
  if (classRoom.archived) return [];
  const bySeat = seatNumbers(classRoom.studentCount).map((seat): SeatItems => ({
    seat,
    records: [],
  }));
  for (const record of oldestFirst(records, subjects.filter(isActive))) {
    for (const seat of seatsIn(record.seats, status)) bySeat[seat - 1]?.records.push(record);
  }
  return bySeat.filter(
    (items) => items.records.length > 0 && !classRoom.vacantSeats.includes(items.seat),
  );
}

export const countItems = (seats: readonly SeatItems[]) =>
  seats.reduce((total, { records }) => total + records.length, 0);

/** "Seat 9: Math (3 Mar, 5 Mar), Science (6 Mar)" */
export function describeOwed(
  { seat, records }: SeatItems,
  subjects: readonly { id: string; label: string }[],
) {
  const parts = subjects.flatMap(({ id, label }) => {
    const days = records
      .filter(({ subjectId }) => subjectId === id)
      .map(({ date }) => formatDay(date, "short"));
    return days.length > 0 ? `${label} (${days.join(", ")})` : [];
  });
  return `Seat ${seat}: ${parts.join(", ")}`;
}

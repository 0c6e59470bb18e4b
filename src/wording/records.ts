import { describeDay, type Day } from "@desktally/core/days";
import {
  capitalise,
  countExceptions,
  describeScore,
  dotted,
  listChanges,
} from "@desktally/core/phrases";
import type { SeatTotals } from "@desktally/core/seat-totals";
import type { Seats } from "@desktally/core/seats";

/** "Seat 5: not submitted → late", a line for each change, and the scores if they differ. */
export function compareMarks(saved: Seats, mine: Seats): string {
  const changes = listChanges(
    saved,
    mine,
    (seats, from, to) => `${capitalise(seats)}: ${from} → ${to}`,
  ).join("\n");
  const before = describeScore(saved);
  const after = describeScore(mine);
  if (before === after) return changes;
  return `${changes}\n\nThe saved record has ${before} and your marks have ${after}.`;
}

export const overwriteQuestion = (saved: Seats, mine: Seats) => ({
  title: "Overwrite the saved record?",
  message: compareMarks(saved, mine),
  answers: ["Overwrite"],
});

export const describeSave = (title: string, seats: Seats, date: Day, today: Day) =>
  `Saved ${dotted(title, date !== today && describeDay(date, today))}: ${describeScore(seats)}`;

/** "4 not submitted · 1 late", or "All 13 on time". */
export function describeSeatTotals(totals: SeatTotals): string {
  if (totals.checks === 0) return "No checks";
  return (
    countExceptions(totals) || (totals.checks === 1 ? "On time" : `All ${totals.checks} on time`)
  );
}

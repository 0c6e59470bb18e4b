import { MAX_STUDENTS } from "@desktally/core/limits";
import { counted, nameSeats } from "@desktally/core/phrases";
import { seatNumbers, type Roster } from "@desktally/core/roster";
import { blankSeats, isOccupied, type Seats } from "@desktally/core/seats";

/** What the teacher should know about the class's saved records before its roster changes. */
export async function rosterWarnings(
  from: Roster,
  to: Roster,
  readRecords: () => Promise<{ seats: Seats }[]>,
) {
  const [before, after] = [blankSeats(from), blankSeats(to)];
  if (before === after) return [];
  const records = await readRecords();
  const recorded = seatNumbers(MAX_STUDENTS).filter((seat) =>
    records.some(({ seats }) => isOccupied(seats, seat)),
  );
  const warnings = [];

  const cut = recorded.filter((seat) => seat > to.studentCount);
  if (to.studentCount < from.studentCount && cut.length > 0) {
    const holding = records.filter(({ seats }) => cut.some((seat) => isOccupied(seats, seat)));
    warnings.push(
      `There are marks for ${nameSeats(cut)} in ${counted(holding.length, "saved record")}. ` +
        `Saved records are kept as they are; new checks will have ${counted(to.studentCount, "seat")}.`,
    );
  }

  const reused = recorded.filter((seat) => isOccupied(after, seat) && !isOccupied(before, seat));
  if (reused.length > 0) {
    warnings.push(
      `Earlier records have marks for ${nameSeats(reused)}. ` +
        "If someone new sits there, exports will show both students under that number.",
    );
  }
  return warnings;
}

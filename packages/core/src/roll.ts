import { runsOf } from "./phrases";
import { seatNumbers, type Roster } from "./roster";

/** A roster's active seats as ranges: "1-12, 41-52". */
export function writeRoll({ studentCount, vacantSeats }: Roster): string {
  const active = seatNumbers(studentCount).filter((seat) => !vacantSeats.includes(seat));
  // One number alone would read as a count.
  if (active.length === 1) return `${active[0]}-${active[0]}`;
  return runsOf(active)
    .map((run) => (run.length > 1 ? `${run[0]}-${run.at(-1)}` : run[0]))
    .join(", ");
}

import { seatNumbers } from "./roster";
import { mostSeats, seatsIn, STATUSES, type Seats, type Status } from "./seats";
import { percent } from "./tally";

export interface SeatTotals extends Record<Status, number> {
  seat: number;
  /** The records in which a student sat there. */
  checks: number;
  /** Excused checks count in neither rate. With no others, there is no rate. */
  onTime: number | null;
  handedIn: number | null;
}

/** The totals of seats 1 to `seatCount`, in order. */
export function totalsBySeat(
  records: readonly { seats: Seats }[],
  seatCount = mostSeats(records),
): SeatTotals[] {
  const counts = seatNumbers(seatCount).map((seat) => ({
    seat,
    notSubmitted: 0,
    submitted: 0,
    late: 0,
    excused: 0,
  }));
  for (const { seats } of records) {
    for (const status of STATUSES) {
      for (const seat of seatsIn(seats, status)) counts[seat - 1]![status]++;
    }
  }
  return counts.map((count) => {
    const due = count.submitted + count.late + count.notSubmitted;
    return {
      ...count,
      checks: due + count.excused,
      onTime: due > 0 ? percent(count.submitted, due) : null,
      handedIn: due > 0 ? percent(count.submitted + count.late, due) : null,
    };
  });
}

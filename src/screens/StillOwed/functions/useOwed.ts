import { lastDays, type Day } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import { HANDED_IN, listBySeat, type Outstanding, type SeatItems } from "@desktally/core/owed";
import { stateAt, withStatus } from "@desktally/core/seats";
import { useCallback, useMemo, useState } from "react";
import { useRecords } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClasses, type ShownClass } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";

/** One seat's items of one status. */
export interface OwedRow extends SeatItems {
  status: Outstanding;
  /** The records among them that have been handed in. */
  tickedIds: string[];
}

interface Tick {
  recordId: string;
  seat: number;
  status: Outstanding;
}

/** The ticks that are stored, and have not been taken back. */
const standingTicks = (ticks: Tick[], records: CheckRecord[]) =>
  ticks.filter(({ recordId, seat, status }) =>
    records.some(({ id, seats }) => id === recordId && stateAt(seats, seat) === HANDED_IN[status]),
  );

/** A record as it was before this screen's ticks, so that ticked items keep their place. */
function beforeTicks(record: CheckRecord, ticks: Tick[]) {
  let { seats } = record;
  for (const { recordId, seat, status } of ticks) {
    if (recordId === record.id) seats = withStatus(seats, seat, status);
  }
  return seats === record.seats ? record : { ...record, seats };
}

export function useOwed(classRoom: ShownClass, today: Day, days: number) {
  const [store] = useState(useServices().records.startHandIns);
  const { subjects } = useClasses();
  const attempt = useAttempt();
  const query = useRecords({ classId: classRoom.id, range: lastDays(days, today) });
  const records = query.data;
  const [ticks, setTicks] = useState<Tick[]>([]);

  const lists = useMemo(() => {
    if (!records) return undefined;
    const standing = standingTicks(ticks, records);
    const listed = records.map((record) => beforeTicks(record, standing));
    const rowsOf = (status: Outstanding) =>
      listBySeat(classRoom, subjects, listed, status).map((items): OwedRow => {
        const ticked = standing.filter(
          (tick) => tick.seat === items.seat && tick.status === status,
        );
        return { ...items, status, tickedIds: ticked.map(({ recordId }) => recordId) };
      });
    return {
      owed: listBySeat(classRoom, subjects, records),
      rows: [...rowsOf("notSubmitted"), ...rowsOf("excused")],
    };
  }, [classRoom, subjects, records, ticks]);

  /** An item looks ticked only once that is stored. */
  const setHandedIn = useCallback(
    (seat: number, status: Outstanding, items: CheckRecord[], handedIn: boolean) => {
      setTicks((earlier) => [
        ...earlier,
        ...items.map(({ id }) => ({ recordId: id, seat, status })),
      ]);
      // A repeat finds the seat changed already, so no tap needs skipping.
      void attempt(() => store(seat, status, items, handedIn), "Could not save", Symbol());
    },
    [attempt, store],
  );

  return { query, lists, setHandedIn };
}

export type SetHandedIn = ReturnType<typeof useOwed>["setHandedIn"];

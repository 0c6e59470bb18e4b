import { lastDays, shiftDay, type Day } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import { OWED_DAYS } from "@desktally/core/owed";
import { useMemo } from "react";
import { useRecords, type Loaded } from "../../../hooks/queries";

/** Every class's records of the last days. Today's are read apart, so that a save reads only those again. */
export function useRecentRecords(today: Day): Loaded<CheckRecord[]> {
  const range = useMemo(() => lastDays(OWED_DAYS - 1, shiftDay(today, -1)), [today]);
  const earlier = useRecords({ range });
  const latest = useRecords({ range: { start: today, end: today } });
  return {
    data: earlier.data && latest.data && [...earlier.data, ...latest.data],
    failed: earlier.failed || latest.failed,
    retry() {
      earlier.retry();
      latest.retry();
    },
  };
}

import type { Slot } from "@desktally/core/entities";
import type { Roster } from "@desktally/core/roster";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import type { Work } from "../db/database";
import { listDraftSlots } from "../db/drafts";
import { countRecords, listRecords, listSyncStates, type RecordFilter } from "../db/records";
import { listNotices } from "../db/sync/notices";
import { readSyncSummary } from "../db/sync/summary";
import type { Topic } from "../state/queryCache";
import { useServices } from "./useServices";

export type { RecordFilter };

export interface Loaded<T> {
  /** Undefined while loading, and after a failure. */
  data: T | undefined;
  failed: boolean;
  retry: () => void;
}

/** A failed read keeps its last result, which is older than the write that asked for it. */
const loaded = <T>({ data, isError, refetch }: UseQueryResult<T>): Loaded<T> => ({
  data: isError ? undefined : data,
  failed: isError,
  retry: () => void refetch(),
});

function useStored<T>(
  queryKey: [Topic, ...unknown[]],
  work: Work<T> | null,
  initialData?: () => T | undefined,
) {
  const { read } = useServices();
  return loaded(useQuery({ queryKey, queryFn: work ? () => read(work) : skipToken, initialData }));
}

export function useRecords(filter: RecordFilter) {
  const { held } = useServices();
  return useStored(
    ["records", filter],
    (db) => listRecords(db, filter),
    () => held()?.records(filter),
  );
}

export const useRecordCount = (filter: RecordFilter) =>
  useStored(["records", filter, "count"], (db) => countRecords(db, filter));

export const useDraftSlots = () => useStored(["drafts"], listDraftSlots);

export const useNotices = () => useStored(["notices"], listNotices);

/** Like the next, this stays empty in a build with no server. */
export const useSyncSummary = () => useStored(["sync"], useServices().sync && readSyncSummary);

export const useRecordSyncStates = (filter: RecordFilter) =>
  useStored(["sync", filter], useServices().sync && ((db) => listSyncStates(db, filter)));

/** Read once for each screen that opens, since from then on the marks on it are the teacher's. */
export function useOpenCheck(slot: Slot, roster: Roster) {
  const { records } = useServices();
  const query = useQuery({
    queryKey: ["check", slot, useId()],
    queryFn: () => records.openCheck(slot, roster),
    initialData: () => records.openHeldCheck(slot, roster),
  });
  return loaded(query);
}

export function useRelayReachable() {
  const { pairing } = useServices();
  return loaded(
    useQuery({ queryKey: ["relay", useId()], queryFn: pairing?.isReachable ?? skipToken }),
  );
}

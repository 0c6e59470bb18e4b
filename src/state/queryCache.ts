import { shiftDay } from "@desktally/core/days";
import type { CheckRecord, Slot } from "@desktally/core/entities";
import type { Query, QueryClient } from "@tanstack/react-query";
import type { RecordFilter } from "../db/records";

/** What a query reads, as the first part of its key. A query of records has its filter next. */
export type Topic = "classes" | "records" | "drafts" | "notices" | "sync";

function couldHold({ classId, subjectId, range }: RecordFilter, slot: Slot) {
  if (classId && classId !== slot.classId) return false;
  if (subjectId && subjectId !== slot.subjectId) return false;
  return !range || (range.start <= slot.date && slot.date <= range.end);
}

/** Reads again what a write has outdated. A slot stands for the queries of records that could hold it. */
export function refresh(queries: QueryClient, outdated: (Topic | Slot)[]) {
  const predicate = ({ queryKey: [topic, filter] }: Query) =>
    outdated.some((part) =>
      typeof part === "string"
        ? part === topic
        : topic === "records" && couldHold(filter as RecordFilter, part),
    );
  queries.removeQueries({ predicate, type: "inactive" });
  return queries.invalidateQueries({ predicate });
}

const currentOn = (queries: QueryClient, topic: Topic) =>
  queries.getQueriesData({
    queryKey: [topic],
    predicate: ({ state }) => state.status === "success" && !state.isInvalidated,
  });

/** What the open screens hold already, so that the next one can open without waiting for a read. */
export const heldBy = (queries: QueryClient) => ({
  /** Pieced together from the latest day back, which is the order that records are listed in. */
  records(filter: RecordFilter) {
    const { classId = "", subjectId, range } = filter;
    if (!range) return undefined;
    const lists = currentOn(queries, "records").flatMap(([[, holds], data]) =>
      Array.isArray(data) ? { holds: holds as RecordFilter, records: data as CheckRecord[] } : [],
    );

    const found: CheckRecord[] = [];
    let { end } = range;
    while (end >= range.start) {
      const list = lists.find(({ holds }) =>
        couldHold(holds, { classId, subjectId: subjectId ?? "", date: end }),
      );
      if (!list?.holds.range) return undefined;
      const wanted = { ...filter, range: { ...range, end } };
      found.push(...list.records.filter((record) => couldHold(wanted, record)));
      end = shiftDay(list.holds.range.start, -1);
    }
    return found;
  },
  draftSlots: () => currentOn(queries, "drafts")[0]?.[1] as Slot[] | undefined,
});

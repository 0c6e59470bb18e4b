import type { CheckRecord } from "./entities";

/** The records of `subjects`, by date and then in the order of `subjects`. */
export function oldestFirst(records: readonly CheckRecord[], subjects: readonly { id: string }[]) {
  const positions = new Map(subjects.map(({ id }, position) => [id, position]));
  return records
    .filter(({ subjectId }) => positions.has(subjectId))
    .sort((a, b) => {
      if (a.date !== b.date) return a.date < b.date ? -1 : 1;
      return positions.get(a.subjectId)! - positions.get(b.subjectId)!;
    });
}

import { groupBy } from "./group-by";
import { nameKey } from "./names";
import { isolate } from "./phrases";

interface Entry {
  id: string;
  name: string;
  archived: boolean;
  classId?: string;
  createdAt?: string;
}

/** A class or subject, told apart from others of its name. */
export type Labelled<T> = T & {
  /** For shown text: "Math", and "Math (2)" for its twin. Archived ones count among themselves. */
  label: string;
  /** For a file: the same, and "Math (archived)" if one in use has that name. */
  exportName: string;
};

/** Labels classes, or subjects within each class. The numbers follow age and id, so a reorder changes none. */
export function withLabels<T extends Entry>(entries: readonly T[]): Labelled<T>[] {
  const keyOf = (entry: Entry, suffix = "") =>
    `${entry.classId} ${entry.archived} ${nameKey(entry.name)}${suffix}`;
  const seniority = ({ createdAt = "", id }: Entry) => createdAt + id;
  const twins = groupBy(entries, keyOf);

  const suffixes = new Map<T, string>();
  for (const group of twins.values()) {
    let number = 2;
    for (const entry of group.sort((a, b) => (seniority(a) < seniority(b) ? -1 : 1)).slice(1)) {
      while (twins.has(keyOf(entry, ` (${number})`))) number++;
      suffixes.set(entry, ` (${number})`);
      number++;
    }
  }

  const inUse = new Set(entries.map((entry) => keyOf(entry, suffixes.get(entry))));
  return entries.map((entry) => {
    const suffix = suffixes.get(entry) ?? "";
    const isSucceeded = entry.archived && inUse.has(keyOf({ ...entry, archived: false }, suffix));
    const exportName = `${entry.name}${suffix}${isSucceeded ? " (archived)" : ""}`;
    return { ...entry, label: isolate(entry.name) + suffix, exportName };
  });
}

/** The label where nothing else says that it is archived. */
export const fullLabel = ({ label, archived }: Labelled<Entry>) =>
  archived ? `${label} (archived)` : label;

import { isUnchangedCopy, type Lineage } from "./items";

export const REMEMBERED_VERSIONS = 50;
/** A parent's tombstone has room for ten years of twelve subjects, twice over. */
export const REMEMBERED_BY_DELETION = 50_000;

export const firstVersion = (updatedAt: number): Lineage => ({
  updatedAt,
  baseUpdatedAt: null,
  seen: [],
  outranked: [],
  editedAt: {},
});

export const lineageOf = ({
  updatedAt,
  baseUpdatedAt,
  seen,
  outranked,
  editedAt,
}: Lineage): Lineage => ({
  updatedAt,
  baseUpdatedAt,
  seen,
  outranked,
  editedAt,
});

/** The version itself and those that it was made from, oldest first. */
export function ancestry({ seen, baseUpdatedAt, updatedAt }: Lineage): number[] {
  return baseUpdatedAt === null ? [...seen, updatedAt] : [...seen, baseUpdatedAt, updatedAt];
}

export const hasSeen = (version: Lineage, time: number) =>
  time === version.updatedAt || time === version.baseUpdatedAt || version.seen.includes(time);

export const accountsFor = (version: Lineage, time: number) =>
  hasSeen(version, time) || version.outranked.includes(time);

/** Whether a time is before all that a version has room to remember. */
export const mayHaveForgotten = ({ seen }: Lineage, time: number) =>
  seen.length === REMEMBERED_VERSIONS && seen.every((remembered) => remembered > time);

/** Whether `later` has taken the place of `earlier`, whatever their clocks said. */
export function supersedes(later: Lineage, earlier: Lineage): boolean {
  const time = earlier.updatedAt;
  if (later.updatedAt === time) return false;
  // An edit that was never sent cannot be one of the forgotten, however old it is.
  return accountsFor(later, time) || (isUnchangedCopy(earlier) && mayHaveForgotten(later, time));
}

/** The same, and not by winning a conflict. */
export function knowinglyReplaces(later: Lineage, earlier: Lineage): boolean {
  const time = earlier.updatedAt;
  return supersedes(later, earlier) && (hasSeen(later, time) || !later.outranked.includes(time));
}

/** Each time once, at its last place, and only the last `limit` of them. */
export const remember = (times: number[], limit = REMEMBERED_VERSIONS) =>
  [...new Set([...times].reverse())].slice(0, limit).reverse();

/** A new version that replaces all of `parents`. It is dated `now`, unless one of theirs already is. */
export function versionAfter(parents: Lineage[], now: number) {
  let updatedAt = now;
  while (parents.some((parent) => accountsFor(parent, updatedAt))) updatedAt++;
  return {
    updatedAt,
    seen: remember(parents.flatMap(ancestry)),
    outranked: remember(parents.flatMap(({ outranked }) => outranked)),
  };
}

import { unchangedEditTimes } from "./fields";
import { isListed, type Item, type Lineage, type ListedItem } from "./items";
import { ancestry, remember, REMEMBERED_BY_DELETION, versionAfter } from "./lineage";

// Deleting a class or subject removes only what its device had seen.

/** The saves and edits that an item holds. A reorder or an overruled deletion is not worth keeping it for. */
function workIn(item: Item): number[] {
  if (!isListed(item)) return [item.updatedAt];
  const { order: _order, deleted: _deleted, ...others } = unchangedEditTimes(item);
  return Object.values(others);
}

/** What a tombstone remembers of the parent and children that it removes, their latest versions last. */
export const memoryOf = (family: Item[]) => ({
  seen: remember([...family.flatMap(ancestry), ...family.flatMap(workIn)], REMEMBERED_BY_DELETION),
  outranked: remember(
    family.flatMap(({ outranked }) => outranked),
    REMEMBERED_BY_DELETION,
  ),
});

export function missesWork(tombstone: Lineage, family: Item[]): boolean {
  const known = new Set([...ancestry(tombstone), ...tombstone.outranked]);
  return family.some(
    (item) => !known.has(item.updatedAt) && workIn(item).some((time) => !known.has(time)),
  );
}

/** The version of `parent` that takes the place of its tombstone. */
export function overrule(tombstone: Lineage, parent: ListedItem, now: number): ListedItem {
  const version = versionAfter([{ ...parent, seen: [...parent.seen, tombstone.updatedAt] }], now);
  const editedAt = { ...unchangedEditTimes(parent), deleted: version.updatedAt };
  return { ...parent, ...version, editedAt };
}

import { checksumOf } from "@desktally/core/sync/checksum";
import { parentIds } from "@desktally/core/sync/items";
import type { StoredItem } from "@desktally/core/sync/merge";
import type { LockedAccount } from "../store";

/** A tombstone counts as another item for each time that it lists a record's worth of versions. */
const VERSIONS_AN_ITEM = 200;

/** The part of an account that one push touches, changed in memory and then written at once. */
export function openBatch(account: LockedAccount) {
  const items = new Map<string, StoredItem>();
  const totals = { ...account.totals };
  const touched = new Set<string>();

  const written = () => [...touched].flatMap((id) => items.get(id) ?? []);

  function remove(id: string) {
    const item = items.get(id);
    if (!item) return;
    items.delete(id);
    touched.add(id);
    totals.count--;
    totals.checksum -= checksumOf(item.updatedAt);
  }

  return {
    totals,
    remove,
    get: (id: string) => items.get(id),
    childrenOf: (id: string) => [...items.values()].filter((item) => parentIds(item).includes(id)),

    load(stored: StoredItem[]) {
      for (const item of stored) items.set(item.id, item);
    },

    put(item: StoredItem) {
      remove(item.id);
      items.set(item.id, item);
      touched.add(item.id);
      totals.count++;
      totals.checksum += checksumOf(item.updatedAt);
    },

    countAdded() {
      let added = Math.max(totals.count - account.totals.count, 0);
      for (const { seen, outranked } of written())
        added += Math.floor((seen.length + outranked.length) / VERSIONS_AN_ITEM);
      return added;
    },

    async write(now: number) {
      if (touched.size === 0) return;
      const firstCursor = Math.max(now, account.lastCursor) + 1;
      const changes = written().map((item, index) => ({ item, cursor: firstCursor + index }));
      const removedIds = [...touched].filter((id) => !items.has(id));
      await account.write(changes, removedIds, totals);
    },
  };
}

export type Batch = ReturnType<typeof openBatch>;

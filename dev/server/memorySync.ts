import type { Stamped, SyncStore } from "@desktally/api/store";
import { parentIds } from "@desktally/core/sync/items";
import { Mutex } from "async-mutex";

export function memorySync(): SyncStore {
  const accounts = new Map<
    string,
    { tokenDigest: string; lastStamp: number; items: Map<string, Stamped> }
  >();
  const turn = new Mutex();
  return {
    addAccount: async (id, tokenDigest) =>
      void accounts.set(id, { tokenDigest, lastStamp: 0, items: new Map() }),

    accountFor: async (digest) =>
      [...accounts].find(([, account]) => account.tokenDigest === digest)?.[0],

    eraseAccount: async (id) => void accounts.delete(id),

    lockAccount: (id, work) =>
      turn.runExclusive(async () => {
        const account = accounts.get(id);
        if (!account) return undefined;
        const { items, lastStamp } = account;
        return work({
          lastStamp,
          itemCount: items.size,
          find: async (ids) => ids.flatMap((wanted) => items.get(wanted)?.item ?? []),
          async write(changes, _added, deletedParents) {
            for (const change of changes) items.set(change.item.id, change);
            for (const { item } of items.values()) {
              if (deletedParents.some((parent) => parentIds(item).includes(parent)))
                items.delete(item.id);
            }
            account.lastStamp = changes.at(-1)!.stamp;
          },
        });
      }),

    changesSince: async (accountId, since, limit) =>
      [...(accounts.get(accountId)?.items.values() ?? [])]
        .filter(({ stamp }) => stamp > since)
        .sort((a, b) => a.stamp - b.stamp)
        .slice(0, limit),
  };
}

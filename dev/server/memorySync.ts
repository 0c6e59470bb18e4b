import type { Change, SyncStore } from "@desktally/api/store";
import type { Totals } from "@desktally/core/sync/checksum";
import { parentIds } from "@desktally/core/sync/items";
import { Mutex } from "async-mutex";

interface Account {
  tokenDigest: string;
  lastCursor: number;
  totals: Totals;
  items: Map<string, Change>;
}

export function memorySync(): SyncStore {
  const accounts = new Map<string, Account>();
  const turn = new Mutex();
  return {
    async addAccount(id, tokenDigest) {
      const totals = { count: 0, checksum: 0 };
      accounts.set(id, { tokenDigest, lastCursor: 0, totals, items: new Map() });
    },

    accountFor: async (digest) =>
      [...accounts].find(([, account]) => account.tokenDigest === digest)?.[0],

    async eraseAccount(id) {
      accounts.delete(id);
    },

    lockAccount: (id, work) =>
      turn.runExclusive(async () => {
        const account = accounts.get(id);
        if (!account) return undefined;
        const { items, lastCursor, totals } = account;
        return work({
          lastCursor,
          totals,
          find: async (ids) => ids.flatMap((wanted) => items.get(wanted)?.item ?? []),
          childrenOf: async (ids) =>
            [...items.values()]
              .map(({ item }) => item)
              .filter((item) => parentIds(item).some((parent) => ids.includes(parent))),
          async write(changes, removedIds, newTotals) {
            for (const change of changes) items.set(change.item.id, change);
            for (const removed of removedIds) items.delete(removed);
            account.lastCursor = changes.at(-1)!.cursor;
            account.totals = newTotals;
          },
        });
      }),

    async readPage(accountId, { since, limit, kind }) {
      const account = accounts.get(accountId);
      if (!account) return undefined;
      const changes = [...account.items.values()]
        .filter(({ cursor, item }) => cursor > since && (!kind || item.kind === kind))
        .sort((a, b) => a.cursor - b.cursor);
      const more = changes.length > limit;
      return { changes: changes.slice(0, limit), more, totals: account.totals };
    },
  };
}

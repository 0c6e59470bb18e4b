import { isoOf, MAX_AHEAD_MS } from "@desktally/core/sync/clock";
import { isFinal, parentIds, type Item } from "@desktally/core/sync/items";
import { merge, type HeldItem } from "@desktally/core/sync/merge";
import { itemProblem } from "@desktally/core/sync/validation";
import { fromWire, toWire, type PushResult, type WireItem } from "@desktally/core/sync/wire";
import type { LockedAccount, SyncStore } from "../store";

const MAX_ACCOUNT_ITEMS = 200_000;

/** Stores what is valid and newer in a push. Resolves to undefined if the account is gone. */
export function applyPush(store: SyncStore, accountId: string, values: unknown[], now: number) {
  const result: PushResult = {
    accepted: [],
    overwritten: [],
    rejected: [],
    serverTime: isoOf(now),
  };
  const items: Item[] = [];
  for (const wire of values as WireItem[]) {
    const reason = itemProblem(wire);
    if (reason !== null) {
      result.rejected.push({ id: typeof wire?.id === "string" ? wire.id : null, reason });
    } else if (Date.parse(wire.updatedAt) > now + MAX_AHEAD_MS) {
      result.rejected.push({
        id: wire.id,
        reason: "updatedAt is over five minutes ahead of the server",
        clockAhead: true,
      });
    } else {
      items.push(fromWire(wire));
    }
  }
  return store.lockAccount(accountId, (account) => settle(account, items, now, result));
}

async function settle(account: LockedAccount, items: Item[], now: number, result: PushResult) {
  const related = new Set(items.flatMap((item) => [item.id, ...parentIds(item)]));
  const held = new Map((await account.find([...related])).map((item) => [item.id, item]));
  const winners = new Map<string, HeldItem>();
  let added = 0;

  for (const item of items) {
    const { id } = item;
    const stored = held.get(id);
    const deletedParent = parentIds(item)
      .map((parent) => held.get(parent))
      .find((parent) => parent && isFinal(parent));
    const against = deletedParent ?? stored;
    let winner: HeldItem | undefined = item;

    if (stored && stored.kind !== item.kind) {
      result.rejected.push({ id, reason: `id already belongs to a ${stored.kind}` });
      continue;
    }
    if (against) {
      const { kept, conflict, rival, next } = merge(against, item);
      if (kept === "server" || conflict)
        result.overwritten.push({ id, kept, conflict, item: toWire(rival) });
      if (kept === "server") continue;
      winner = next;
    } else if (account.itemCount + added >= MAX_ACCOUNT_ITEMS) {
      result.rejected.push({ id, reason: `the account is full, at ${MAX_ACCOUNT_ITEMS} items` });
      continue;
    } else {
      added++;
    }
    result.accepted.push(id);
    if (winner) for (const map of [held, winners]) map.set(id, winner);
  }

  if (winners.size > 0) {
    const floor = Math.max(now, account.lastStamp);
    const written = [...winners.values()];
    await account.write(
      written.map((item, index) => ({ item, stamp: floor + 1 + index })),
      added,
      written.filter(isFinal).map(({ id }) => id),
    );
  }
  return result;
}

import { isoOf, MAX_AHEAD_MS } from "@desktally/core/sync/clock";
import {
  isParentTombstone,
  isUnchangedCopy,
  parentIds,
  type Item,
} from "@desktally/core/sync/items";
import { merge, type Verdict } from "@desktally/core/sync/merge";
import { itemProblem } from "@desktally/core/sync/validation";
import { fromWire, toWire, type PushResult, type WireItem } from "@desktally/core/sync/wire";
import { isId } from "@desktally/core/text-schemas";
import type { LockedAccount } from "../store";
import { openBatch, type Batch } from "./batch";

const MAX_ACCOUNT_ITEMS = 200_000;
const MAX_QUOTED_ID = 100;

function idOf(value: unknown): string | null {
  const id = (value as WireItem | null)?.id;
  return typeof id === "string" ? id.slice(0, MAX_QUOTED_ID) : null;
}

/** A field that a push does not mention stays as it is. What names the version is never filled in. */
function withStoredFields(value: unknown, stored: Item | undefined) {
  if (!stored?.content) return value;
  const fields = toWire({ ...stored, baseUpdatedAt: null, seen: [], outranked: [], editedAt: {} });
  return { ...fields, updatedAt: undefined, ...(value as object) };
}

/** Keeps the fields that a later release of the server stored. */
const withUnknownFields = (item: Item, stored: Item | undefined) =>
  item.content ? ({ ...item, content: { ...stored?.content, ...item.content } } as Item) : item;

function judge(batch: Batch, item: Item, now: number): Verdict {
  for (const parentId of parentIds(item)) {
    const parent = batch.get(parentId);
    if (parent && isParentTombstone(parent))
      return { kept: "server", conflict: false, rival: parent };
  }
  const stored = batch.get(item.id);
  if (!stored) return { kept: "device", conflict: false, rival: item, next: item };
  return merge(stored, item, isParentTombstone(item) ? batch.childrenOf(item.id) : [], now);
}

function settle(batch: Batch, item: Item, now: number, result: PushResult) {
  const { id } = item;
  const stored = batch.get(id);
  if (stored && stored.kind !== item.kind) {
    result.rejected.push({ id, reason: `id already belongs to a ${stored.kind}` });
    return;
  }
  const { kept, conflict, rival, next } = judge(batch, withUnknownFields(item, stored), now);
  // A copy of what the server once held keeps its date, even one from a clock that ran ahead.
  if (next && item.updatedAt > now + MAX_AHEAD_MS && !isUnchangedCopy(item)) {
    const reason = "updatedAt is over five minutes ahead of the server";
    result.rejected.push({ id, reason, clockAhead: true });
    return;
  }
  if (next && !stored && batch.totals.count >= MAX_ACCOUNT_ITEMS) {
    result.rejected.push({ id, reason: `the account is full, at ${MAX_ACCOUNT_ITEMS} items` });
    return;
  }

  if (kept === "device") result.accepted.push(id);
  if (kept === "server" || conflict) {
    // A parent's long lists would be repeated for each child. A pull brings them once.
    const brief = isParentTombstone(rival) ? { ...rival, seen: [], outranked: [] } : rival;
    result.overwritten.push({ id, kept, conflict, item: toWire(brief) });
  }
  if (!next) return;
  batch.put(next);
  if (isParentTombstone(next)) {
    for (const child of batch.childrenOf(id)) batch.remove(child.id);
  }
}

/** Stores what is valid in a push, as far as the merge lets it. `admit` may refuse what that adds. */
export async function applyPush(
  account: LockedAccount,
  values: unknown[],
  now: number,
  admit: (added: number) => Promise<unknown>,
) {
  const result: PushResult = {
    accepted: [],
    overwritten: [],
    rejected: [],
    serverTime: isoOf(now),
  };
  const batch = openBatch(account);
  batch.load(await account.find(values.flatMap((value) => idOf(value) ?? []).filter(isId)));

  const items: Item[] = [];
  for (const value of values) {
    const id = idOf(value);
    const whole = withStoredFields(value, batch.get(id ?? ""));
    const reason = itemProblem(whole);
    if (reason) result.rejected.push({ id, reason });
    else items.push(fromWire(whole as WireItem));
  }

  batch.load(await account.find([...new Set(items.flatMap(parentIds))]));
  const deletedIds = items.filter(isParentTombstone).map(({ id }) => id);
  if (deletedIds.length > 0) batch.load(await account.childrenOf(deletedIds));

  // A merge can make a version, and each needs a time of its own.
  for (const [index, item] of items.entries()) settle(batch, item, now + index, result);
  const added = batch.countAdded();
  if (added > 0) await admit(added);
  await batch.write(now);
  return result;
}

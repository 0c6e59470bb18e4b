import { isParentTombstone, type Item } from "@desktally/core/sync/items";
import { supersedes } from "@desktally/core/sync/lineage";
import type { PullResult } from "@desktally/core/sync/wire";
import type { Version } from "../contents";
import type { Db } from "../database";
import { findRows, putRows } from "../rows";
import { versions } from "../schema";
import { putSettings } from "../settings";
import { adoptItems } from "./adopt";
import { keepAgainst } from "./overruling";
import { compareWithServer } from "./restore";

/** This device's version, once it knows that the server holds `theirs` and does not take it. */
function beside(own: Version, theirs: Item): Version {
  const version = { ...own, serverUpdatedAt: theirs.updatedAt };
  if (own.syncState !== "synced") return version;
  if (own.updatedAt === theirs.updatedAt)
    return { ...version, seen: theirs.seen, outranked: theirs.outranked };
  // The server knows nothing of this version, as after a restore. The next push settles the two.
  return { ...version, syncState: "pending", waitingSince: Date.now() };
}

/** Resolves to the number of items that it took. */
async function takeNewer(db: Db, items: Item[], own: Map<string, Version>) {
  const newer: Item[] = [];
  const kept: Version[] = [];
  for (const item of items) {
    const ours = own.get(item.id);
    if (!ours || supersedes(item, ours)) newer.push(item);
    else kept.push(beside(ours, item));
  }
  await putRows(db, versions, kept);
  await adoptItems(db, newer, own);
  return newer.length;
}

/** Stores a page's items with its cursor. Resolves to whether a class, subject or record changed. */
export async function storePulledPage(db: Db, items: Item[], { next, more, totals }: PullResult) {
  const ordinary = items.filter((item) => !isParentTombstone(item));
  const own = await findRows(
    db,
    versions,
    items.map(({ id }) => id),
  );
  const taken = await takeNewer(db, ordinary, own);
  // These come last, since what they would take depends on all that happened before them.
  for (const item of items) {
    if (!isParentTombstone(item)) continue;
    if (!(await keepAgainst(db, item.kind, item))) await adoptItems(db, [item], own);
  }

  await putSettings(db, { cursor: next });
  if (more) await putSettings(db, { restoring: true });
  else await compareWithServer(db, totals!);
  return taken > 0 || ordinary.length < items.length;
}

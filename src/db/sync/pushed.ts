import { unchangedEditTimes } from "@desktally/core/sync/fields";
import { isListed, isParentTombstone, type Item } from "@desktally/core/sync/items";
import { versionAfter } from "@desktally/core/sync/lineage";
import { fromWire, type PushResult } from "@desktally/core/sync/wire";
import { dropContent, type OwnItem, type Version } from "../contents";
import type { Db } from "../database";
import { findRows, putRows } from "../rows";
import { versions } from "../schema";
import { adoptItems } from "./adopt";
import { noteWin } from "./notices";
import { beginRestore } from "./restore";

/** An edit that the server found ahead of its clock, dated anew. */
const redated = (item: OwnItem, now: number): Version => ({
  ...item,
  ...versionAfter([item], now),
  ...(isParentTombstone(item) && { seen: item.seen, outranked: item.outranked }),
  ...(isListed(item) && { editedAt: unchangedEditTimes(item) }),
});

function accepted(own: Version, sent: Item): Version {
  const version = { ...own, baseUpdatedAt: sent.updatedAt, serverUpdatedAt: sent.updatedAt };
  if (own.updatedAt !== sent.updatedAt) return version;
  return { ...version, syncState: "synced", waitingSince: null };
}

/**
 * Follows the server's verdict on each `sent` item. One that was edited again meanwhile stays pending.
 * Resolves to whether a class, subject or record changed.
 */
export async function storePushResult(db: Db, sent: OwnItem[], result: PushResult) {
  const own = await findRows(
    db,
    versions,
    sent.map(({ id }) => id),
  );
  const changed: Version[] = [];
  const theirs: Item[] = [];
  const deletedParents: Item[] = [];

  for (const [index, item] of sent.entries()) {
    const ours = own.get(item.id);
    const overwritten = result.overwritten.find(({ id }) => id === item.id);
    const rival = overwritten && fromWire(overwritten.item);
    if (!ours) continue;

    if (result.accepted.includes(item.id)) {
      changed.push(accepted(ours, item));
      if (rival) await noteWin(db, item, rival);
      if (isParentTombstone(item)) deletedParents.push(item);
      continue;
    }
    if (ours.updatedAt !== item.updatedAt) continue;

    if (rival) {
      // A parent's tombstone is left to the pull, which brings it with what it had seen.
      if (!isParentTombstone(rival) || isParentTombstone(item)) theirs.push(rival);
    } else if (result.rejected.some(({ id, clockAhead }) => id === item.id && clockAhead)) {
      changed.push(redated(item, Date.parse(result.serverTime) + index));
    } else {
      changed.push({ ...ours, syncState: "error" });
    }
  }

  await putRows(db, versions, changed);
  await adoptItems(db, theirs, own);
  // A restored server may have sent children since the parent was deleted here.
  for (const { kind, id } of deletedParents) await dropContent(db, kind, id);
  // What was in a class or subject that comes back has to be fetched again.
  if (theirs.some((item) => isListed(item) && own.get(item.id)?.deleted)) await beginRestore(db);
  return theirs.length > 0 || deletedParents.length > 0;
}

import { isFinal } from "@desktally/core/sync/items";
import { fromWire, type PullResult } from "@desktally/core/sync/wire";
import type { Db } from "../database";
import { findRows, putRows } from "../rows";
import { versions } from "../schema";
import { putSettings } from "../settings";
import { adoptItems } from "./adopt";

export async function storePulledPage(db: Db, page: PullResult, clockOffset: number) {
  const items = page.records.map(fromWire);
  const held = await findRows(
    db,
    versions,
    items.map(({ id }) => id),
  );
  const newer = [];
  for (const item of items) {
    const own = held.get(item.id);
    // An edit that still waits is left for the next push, where the server settles it.
    if (own && own.syncState !== "synced") continue;
    if (!own || isFinal(item) || item.updatedAt > own.updatedAt) newer.push(item);
    // Only a server restored from a backup can be behind, and it gets this version again.
    else if (item.updatedAt < own.updatedAt)
      await putRows(db, versions, [{ ...own, syncState: "pending" }]);
  }
  await adoptItems(db, newer);
  await putSettings(db, {
    cursor: page.next,
    clockOffset,
    ...(!page.more && { lastSyncAt: Date.now() }),
  });
}

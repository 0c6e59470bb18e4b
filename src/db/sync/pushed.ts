import { MAX_AHEAD_MS, stampAfter } from "@desktally/core/sync/clock";
import { isFinal, type Item } from "@desktally/core/sync/items";
import { fromWire, type PushResult } from "@desktally/core/sync/wire";
import type { Db } from "../database";
import { findRows, putRows } from "../rows";
import { versions } from "../schema";
import { putSettings } from "../settings";
import { adoptItems } from "./adopt";
import { noteConflict } from "./notices";

type Version = typeof versions.$inferSelect;

/** Dates an edit anew after the server found it ahead, still later than any version the server may hold. */
function restamped(version: Version, serverNow: number): Version {
  const superseded = version.superseded.filter((time) => time <= serverNow + MAX_AHEAD_MS);
  const updatedAt = stampAfter(serverNow, Math.max(version.baseUpdatedAt ?? 0, ...superseded));
  return { ...version, superseded, updatedAt };
}

/** Follows the server's verdict on each `sent` item. One that was edited again meanwhile stays pending. */
export async function storePushResult(
  db: Db,
  sent: Item[],
  result: PushResult,
  clockOffset: number,
) {
  const held = await findRows(
    db,
    versions,
    sent.map(({ id }) => id),
  );
  const changed: Version[] = [];
  const theirs = new Map<string, Item>();

  for (const item of sent) {
    const own = held.get(item.id);
    if (!own) continue;
    const unchanged = own.updatedAt === item.updatedAt;
    const rejected = result.rejected.find(({ id }) => id === item.id);
    const overwritten = result.overwritten.find(({ id }) => id === item.id);

    if (result.accepted.includes(item.id)) {
      changed.push({
        ...own,
        baseUpdatedAt: item.updatedAt,
        superseded: [],
        syncState: unchanged ? "synced" : "pending",
      });
    } else if (rejected && unchanged) {
      changed.push(
        rejected.clockAhead
          ? restamped(own, Date.parse(result.serverTime))
          : { ...own, syncState: "error" },
      );
    }

    if (!overwritten) continue;
    const rival = fromWire(overwritten.item);
    const lost = overwritten.kept === "server";
    if (lost && !unchanged && !isFinal(rival)) continue;
    if (lost) theirs.set(rival.id, rival);
    // A parent's tombstone has a notice of its own, and this device's earlier version is no rival.
    if (overwritten.conflict && rival.id === item.id && !own.superseded.includes(rival.updatedAt)) {
      await noteConflict(db, item, rival, overwritten.kept);
    }
  }

  await putRows(db, versions, changed);
  await adoptItems(db, [...theirs.values()]);
  await putSettings(db, { clockOffset });
}

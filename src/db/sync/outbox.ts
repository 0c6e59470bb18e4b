import { KINDS } from "@desktally/core/entities";
import type { Item } from "@desktally/core/sync/items";
import { and, count, eq, inArray } from "drizzle-orm";
import { TABLES } from "../contents";
import type { Db } from "../database";
import { findRows } from "../rows";
import { versions } from "../schema";
import { getSetting, putSettings } from "../settings";

export const isUnsynced = inArray(versions.syncState, ["pending", "error"]);

/** Ids, parents first and then oldest first, so that a restore shows classes before their records. */
export async function listUnsynced(db: Db) {
  const rows = await db
    .select({ id: versions.id, kind: versions.kind })
    .from(versions)
    .where(isUnsynced)
    .orderBy(versions.updatedAt);
  return KINDS.flatMap((kind) => rows.filter((row) => row.kind === kind).map(({ id }) => id));
}

export async function countUnsynced(db: Db) {
  const [row] = await db.select({ total: count() }).from(versions).where(isUnsynced);
  return row!.total;
}

export async function loadUnsynced(db: Db, ids: string[]) {
  const rows = [...(await findRows(db, versions, ids)).values()];
  const items: Item[] = [];
  for (const kind of KINDS) {
    const waiting = rows.filter((row) => row.kind === kind && row.syncState !== "synced");
    const contents = await findRows(
      db,
      TABLES[kind],
      waiting.map(({ id }) => id),
    );
    for (const { id, updatedAt, baseUpdatedAt } of waiting) {
      items.push({ kind, id, updatedAt, baseUpdatedAt, content: contents.get(id) ?? null } as Item);
    }
  }
  return items;
}

export async function markFailed(db: Db) {
  await db.update(versions).set({ syncState: "error" }).where(eq(versions.syncState, "pending"));
}

export async function hasSyncedRecord(db: Db) {
  const synced = and(eq(versions.syncState, "synced"), eq(versions.kind, "record"));
  return (await db.select({ id: versions.id }).from(versions).where(synced).limit(1)).length > 0;
}

/** Makes everything wait to be sent to `account`, and fetched from it. */
export async function startOver(db: Db, account: string | null) {
  const same = account === (await getSetting(db, "account"));
  await db.update(versions).set({ syncState: "pending", baseUpdatedAt: same ? undefined : null });
  await putSettings(db, { account, cursor: null, lastSyncAt: null });
}

import { and, count, eq, inArray, min, ne, type SQL } from "drizzle-orm";
import { withContents, type Version } from "../contents";
import type { Db } from "../database";
import { findRows } from "../rows";
import { versions } from "../schema";

export const isUnsynced = inArray(versions.syncState, ["pending", "error"]);

/** A restore then shows classes before their records, and a class is deleted after what was in it. */
function sendingRank({ kind, deleted }: Pick<Version, "kind" | "deleted">) {
  if (kind === "record") return 0;
  const distance = kind === "class" ? 2 : 1;
  return deleted ? distance : -distance;
}

/** Ids in the order to send them. */
export async function listUnsynced(db: Db) {
  const rows = await db
    .select({ id: versions.id, kind: versions.kind, deleted: versions.deleted })
    .from(versions)
    .where(isUnsynced)
    .orderBy(versions.updatedAt);
  return rows.sort((a, b) => sendingRank(a) - sendingRank(b)).map(({ id }) => id);
}

export async function summariseUnsynced(db: Db) {
  const [row] = await db
    .select({ waiting: count(), waitingSince: min(versions.waitingSince) })
    .from(versions)
    .where(isUnsynced);
  return row!;
}

export async function isDeletingParent(db: Db) {
  const tombstones = and(isUnsynced, eq(versions.deleted, true), ne(versions.kind, "record"));
  return (
    (await db.select({ id: versions.id }).from(versions).where(tombstones).limit(1)).length > 0
  );
}

export async function loadUnsynced(db: Db, ids: string[]) {
  const rows = await findRows(db, versions, ids);
  const waiting = ids
    .flatMap((id) => rows.get(id) ?? [])
    .filter((row) => row.syncState !== "synced");
  return withContents(db, waiting);
}

/** Offers the server once more the synced versions that `which` matches, or all of them. */
export async function sendAgain(db: Db, which?: SQL) {
  await db
    .update(versions)
    .set({ syncState: "pending", waitingSince: Date.now() })
    .where(and(eq(versions.syncState, "synced"), which));
}

export async function markFailed(db: Db) {
  await db.update(versions).set({ syncState: "error" }).where(eq(versions.syncState, "pending"));
}

export async function hasSyncedRecord(db: Db) {
  const synced = and(eq(versions.syncState, "synced"), eq(versions.kind, "record"));
  return (await db.select({ id: versions.id }).from(versions).where(synced).limit(1)).length > 0;
}

import type { Entities, Kind } from "@desktally/core/entities";
import { stampAfter } from "@desktally/core/sync/clock";
import { dropContent, TABLES } from "./contents";
import type { Db } from "./database";
import { findRow, putRows } from "./rows";
import { versions } from "./schema";
import { getSetting } from "./settings";

// Every change that the teacher makes to a class, subject or record passes through this file.

interface Manner {
  /** Dates the change just after the last version, so that any real edit on another device beats it. */
  minor?: boolean;
}

async function stamp(db: Db, kind: Kind, id: string, deleted: boolean, { minor }: Manner = {}) {
  const now = minor ? 0 : Date.now() + (await getSetting(db, "clockOffset"));
  const last = await findRow(db, versions, id);
  await putRows(db, versions, [
    {
      id,
      kind,
      deleted,
      updatedAt: stampAfter(now, last?.updatedAt ?? null),
      baseUpdatedAt: last?.baseUpdatedAt ?? null,
      superseded: last && last.syncState !== "synced" ? [...last.superseded, last.updatedAt] : [],
      syncState: "pending",
    },
  ]);
}

export async function putEntity<K extends Kind>(
  db: Db,
  kind: K,
  entity: Entities[K],
  manner?: Manner,
) {
  await putRows(db, TABLES[kind as Kind], [entity]);
  await stamp(db, kind, entity.id, false, manner);
}

export async function requireEntity<K extends Kind>(db: Db, kind: K, id: string) {
  const entity = await findRow(db, TABLES[kind as Kind], id);
  if (!entity) throw new Error(`This ${kind} has been deleted.`);
  return entity as Entities[K];
}

/** Changes some fields. A change to nothing makes no new version, so it can outdate no other edit. */
export async function patchEntity<K extends Kind>(
  db: Db,
  kind: K,
  id: string,
  patch: Partial<Entities[K]>,
  manner?: Manner,
) {
  const before = await requireEntity(db, kind, id);
  const after = { ...before, ...patch };
  if (JSON.stringify(after) !== JSON.stringify(before)) await putEntity(db, kind, after, manner);
}

export async function removeEntity(db: Db, kind: Kind, id: string) {
  await dropContent(db, kind, id);
  await stamp(db, kind, id, true);
}

import type { Entities, Kind, ListedKind } from "@desktally/core/entities";
import { memoryOf } from "@desktally/core/sync/deletion";
import { differingFields, unchangedEditTimes } from "@desktally/core/sync/fields";
import type { ListedItem } from "@desktally/core/sync/items";
import { versionAfter } from "@desktally/core/sync/lineage";
import { dropContent, loadFamily, TABLES, type Version } from "./contents";
import type { Db } from "./database";
import { findRow, putRows } from "./rows";
import { versions } from "./schema";
import { newVersionTime } from "./clock";
import { setChildrenAside } from "./sync/deleted-children";

// Every change that the teacher makes to a class, subject or record passes through this file.

async function nextVersion(
  db: Db,
  kind: Kind,
  id: string,
  last: Version | undefined,
): Promise<Version> {
  return {
    id,
    kind,
    deleted: false,
    ...versionAfter(last ? [last] : [], await newVersionTime(db)),
    baseUpdatedAt: last?.baseUpdatedAt ?? null,
    editedAt: {},
    madeHere: true,
    serverUpdatedAt: last?.serverUpdatedAt ?? null,
    syncState: "pending",
    waitingSince: last?.waitingSince ?? Date.now(),
  };
}

/** Adds a class or subject, or saves a record. */
export async function putEntity<K extends Kind>(db: Db, kind: K, entity: Entities[K]) {
  const version = await nextVersion(db, kind, entity.id, await findRow(db, versions, entity.id));
  await putRows(db, TABLES[kind as Kind], [entity]);
  await putRows(db, versions, [version]);
}

export async function requireEntity<K extends Kind>(db: Db, kind: K, id: string) {
  const entity = await findRow(db, TABLES[kind as Kind], id);
  if (!entity) throw new Error(`This ${kind} has been deleted.`);
  return entity as Entities[K];
}

/** Changes some fields of a class or subject. The others keep their edit times, and so undo nothing. */
export async function patchEntity<K extends ListedKind>(
  db: Db,
  kind: K,
  id: string,
  patch: Partial<Entities[K]>,
) {
  const before = await requireEntity(db, kind, id);
  const after = { ...before, ...patch };
  const edited = differingFields(before, after);
  if (edited.length === 0) return;

  const last = await findRow(db, versions, id);
  const version = await nextVersion(db, kind, id, last);
  version.editedAt = unchangedEditTimes({ ...last, content: before } as ListedItem);
  for (const field of edited) version.editedAt[field] = version.updatedAt;
  await putRows(db, TABLES[kind as ListedKind], [after]);
  await putRows(db, versions, [version]);
}

export async function removeEntity(db: Db, kind: Kind, id: string) {
  const last = await findRow(db, versions, id);
  if (!last || last.deleted) return;
  const tombstone = { ...(await nextVersion(db, kind, id, last)), deleted: true };
  if (kind !== "record") {
    const family = await loadFamily(db, kind, id);
    Object.assign(tombstone, memoryOf(family), { editedAt: { deleted: tombstone.updatedAt } });
    await setChildrenAside(db, id, family);
  }
  await dropContent(db, kind, id);
  await putRows(db, versions, [tombstone]);
}

import { newId, type ClassRoom, type ListedKind } from "@desktally/core/entities";
import { max } from "drizzle-orm";
import { TABLES } from "./contents";
import type { Db } from "./database";
import { patchEntity, putEntity, requireEntity } from "./edits";
import { classes, subjects } from "./schema";

export type ClassFields = Omit<ClassRoom, "id" | "order" | "archived" | "createdAt">;

/** Two phones can give out the same position; the id settles it alike on both. */
export const listClassesAndSubjects = async (db: Db) => ({
  classes: await db.select().from(classes).orderBy(classes.order, classes.id),
  subjects: await db.select().from(subjects).orderBy(subjects.order, subjects.id),
});

async function newEntry(db: Db, kind: ListedKind) {
  const [row] = await db.select({ last: max(TABLES[kind].order) }).from(TABLES[kind]);
  return { id: newId(), order: (row?.last ?? -1) + 1, archived: false };
}

export async function addSubject(db: Db, classId: string, name: string) {
  await requireEntity(db, "class", classId);
  await putEntity(db, "subject", { ...(await newEntry(db, "subject")), classId, name });
}

export async function addClass(db: Db, fields: ClassFields, subjectNames: readonly string[]) {
  const entry = await newEntry(db, "class");
  await putEntity(db, "class", { ...fields, ...entry, createdAt: new Date().toISOString() });
  for (const name of subjectNames) await addSubject(db, entry.id, name);
}

export async function arrange(db: Db, kind: ListedKind, ids: readonly string[]) {
  for (const [order, id] of ids.entries())
    await patchEntity(db, kind, id, { order }, { minor: true });
}

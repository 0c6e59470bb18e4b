import { isActive, newId, type ClassRoom, type ListedKind } from "@desktally/core/entities";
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

/** Moves a class one place among the active classes, or a subject among those of its class. */
export async function moveEntry(db: Db, id: string, step: 1 | -1) {
  const lists = await listClassesAndSubjects(db);
  const classId = lists.subjects.find((subject) => subject.id === id)?.classId;
  const list = classId
    ? lists.subjects.filter((subject) => subject.classId === classId)
    : lists.classes;
  const ids = list.filter(isActive).map((entry) => entry.id);
  const from = ids.indexOf(id);
  if (from < 0 || !ids[from + step]) return;
  ids.splice(from + step, 0, ...ids.splice(from, 1));
  for (const [order, entryId] of ids.entries())
    await patchEntity(db, classId ? "subject" : "class", entryId, { order }, { minor: true });
}

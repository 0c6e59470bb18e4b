import { isActive, newId, type ClassFields, type ListedKind } from "@desktally/core/entities";
import { withLabels } from "@desktally/core/labels";
import { freshNames, nameKey, takenNames } from "@desktally/core/names";
import { eq, max } from "drizzle-orm";
import { TABLES } from "./contents";
import type { Db } from "./database";
import { patchEntity, putEntity, requireEntity } from "./edits";
import { classes, subjects } from "./schema";

/** Two phones can give out the same position; the id settles it alike on both. */
export const listClassesAndSubjects = async (db: Db) => ({
  classes: await db.select().from(classes).orderBy(classes.order, classes.id),
  subjects: await db.select().from(subjects).orderBy(subjects.order, subjects.id),
});

export async function listLabelled(db: Db) {
  const lists = await listClassesAndSubjects(db);
  return { classes: withLabels(lists.classes), subjects: withLabels(lists.subjects) };
}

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
  return entry.id;
}

/** Archives a class, and adds another in its place. */
export async function replaceClass(
  db: Db,
  oldId: string,
  fields: ClassFields,
  subjectNames: readonly string[],
) {
  const { order } = await requireEntity(db, "class", oldId);
  await patchEntity(db, "class", oldId, { archived: true });
  const id = await addClass(db, fields, subjectNames);
  await patchEntity(db, "class", id, { order });
  return id;
}

/** Gives a class a subject in use by each name, restoring an archived one in place of making its twin. */
export async function ensureSubjects(db: Db, classId: string, names: readonly string[]) {
  const own = await db.select().from(subjects).where(eq(subjects.classId, classId));
  for (const name of freshNames(names, takenNames(own))) {
    const archived = own.find((subject) => nameKey(subject.name) === nameKey(name));
    if (archived) await patchEntity(db, "subject", archived.id, { archived: false });
    else await addSubject(db, classId, name);
  }
}

/** Every class if `id` is a class's, or else the subjects of its class. */
export async function listSiblings(db: Db, id: string) {
  const lists = await listClassesAndSubjects(db);
  const classId = lists.subjects.find((subject) => subject.id === id)?.classId;
  return classId ? lists.subjects.filter((subject) => subject.classId === classId) : lists.classes;
}

/** Moves a class or subject one place among its active siblings. */
export async function moveEntry(db: Db, id: string, step: 1 | -1) {
  const entries = (await listSiblings(db, id)).filter(isActive);
  const ids = entries.map((entry) => entry.id);
  const from = ids.indexOf(id);
  if (from < 0 || !ids[from + step]) return;
  ids.splice(from + step, 0, ...ids.splice(from, 1));
  const kind = "classId" in entries[from]! ? "subject" : "class";
  for (const [order, entryId] of ids.entries()) await patchEntity(db, kind, entryId, { order });
}

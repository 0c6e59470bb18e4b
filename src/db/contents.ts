import { KINDS, type Kind, type ListedKind } from "@desktally/core/entities";
import type { Item } from "@desktally/core/sync/items";
import { eq, inArray, or, type SQL } from "drizzle-orm";
import type { Db } from "./database";
import { findRows, putRows } from "./rows";
import { classes, drafts, records, subjects, versions } from "./schema";

export const TABLES = { class: classes, subject: subjects, record: records };
const PARENT_KEYS = { class: "classId", subject: "subjectId" } as const;

export type Version = typeof versions.$inferSelect;
/** This device's version of an item, with where it stands with the server. */
export type OwnItem = Item & Version;

export const isDraftUnder = (kind: ListedKind, id: string) => eq(drafts[PARENT_KEYS[kind]], id);

function childTables(kind: ListedKind, id: string) {
  const ofRecords = { table: records, belongs: eq(records[PARENT_KEYS[kind]], id) };
  const ofSubjects = { table: subjects, belongs: eq(subjects.classId, id) };
  return kind === "class" ? [ofRecords, ofSubjects] : [ofRecords];
}

/** Matches the versions of a class's or subject's children. */
const isVersionUnder = (db: Db, kind: ListedKind, id: string) =>
  or(
    ...childTables(kind, id).map(({ table, belongs }) =>
      inArray(versions.id, db.select({ id: table.id }).from(table).where(belongs)),
    ),
  );

/** Matches the versions of a class or subject and of everything under it. */
export const isInFamily = (db: Db, kind: ListedKind, id: string) =>
  or(eq(versions.id, id), isVersionUnder(db, kind, id)) as SQL;

export async function withContents(db: Db, rows: Version[]): Promise<OwnItem[]> {
  const idsOf = (kind: Kind) =>
    rows.filter((row) => row.kind === kind && !row.deleted).map(({ id }) => id);
  const contents = {
    class: await findRows(db, classes, idsOf("class")),
    subject: await findRows(db, subjects, idsOf("subject")),
    record: await findRows(db, records, idsOf("record")),
  };
  return rows.map(({ kind, ...row }): OwnItem => {
    if (kind === "class") return { kind, ...row, content: contents.class.get(row.id) ?? null };
    if (kind === "subject") return { kind, ...row, content: contents.subject.get(row.id) ?? null };
    return { kind, ...row, content: contents.record.get(row.id) ?? null };
  });
}

export const loadFamily = async (db: Db, kind: ListedKind, id: string) =>
  withContents(
    db,
    await db
      .select()
      .from(versions)
      .where(isInFamily(db, kind, id)),
  );

export async function putContents(db: Db, items: Item[]) {
  for (const kind of KINDS) {
    const contents = items.flatMap((item) => (item.kind === kind && item.content) || []);
    await putRows(db, TABLES[kind], contents);
  }
}

/** Removes an entity's content. Its children go without tombstones, since its own speaks for them. */
export async function dropContent(db: Db, kind: Kind, id: string) {
  await db.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
  if (kind === "record") return;

  await db.delete(drafts).where(isDraftUnder(kind, id));
  await db.delete(versions).where(isVersionUnder(db, kind, id));
  for (const { table, belongs } of childTables(kind, id)) await db.delete(table).where(belongs);
}

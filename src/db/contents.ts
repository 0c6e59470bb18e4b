import type { Kind } from "@desktally/core/entities";
import { eq, inArray } from "drizzle-orm";
import type { Db } from "./database";
import { classes, drafts, records, subjects, versions } from "./schema";

export const TABLES = { class: classes, subject: subjects, record: records };
export const PARENT_KEYS = { class: "classId", subject: "subjectId" } as const;

/** Removes an entity's content. Its children go without tombstones, since its own speaks for them. */
export async function dropContent(db: Db, kind: Kind, id: string) {
  await db.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
  if (kind === "record") return;

  const key = PARENT_KEYS[kind];
  await db.delete(drafts).where(eq(drafts[key], id));
  const children = [
    { table: records, belongs: eq(records[key], id) },
    ...(kind === "class" ? [{ table: subjects, belongs: eq(subjects.classId, id) }] : []),
  ];
  for (const { table, belongs } of children) {
    await db
      .delete(versions)
      .where(inArray(versions.id, db.select({ id: table.id }).from(table).where(belongs)));
    await db.delete(table).where(belongs);
  }
}

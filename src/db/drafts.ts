import { recordIdOf, type Slot } from "@desktally/core/entities";
import { eq } from "drizzle-orm";
import type { Db } from "./database";
import { findRow, putRows } from "./rows";
import { drafts } from "./schema";

export type Draft = typeof drafts.$inferSelect;

export function listDraftSlots(db: Db) {
  const { id, classId, subjectId, date } = drafts;
  return db.select({ id, classId, subjectId, date }).from(drafts).orderBy(date);
}

export const findDraft = (db: Db, slot: Slot) => findRow(db, drafts, recordIdOf(slot));

export const putDraft = (db: Db, draft: Omit<Draft, "id" | "spared">) =>
  putRows(db, drafts, [{ ...draft, id: recordIdOf(draft), spared: false }]);

export async function dropDraft(db: Db, slot: Slot) {
  await db.delete(drafts).where(eq(drafts.id, recordIdOf(slot)));
}

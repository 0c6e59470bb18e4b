import type { DayRange } from "@desktally/core/days";
import {
  makeRecord,
  recordIdOf,
  slotOf,
  type CheckRecord,
  type Slot,
} from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import { and, between, count, desc, eq, getTableColumns, max } from "drizzle-orm";
import type { Db } from "./database";
import { dropDraft, findDraft, putDraft } from "./drafts";
import { putEntity, removeEntity, requireEntity } from "./edits";
import { findRow } from "./rows";
import { classes, records, subjects, versions } from "./schema";

export interface RecordFilter {
  classId?: string;
  subjectId?: string | null;
  range?: DayRange;
}

const matching = ({ classId, subjectId, range }: RecordFilter) =>
  and(
    classId ? eq(records.classId, classId) : undefined,
    subjectId ? eq(records.subjectId, subjectId) : undefined,
    range && between(records.date, range.start, range.end),
  );

/** A record that sync brought ahead of its subject stays out of sight until the subject arrives. */
const ofKnownSubject = and(
  eq(subjects.id, records.subjectId),
  eq(subjects.classId, records.classId),
);

/** Newest day first, then in subject order. */
export const listRecords = (db: Db, filter: RecordFilter) =>
  db
    .select(getTableColumns(records))
    .from(records)
    .innerJoin(subjects, ofKnownSubject)
    .where(matching(filter))
    .orderBy(desc(records.date), subjects.order, subjects.id);

/** By record id. */
export async function listSyncStates(db: Db, filter: RecordFilter) {
  const rows = await db
    .select({ id: records.id, syncState: versions.syncState })
    .from(records)
    .innerJoin(versions, eq(versions.id, records.id))
    .where(matching(filter));
  return Object.fromEntries(rows.map(({ id, syncState }) => [id, syncState]));
}

export async function countRecords(db: Db, filter: RecordFilter) {
  const [row] = await db
    .select({ total: count() })
    .from(records)
    .innerJoin(subjects, ofKnownSubject)
    .where(matching(filter));
  return row!.total;
}

export const findRecord = (db: Db, slot: Slot) => findRow(db, records, recordIdOf(slot));

export async function saveRecord(db: Db, record: CheckRecord) {
  const parents = await db
    .select({ id: subjects.id })
    .from(subjects)
    .innerJoin(classes, eq(classes.id, subjects.classId))
    .where(eq(subjects.id, record.subjectId));
  if (parents.length === 0) throw new Error("This class or subject has been deleted.");
  await putEntity(db, "record", record);
}

/** The saved and the unsaved marks that a move would replace. */
export interface MoveLoss {
  saved?: Seats;
  unsaved?: Seats;
}

/** Refiles a record and its draft. If that would lose other than was `agreed`, it returns the loss instead. */
export async function moveRecord(
  db: Db,
  id: string,
  to: Slot,
  agreed: MoveLoss = {},
): Promise<MoveLoss | null> {
  if (id === recordIdOf(to)) return null;
  const record = await requireEntity(db, "record", id);
  const draft = await findDraft(db, record);
  const saved = (await findRecord(db, to))?.seats;
  const unsaved = draft && (await findDraft(db, to))?.seats;
  if ((saved && saved !== agreed.saved) || (unsaved && unsaved !== agreed.unsaved))
    return { saved, unsaved };

  await saveRecord(db, makeRecord(to, record.seats, record.source));
  await removeEntity(db, "record", id);
  if (draft) {
    await dropDraft(db, draft);
    await putDraft(db, { ...draft, ...slotOf(to) });
  }
  return null;
}

export async function lastCheckedDay(db: Db, classId: string) {
  const [row] = await db
    .select({ day: max(records.date) })
    .from(records)
    .where(matching({ classId }));
  return row!.day;
}

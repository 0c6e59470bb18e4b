import type { DayRange } from "@desktally/core/days";
import { makeRecord, recordIdOf, type CheckRecord, type Slot } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import { and, between, count, desc, eq, getTableColumns, max } from "drizzle-orm";
import type { Db } from "./database";
import { putEntity, removeEntity, requireEntity } from "./edits";
import { findRow } from "./rows";
import { records, subjects, versions } from "./schema";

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

/**
 * Writes a record, over nothing or over the seats that the teacher agreed to replace. If the slot
 * holds any other record, nothing is written and that record is returned.
 */
export async function saveRecord(db: Db, record: CheckRecord, replacing: Seats | null) {
  await requireEntity(db, "class", record.classId);
  await requireEntity(db, "subject", record.subjectId);
  const stored = await findRow(db, records, record.id);
  if (stored && stored.seats !== replacing) return stored;
  await putEntity(db, "record", record);
  return null;
}

/** Refiles a record under another slot, on the terms of `saveRecord`. */
export async function moveRecord(db: Db, id: string, to: Slot, replacing: Seats | null) {
  if (id === recordIdOf(to)) return null;
  const { seats, source } = await requireEntity(db, "record", id);
  const obstacle = await saveRecord(db, makeRecord(to, seats, source), replacing);
  if (!obstacle) await removeEntity(db, "record", id);
  return obstacle;
}

export async function lastCheckedDay(db: Db, classId: string) {
  const [row] = await db
    .select({ day: max(records.date) })
    .from(records)
    .where(matching({ classId }));
  return row!.day;
}

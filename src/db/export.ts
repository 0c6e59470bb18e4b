import { recordsToCsv } from "@desktally/core/export/csv";
import { csvFileName } from "@desktally/core/export/file-name";
import { listClassesAndSubjects } from "./classes";
import type { Db } from "./database";
import { requireEntity } from "./edits";
import { listRecords, type RecordFilter } from "./records";

/** The CSV file for a class and range, or null if no record matches. */
export async function buildExport(db: Db, filter: Required<RecordFilter>) {
  const records = await listRecords(db, filter);
  if (records.length === 0) return null;
  const { name } = await requireEntity(db, "class", filter.classId);
  const { subjects } = await listClassesAndSubjects(db);
  const subjectName = subjects.find(({ id }) => id === filter.subjectId)?.name ?? null;
  return {
    fileName: csvFileName(name, subjectName, filter.range),
    text: recordsToCsv(name, subjects, records),
  };
}

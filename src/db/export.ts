import { seatTotalsToCsv } from "@desktally/core/export/by-seat";
import { recordsToCsv } from "@desktally/core/export/csv";
import { csvFileName, type Grouping } from "@desktally/core/export/file-name";
import { listLabelled } from "./classes";
import type { Db } from "./database";
import { listRecords, type RecordFilter } from "./records";

/** The CSV file for a class and range, or null if no record matches. */
export async function buildExport(
  db: Db,
  filter: Required<RecordFilter>,
  grouping: Grouping = "day",
) {
  const { classId, subjectId, range } = filter;
  const records = await listRecords(db, filter);
  const lists = await listLabelled(db);
  const className = lists.classes.find(({ id }) => id === classId)?.exportName;
  if (!className || records.length === 0) return null;

  const subjects = lists.subjects
    .filter((subject) => subject.classId === classId)
    .map(({ id, exportName }) => ({ id, name: exportName }));
  const subjectName = subjects.find(({ id }) => id === subjectId)?.name ?? null;
  return {
    fileName: csvFileName(className, subjectName, range, grouping),
    text:
      grouping === "day"
        ? recordsToCsv(className, subjects, records)
        : seatTotalsToCsv(className, subjects, records, { range, overall: !subjectId }),
  };
}

import type { CheckRecord, Slot } from "@desktally/core/entities";
import { removeEntity } from "../db/edits";
import { buildExport } from "../db/export";
import {
  countRecords,
  lastCheckedDay,
  listRecords,
  moveRecord,
  type MoveLoss,
  type RecordFilter,
} from "../db/records";
import { openCheck } from "./check";
import type { Storage } from "./storage";

export type { MoveLoss };

/** What the teacher does with records, and the readings that those actions ask about. */
export function createRecordActions(storage: Storage) {
  const { read, write } = storage;
  return {
    openCheck: (slot: Slot) => openCheck(storage, slot),

    /** Returns the marks that are in the way, unless the teacher has `agreed` to lose them. */
    move: (record: CheckRecord, to: Slot, agreed?: MoveLoss) =>
      write((db) => moveRecord(db, record.id, to, agreed), {
        syncs: true,
        outdates: [record, to, "drafts"],
      }),

    remove: (record: CheckRecord) =>
      write((db) => removeEntity(db, "record", record.id), { syncs: true, outdates: [record] }),

    list: (filter: RecordFilter) => read((db) => listRecords(db, filter)),
    count: (filter: RecordFilter) => read((db) => countRecords(db, filter)),
    lastCheckedDay: (classId: string) => read((db) => lastCheckedDay(db, classId)),
    buildExport: (filter: Required<RecordFilter>) => read((db) => buildExport(db, filter)),
  };
}

import type { CheckRecord, Slot } from "@desktally/core/entities";
import type { Grouping } from "@desktally/core/export/file-name";
import type { Roster } from "@desktally/core/roster";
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
import { openCheck, openHeldCheck } from "./check";
import { startHandIns } from "./handIns";
import type { Storage } from "./storage";

export type { MoveLoss };

/** What the teacher does with records, and the readings that those actions ask about. */
export function createRecordActions(storage: Storage) {
  const { read, write } = storage;
  return {
    openCheck: (slot: Slot, roster: Roster) => openCheck(storage, slot, roster),
    openHeldCheck: (slot: Slot, roster: Roster) => openHeldCheck(storage, slot, roster),

    /** Returns the marks that are in the way, unless the teacher has `agreed` to lose them. */
    move: (record: CheckRecord, to: Slot, agreed?: MoveLoss) =>
      write((db) => moveRecord(db, record.id, to, agreed), {
        syncs: true,
        outdates: [record, to, "drafts"],
      }),

    remove: (record: CheckRecord) =>
      write((db) => removeEntity(db, "record", record.id), { syncs: true, outdates: [record] }),

    startHandIns: () => startHandIns(storage),

    list: (filter: RecordFilter) => read((db) => listRecords(db, filter)),
    count: (filter: RecordFilter) => read((db) => countRecords(db, filter)),
    lastCheckedDay: (classId: string) => read((db) => lastCheckedDay(db, classId)),
    buildExport: (filter: Required<RecordFilter>, grouping: Grouping) =>
      read((db) => buildExport(db, filter, grouping)),
  };
}

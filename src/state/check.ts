import { makeRecord, type Slot } from "@desktally/core/entities";
import { blankSeats, type Seats } from "@desktally/core/seats";
import { dropDraft, findDraft, putDraft } from "../db/drafts";
import { requireEntity } from "../db/edits";
import { findRecord, saveRecord } from "../db/records";
import type { Effects, Storage } from "./storage";

const DRAFT: Effects = { syncs: false, outdates: ["drafts"] };

/** One check from opening to saving, with a draft of its marks kept in between. */
export async function openCheck({ read, write }: Storage, slot: Slot) {
  const { record, draft, untouched } = await read(async (db) => {
    const record = await findRecord(db, slot);
    const untouched = record?.seats ?? blankSeats(await requireEntity(db, "class", slot.classId));
    return { record, untouched, draft: await findDraft(db, slot) };
  });
  const saved = record?.seats ?? null;
  const resumed = draft?.seats === untouched ? undefined : draft;
  let startedFrom = resumed ? resumed.startedFrom : saved;
  const discard = () => write((db) => dropDraft(db, slot), DRAFT);
  if (draft && !resumed) await discard();

  return {
    record,
    /** The seats with nothing unsaved. */
    untouched,
    initial: resumed?.seats ?? untouched,
    discard,
    /** Whether a record with these seats is other than the one that the marks started from. */
    isOutdatedBy: (seats: Seats | null) => seats !== startedFrom,
    /** Whether the record that the marks started from has since been moved or deleted. */
    hasLostRecord: async () => startedFrom !== null && !(await read((db) => findRecord(db, slot))),
    /** The teacher has seen the record as it is now. */
    acknowledge: () => void (startedFrom = saved),
    keep: (seats: Seats) =>
      seats === untouched
        ? discard()
        : write((db) => putDraft(db, { ...slot, seats, startedFrom }), DRAFT),
    /** Returns the record that is in the way, if any. One with the very same marks is left alone. */
    save: (seats: Seats, replacing: Seats | null) =>
      write(
        async (db) => {
          const obstacle = await saveRecord(db, makeRecord(slot, seats, "teacher"), replacing);
          if (obstacle && obstacle.seats !== seats) return obstacle;
          await dropDraft(db, slot);
          return null;
        },
        { syncs: true, outdates: [slot, "drafts"] },
      ),
  };
}

export type OpenCheck = Awaited<ReturnType<typeof openCheck>>;

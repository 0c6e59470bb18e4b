import { makeRecord, type CheckRecord, type Slot } from "@desktally/core/entities";
import { blankSeats, type Seats } from "@desktally/core/seats";
import { dropDraft, findDraft, putDraft } from "../db/drafts";
import { findRecord, listRecords, saveRecord } from "../db/records";
import type { Storage } from "./storage";

/** One check from opening to saving, with a draft of its marks kept in between. */
export async function openCheck({ lists, read, write }: Storage, slot: Slot) {
  const { classId, date } = slot;
  const { ofTheDay, draft } = await read(async (db) => ({
    ofTheDay: await listRecords(db, { classId, range: { start: date, end: date } }),
    draft: await findDraft(db, slot),
  }));
  const classRoom = lists.getState().classes.find(({ id }) => id === classId);
  if (!classRoom) throw new Error("This class has been deleted.");

  const record = ofTheDay.find(({ subjectId }) => subjectId === slot.subjectId);
  const saved = record?.seats ?? null;
  const untouched = saved ?? blankSeats(classRoom);
  const resumed = draft?.seats === untouched ? undefined : draft;
  let startedFrom = resumed ? resumed.startedFrom : saved;
  let hasDraft = !!draft;

  /** Only a draft's coming and going shows on another screen, not each mark in it. */
  function draftEffects(hasDraftNow: boolean) {
    const changed = hasDraft !== hasDraftNow;
    hasDraft = hasDraftNow;
    return { syncs: false, outdates: changed ? ["drafts" as const] : [] };
  }

  const discard = () =>
    write(
      (db) => dropDraft(db, slot),
      () => draftEffects(false),
    );
  if (draft && !resumed) await discard();

  return {
    record,
    /** The seats with nothing unsaved. */
    untouched,
    initial: resumed?.seats ?? untouched,
    discard,
    /** Whether a record with these seats is other than the one that the marks started from. */
    isOutdatedBy: (seats: Seats | null) => seats !== startedFrom,

    /** The teacher has seen the record as it is now. */
    acknowledge() {
      startedFrom = saved;
    },

    keep(seats: Seats) {
      if (seats === untouched) return discard();
      return write(
        (db) => putDraft(db, { ...slot, seats, startedFrom }),
        () => draftEffects(true),
      );
    },

    /**
     * Saves if that replaces nothing, or what the teacher `agreed` to. Otherwise it returns what
     * the slot holds: another record, or none where the marks started from one.
     */
    save: (seats: Seats, agreed?: Obstacle) =>
      write(
        async (db): Promise<Obstacle | null> => {
          const stored = await findRecord(db, slot);
          const isFree = agreed
            ? agreed.stored?.seats === stored?.seats
            : !stored && startedFrom === null;
          if (stored?.seats !== seats) {
            if (!isFree) return { stored };
            await saveRecord(db, makeRecord(slot, seats, "teacher"));
          }
          await dropDraft(db, slot);
          return null;
        },
        (obstacle) => ({ syncs: !obstacle, outdates: obstacle ? [] : [slot, "drafts"] }),
      ),
  };
}

export interface Obstacle {
  stored: CheckRecord | undefined;
}

export type OpenCheck = Awaited<ReturnType<typeof openCheck>>;

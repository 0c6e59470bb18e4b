import { makeRecord, type CheckRecord, type Slot } from "@desktally/core/entities";
import type { Roster } from "@desktally/core/roster";
import { blankSeats, type Seats } from "@desktally/core/seats";
import { dropDraft, findDraft, putDraft, type Draft } from "../db/drafts";
import { findRecord, listRecords, saveRecord } from "../db/records";
import type { Storage } from "./storage";

const dayOfClass = ({ classId, date }: Slot) => ({ classId, range: { start: date, end: date } });

export async function openCheck(storage: Storage, slot: Slot, roster: Roster) {
  const found = await storage.read(async (db) => ({
    ofTheDay: await listRecords(db, dayOfClass(slot)),
    draft: await findDraft(db, slot),
  }));
  const check = createCheck(storage, slot, roster, found);
  if (found.draft && check.initial === check.untouched) await check.discard();
  return check;
}

/** Opens a check at once, if it has no draft and a screen holds its day's records already. */
export function openHeldCheck(storage: Storage, slot: Slot, roster: Roster) {
  const held = storage.held();
  const ofTheDay = held?.records(dayOfClass(slot));
  const hasNoDraft = held
    ?.draftSlots()
    ?.every(({ subjectId, date }) => subjectId !== slot.subjectId || date !== slot.date);
  return ofTheDay && hasNoDraft ? createCheck(storage, slot, roster, { ofTheDay }) : undefined;
}

/** One check from opening to saving, with a draft of its marks kept in between. */
function createCheck(
  { write }: Storage,
  slot: Slot,
  roster: Roster,
  { ofTheDay, draft }: { ofTheDay: CheckRecord[]; draft?: Draft },
) {
  const record = ofTheDay.find(({ subjectId }) => subjectId === slot.subjectId);
  const saved = record?.seats ?? null;
  const untouched = saved ?? blankSeats(roster);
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

  return {
    record,
    /** The class's other records of that date. */
    others: ofTheDay.filter((other) => other !== record),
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

export type OpenCheck = ReturnType<typeof createCheck>;

import type { Slot } from "@desktally/core/entities";
import { HANDED_IN, type Outstanding } from "@desktally/core/owed";
import type { Status } from "@desktally/core/seats";
import { changeSeat } from "../db/hand-ins";
import type { Storage } from "./storage";

/** One round of ticking off. Each action changes the seat in all of its records, or in none. */
export function startHandIns({ write }: Storage) {
  /** The unsaved marks that hand-ins replaced, for taking those back. */
  const replaced = new Map<string, Status>();
  const keyOf = (seat: number, { subjectId, date }: Slot) => `${seat} ${subjectId} ${date}`;

  return function setHandedIn(seat: number, status: Outstanding, slots: Slot[], handedIn: boolean) {
    const done = HANDED_IN[status];
    return write(
      async (db) => {
        for (const slot of slots) {
          const key = keyOf(seat, slot);
          if (handedIn) {
            const unsaved = await changeSeat(db, slot, { seat, from: status, to: done });
            if (unsaved) replaced.set(key, unsaved);
          } else {
            await changeSeat(db, slot, { seat, from: done, to: status }, replaced.get(key));
            replaced.delete(key);
          }
        }
      },
      { syncs: true, outdates: [...slots, "drafts"] },
    );
  };
}

import type { Slot } from "@desktally/core/entities";
import type { Grant } from "@desktally/core/pairing/messages";
import { fitRoster } from "@desktally/core/roster";
import { rosterOf } from "@desktally/core/seats";
import type { Db } from "./database";
import { requireEntity } from "./edits";
import { findRecord } from "./records";

/** What a helper may count: the existing record's roster, or else the class's. */
export async function grantFor(db: Db, slot: Slot): Promise<Grant> {
  const classRoom = await requireEntity(db, "class", slot.classId);
  const record = await findRecord(db, slot);
  return {
    className: classRoom.name,
    subject: (await requireEntity(db, "subject", slot.subjectId)).name,
    date: slot.date,
    ...(record ? rosterOf(record.seats) : fitRoster(classRoom)),
    seatsPerRow: classRoom.seatsPerRow,
  };
}

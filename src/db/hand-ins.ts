import type { Slot } from "@desktally/core/entities";
import { stateAt, withStatus, type Status } from "@desktally/core/seats";
import type { Db } from "./database";
import { dropDraft, findDraft, putDraft } from "./drafts";
import { findRecord, saveRecord } from "./records";

export interface SeatChange {
  seat: number;
  from: Status;
  to: Status;
}

/**
 * Changes one seat of a record as it is stored now, and of its draft. A seat that has moved on is left.
 * Returns any unsaved mark that this replaced, which taking it back gives as `unsaved`.
 */
export async function changeSeat(
  db: Db,
  slot: Slot,
  { seat, from, to }: SeatChange,
  unsaved?: Status,
) {
  const record = await findRecord(db, slot);
  if (!record || stateAt(record.seats, seat) !== from) return undefined;
  const saved = withStatus(record.seats, seat, to);
  await saveRecord(db, { ...record, seats: saved, source: "teacher" });

  const draft = (await findDraft(db, slot)) ?? { ...record, startedFrom: record.seats };
  const seats = withStatus(draft.seats, seat, unsaved ?? to);
  const startedFrom = draft.startedFrom && withStatus(draft.startedFrom, seat, to);
  if (seats === saved) await dropDraft(db, slot);
  else await putDraft(db, { ...draft, seats, startedFrom });

  const replaced = stateAt(draft.seats, seat);
  return replaced === from || replaced === "vacant" ? undefined : replaced;
}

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

/** Changes one seat of a record as it is stored now, and of its draft. A seat that has moved on is left. */
export async function changeSeat(db: Db, slot: Slot, { seat, from, to }: SeatChange) {
  const record = await findRecord(db, slot);
  if (!record || stateAt(record.seats, seat) !== from) return;
  const saved = withStatus(record.seats, seat, to);
  await saveRecord(db, { ...record, seats: saved, source: "teacher" });

  const draft = await findDraft(db, slot);
  if (!draft) return;
  const seats = withStatus(draft.seats, seat, to);
  const startedFrom = draft.startedFrom && withStatus(draft.startedFrom, seat, to);
  if (seats === saved) await dropDraft(db, slot);
  else await putDraft(db, { ...draft, seats, startedFrom });
}

import { makeRecord } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { findRecord, saveRecord } from "../db/records";
import { getSetting, putSettings } from "../db/settings";
import type { HelperSession } from "../types/session";
import type { Storage } from "./storage";

/** Still taking helpers, or being counted. */
export const isLive = ({ state }: HelperSession) =>
  state === "open" || state === "awaitingApproval" || state === "granted";

/** The stored life of this device's one helper session, from opening to Confirm or Discard. */
export async function createSession(storage: Storage) {
  const atLaunch = await storage.read((db) => getSetting(db, "helperSession"));
  const store = createStore(() => ({ session: atLaunch }));
  const turn = new Mutex();

  /** Applies a change to the session as it is by then. One that `hasHappened` holds even if it cannot be stored. */
  const update = (
    change: (session: HelperSession) => HelperSession,
    { hasHappened = false } = {},
  ) =>
    turn.runExclusive(async () => {
      const before = store.getState().session!;
      const session = change(before);
      if (session === before) return;
      try {
        await storage.write((db) => putSettings(db, { helperSession: session }), {
          syncs: false,
          outdates: [],
        });
      } catch (error) {
        if (!hasHappened) throw error;
      }
      store.setState({ session });
    });

  /** A count that has arrived outlasts whatever happens to the link. */
  const noteWhileLive = (changes: Partial<HelperSession>) =>
    update((session) => (isLive(session) ? { ...session, ...changes } : session), {
      hasHappened: true,
    });

  return {
    store,
    noteWhileLive,
    begin: (session: HelperSession) => update(() => session),
    cancel: () => noteWhileLive({ state: "cancelled" }),
    dismissEnding: () => update((session) => ({ ...session, endedUnnoticed: false })),
    discard: () => update((session) => ({ ...session, state: "discarded", submission: null })),

    receive: (sessionId: string, seats: Seats, helperDeviceName: string) =>
      update((session) => {
        // A count that came in time may find room on the device only after the session's end.
        if (session.id !== sessionId || !(isLive(session) || session.endedUnnoticed))
          throw new Error("The session has ended.");
        const submission = { seats, reviewed: seats, helperDeviceName, submittedAt: Date.now() };
        return { ...session, state: "submitted", endedUnnoticed: false, submission };
      }),

    revise: (reviewed: Seats) =>
      update((session) =>
        session.submission
          ? { ...session, submission: { ...session.submission, reviewed } }
          : session,
      ),

    /** Makes the count the official record. Returns any other saved marks than the teacher `agreed` to replace. */
    confirm: (seats: Seats, agreed?: Seats) =>
      turn.runExclusive(async () => {
        const session: HelperSession = {
          ...store.getState().session!,
          state: "confirmed",
          submission: null,
        };
        const obstacle = await storage.write(
          async (db) => {
            const saved = (await findRecord(db, session.slot))?.seats;
            if (saved && saved !== seats && saved !== agreed) return saved;
            await saveRecord(db, makeRecord(session.slot, seats, "helper"));
            await putSettings(db, { helperSession: session });
            return null;
          },
          { syncs: true, outdates: [session.slot] },
        );
        if (!obstacle) store.setState({ session });
        return obstacle;
      }),
  };
}

export type Session = Awaited<ReturnType<typeof createSession>>;

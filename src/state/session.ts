import { makeRecord } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import { createStore } from "zustand";
import type { Db } from "../db/database";
import { findRecord, saveRecord } from "../db/records";
import { getSetting, putSettings } from "../db/settings";
import type { HelperSession } from "../types/session";
import type { Storage } from "./storage";

/** Still taking helpers, or being counted. */
export const isLive = ({ state }: HelperSession) =>
  state === "open" || state === "awaitingApproval" || state === "granted";

/** The stored life of this device's one helper session, from opening to Confirm or Discard. */
export async function createSession(storage: Storage) {
  const stored = (db: Db) => getSetting(db, "helperSession");
  const atLaunch = await storage.read(stored);
  const store = createStore(() => ({ session: atLaunch }));

  /** Applies a change to the session as it is stored by then. `false` leaves it alone. */
  async function update(change: (session: HelperSession) => Partial<HelperSession> | false) {
    const session = await storage.write(
      async (db) => {
        const before = (await stored(db))!;
        const helperSession = { ...before, ...change(before) };
        await putSettings(db, { helperSession });
        return helperSession;
      },
      { syncs: false, outdates: [] },
    );
    store.setState({ session });
  }

  return {
    store,
    begin: (session: HelperSession) => update(() => session),
    /** A count that has arrived outlasts whatever happens to the link. */
    whileLive: (changes: Partial<HelperSession>) => update((session) => isLive(session) && changes),
    receive: (seats: Seats, helperDeviceName: string) =>
      update((session) => {
        if (!isLive(session)) throw new Error("The session has ended.");
        return {
          state: "submitted",
          submission: { seats, reviewed: seats, helperDeviceName, submittedAt: Date.now() },
        };
      }),
    revise: (reviewed: Seats) =>
      update(({ submission }) => !!submission && { submission: { ...submission, reviewed } }),
    discard: () => update(() => ({ state: "discarded", submission: null })),

    /** Makes the count the official record. If the slot no longer holds what was `shown`, returns what it does. */
    async confirm(seats: Seats, shown: Seats | null) {
      const session: HelperSession = {
        ...store.getState().session!,
        state: "confirmed",
        submission: null,
      };
      const obstacle = await storage.write(
        async (db) => {
          const saved = (await findRecord(db, session.slot))?.seats ?? null;
          if (saved !== shown) return { seats: saved };
          await saveRecord(db, makeRecord(session.slot, seats, "helper"));
          await putSettings(db, { helperSession: session });
          return null;
        },
        { syncs: true, outdates: [session.slot] },
      );
      if (!obstacle) store.setState({ session });
      return obstacle;
    },
  };
}

export type Session = Awaited<ReturnType<typeof createSession>>;

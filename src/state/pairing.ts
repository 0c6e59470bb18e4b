import { newId, type Slot } from "@desktally/core/entities";
import type { HostView } from "@desktally/core/pairing/host";
import { newCode } from "@desktally/core/pairing/invitation";
import type { LinkEnding } from "@desktally/core/pairing/link";
import { createStore } from "zustand";
import type { Client } from "../api/client";
import { canReachRelay, hostOverRelay, type Hosting } from "../api/relay";
import { grantFor } from "../db/grant";
import type { Secrets } from "../types/device";
import type { HelperSession } from "../types/session";
import { isLive, type Session } from "./session";
import type { Storage } from "./storage";

const OPENING_TRIES = 5;

interface Parts {
  apiUrl: string;
  client: Client;
  secrets: Secrets;
  storage: Storage;
  session: Session;
}

const IDLE: HostView & { connected: boolean; teacherKey: string | null } = {
  connected: false,
  teacherKey: null,
  requests: [],
  counting: null,
  answered: 0,
  limitReached: null,
  hasUnstoredCount: false,
};

/** The live link of the helper session: who is asking, who is counting, and whether it is up. */
export function createPairing({ apiUrl, client, secrets, storage, session }: Parts) {
  const store = createStore(() => IDLE);
  let hosting: Hosting | undefined;
  let starting: Promise<void> | null = null;
  const note = session.noteWhileLive;

  // Sessions use an empty account of this install's own, never sync's. So they work with sync off,
  // outlast a change of cloud copy, and two devices that share one do not end each other's.
  const storedToken = () => secrets.get("relayToken").catch(() => null);
  async function freshToken() {
    const { token } = await client.createAccount();
    await secrets.set("relayToken", token);
    return token;
  }

  /** Resolves to the session's end once the relay admits it, or to the reason that it did not. */
  function connect(opening: Omit<HelperSession, "expiresAt">, token: string, expiresAt?: number) {
    let admitted = expiresAt !== undefined;
    hosting?.hangUp();
    store.setState(IDLE);
    return new Promise<number | LinkEnding>((resolve) => {
      const { id: sessionId, code, grant, answered, submission } = opening;
      hosting = hostOverRelay({
        ...{ apiUrl, token, code, expiresAt, sessionId, grant, answered },
        submitted: submission?.seats ?? null,
        keep: (seats, deviceName) => session.receive(sessionId, seats, deviceName),
        onChange(view) {
          const before = store.getState();
          store.setState(view);
          if (view.answered !== before.answered) void note({ answered: view.answered });
          if (view.counting && !before.counting) void note({ state: "granted" });
        },
        onReady(until, teacherKey) {
          store.setState({ connected: true, teacherKey });
          if (admitted) void note({ expiresAt: until });
          admitted = true;
          resolve(until);
        },
        onDrop: () => store.setState({ connected: false }),
        onEnd(reason) {
          if (admitted)
            void note({
              state: reason === "expired" ? "expired" : "cancelled",
              endedUnnoticed: true,
            });
          resolve(reason);
        },
      });
    });
  }

  async function open(slot: Slot) {
    if (store.getState().hasUnstoredCount) throw new Error("The last count is not stored yet.");
    const grant = await storage.read((db) => grantFor(db, slot));
    let token = (await storedToken()) ?? (await freshToken());
    for (let tries = 0; tries < OPENING_TRIES; tries++) {
      const opening = {
        id: newId(),
        code: newCode(),
        slot,
        grant,
        state: "open" as const,
        answered: 0,
        submission: null,
      };
      const outcome = await connect(opening, token);
      if (typeof outcome === "number") return session.begin({ ...opening, expiresAt: outcome });
      if (outcome === "unreachable")
        throw new Error("The relay cannot be reached. Check your connection.");
      if (outcome === "unknownAccount") token = await freshToken();
    }
    throw new Error("The relay refused to open a session.");
  }

  function closeIfOver(now: HelperSession) {
    if (!isLive(now) && !now.submission)
      hosting?.finish(now.state === "cancelled" ? "cancelled" : "closed");
  }

  function endIfDeleted() {
    const now = session.store.getState().session;
    const { subjects } = storage.lists.getState();
    if (now && !subjects.some(({ id }) => id === now.slot.subjectId)) void session.cancel();
  }

  /** Even a session that has ended is taken up, since the relay may not have heard that it did. */
  async function takeUp(left: HelperSession) {
    const token = await storedToken();
    if (!token) return note({ state: "cancelled", endedUnnoticed: true });
    void connect(left, token, left.expiresAt);
    closeIfOver(left);
  }

  return {
    store,
    isReachable: () => canReachRelay(apiUrl),
    async start(slot: Slot) {
      if (starting) return starting;
      starting = open(slot);
      try {
        await starting;
      } catch (error) {
        if (!store.getState().hasUnstoredCount) hosting?.finish("cancelled");
        throw error;
      } finally {
        starting = null;
      }
    },
    approve: (id: string) => hosting?.approve(id),
    reject: (id: string) => hosting?.reject(id),

    /** Takes up the session that an earlier run left, and closes the link whenever a session ends. */
    follow() {
      const left = session.store.getState().session;
      if (left && (isLive(left) || left.expiresAt > Date.now())) void takeUp(left);
      const unsubscribe = session.store.subscribe(({ session: now }, { session: before }) => {
        if (now && now.state !== before?.state) closeIfOver(now);
      });
      const stopWatchingLists = storage.lists.subscribe(endIfDeleted);
      return () => {
        unsubscribe();
        stopWatchingLists();
        hosting?.hangUp();
      };
    },
  };
}

export type Pairing = ReturnType<typeof createPairing>;

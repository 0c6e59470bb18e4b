import type { GuestEnding, GuestState } from "@desktally/core/pairing/guest";
import type { LinkEnding } from "@desktally/core/pairing/link";
import type { Seats } from "@desktally/core/seats";
import { createStore } from "zustand";
import { joinOverRelay, type CodeOrInvitation } from "../api/relay";
import { openStorage, type KeptMarks } from "../db/storage";
import type { Device } from "../types/device";

export type Ending = GuestEnding | LinkEnding | "noServer" | "noStorage";

/** After these, the session can never take the marks. */
const FINAL: Ending[] = ["expired", "cancelled", "closed", "already submitted"];

interface SessionState {
  step: { phase: "idle" } | { phase: "joining" } | Exclude<GuestState, { phase: "ended" }>;
  /** Why the last attempt ended. */
  ending: Ending | null;
  room: { sessionId: string; expiresAt: number } | null;
  connected: boolean;
  kept: KeptMarks | null;
}

/** The helper's way through one session, from Join to Done. */
export function createSession({ apiUrl, name, storage }: Device) {
  const stored = openStorage(storage);
  const store = createStore<SessionState>(() => ({
    step: { phase: "idle" },
    ending: null,
    room: null,
    connected: false,
    kept: null,
  }));
  let joined: ReturnType<typeof joinOverRelay> | undefined;

  function setKept(kept: KeptMarks | null) {
    store.setState({ kept });
    return stored.storeMarks(kept);
  }
  // Marks that cannot be erased now are erased at a later launch, as expired.
  const dropMarks = () => void setKept(null).catch(() => {});

  /** The marks made earlier in the session that has been joined. */
  function keptSeats() {
    const { kept, room } = store.getState();
    return kept?.sessionId === room?.sessionId ? kept?.seats : undefined;
  }

  function end(ending: Ending | null) {
    joined?.leave();
    if (ending && FINAL.includes(ending) && keptSeats()) dropMarks();
    store.setState({ step: { phase: "idle" }, ending, room: null });
  }

  async function join(invitation: CodeOrInvitation) {
    if (store.getState().step.phase !== "idle") return;
    if (!apiUrl) return end("noServer");
    store.setState({ step: { phase: "joining" }, ending: null });
    const deviceId = await stored.deviceId().catch(() => null);
    if (!deviceId) return end("noStorage");

    joined = joinOverRelay({
      apiUrl,
      deviceId,
      deviceName: name,
      invitation,
      onReady(sessionId, expiresAt) {
        store.setState(({ step }) => ({
          room: { sessionId, expiresAt },
          connected: true,
          step: step.phase === "joining" ? { phase: "waiting", safetyCode: null } : step,
        }));
        if (!keptSeats()) dropMarks();
      },
      onChange(step) {
        if (step.phase === "ended") return end(step.reason);
        if (step.phase === "done") dropMarks();
        store.setState({ step });
      },
      onDrop: () => store.setState({ connected: false }),
      onEnd: (reason) => store.getState().step.phase === "done" || end(reason),
    });
  }

  /** While joined, the link reports expiry. Between attempts, only the clock can. */
  function expireMarks() {
    const { kept, step } = store.getState();
    if (!kept || step.phase !== "idle" || kept.expiresAt > Date.now()) return;
    dropMarks();
    store.setState({ ending: "expired" });
  }

  return {
    store,
    join,
    keptSeats,
    keep: (seats: Seats) => setKept({ ...store.getState().room!, seats }),
    submit: (seats: Seats) => joined?.submit(seats),
    leave: () => end(null),
    start() {
      stored.loadMarks().then((kept) => {
        store.setState({ kept });
        expireMarks();
      }, dropMarks);
      const timer = setInterval(expireMarks, 1000);
      return () => {
        clearInterval(timer);
        joined?.leave();
      };
    },
  };
}

export type Session = ReturnType<typeof createSession>;

import type { GuestEnding, GuestState } from "@desktally/core/pairing/guest";
import type { LinkEnding } from "@desktally/core/pairing/link";
import type { Seats } from "@desktally/core/seats";
import { createStore } from "zustand";
import { joinOverRelay, type CodeOrInvitation } from "../api/relay";
import { openStorage, type KeptMarks } from "../db/storage";
import type { Device } from "../types/device";

export type Ending = GuestEnding | LinkEnding | "noServer" | "noStorage" | "unanswered";

/** These leave open whether a count that was sent had arrived. */
const UNCLEAR: Ending[] = ["expired", "closed", "already submitted"];
/** After these, the session can never take the marks. */
const FINAL: Ending[] = [...UNCLEAR, "cancelled", "arrivedEarlier"];
const REFUSALS: Ending[] = ["not approved", "invalid marks"];

interface SessionState {
  step: { phase: "idle" } | { phase: "joining" } | Exclude<GuestState, { phase: "ended" }>;
  /** Why the last attempt ended. */
  ending: Ending | null;
  room: Omit<KeptMarks, "seats"> | null;
  connected: boolean;
  /** Each stays until its own session ends. */
  kept: KeptMarks[];
}

/** The helper's way through one session, from Join to Done. */
export function createSession({ apiUrl, name, storage }: Device) {
  const stored = openStorage(storage);
  const store = createStore<SessionState>(() => ({
    step: { phase: "idle" },
    ending: null,
    room: null,
    connected: false,
    kept: [],
  }));
  let joined: ReturnType<typeof joinOverRelay> | undefined;

  /** The marks of the session that has been joined, or else of the one that `asked` names. */
  function findKept(asked?: CodeOrInvitation) {
    const { kept, room } = store.getState();
    const sessionId = room?.sessionId ?? asked?.sessionId;
    if (sessionId) return kept.find((marks) => marks.sessionId === sessionId);
    return asked && kept.find(({ code }) => code === asked.code);
  }

  function replaceKept(old: KeptMarks | undefined, ...next: KeptMarks[]) {
    const kept = [...store.getState().kept.filter((marks) => marks !== old), ...next];
    store.setState({ kept });
    return stored.storeMarks(kept);
  }

  const keep = (seats: Seats, sent = false) =>
    replaceKept(findKept(), { ...store.getState().room!, seats, sent });

  function drop(marks: KeptMarks | undefined) {
    // Marks that cannot be erased now are erased at a later launch, as expired.
    replaceKept(marks).catch(() => {});
  }

  function noteNotArrived() {
    const marks = findKept();
    if (marks?.sent) keep(marks.seats).catch(() => {});
  }

  function end(reason: Ending | null, asked?: CodeOrInvitation) {
    joined?.leave();
    const marks = findKept(asked);
    if (reason && FINAL.includes(reason)) drop(marks);
    if (reason && REFUSALS.includes(reason)) noteNotArrived();
    const ending = marks?.sent && reason && UNCLEAR.includes(reason) ? "unanswered" : reason;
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
          room: { sessionId, code: invitation.code, expiresAt },
          connected: true,
          step: step.phase === "joining" ? { phase: "waiting", safetyCode: null } : step,
        }));
      },
      onChange(step) {
        if (step.phase === "ended") return end(step.reason);
        if (step.phase === "counting") noteNotArrived();
        if (step.phase === "submitting") keep(step.seats, true).catch(() => {});
        if (step.phase === "done") drop(findKept());
        store.setState({ step });
      },
      onDrop: () => store.setState({ connected: false }),
      onEnd(reason) {
        if (store.getState().step.phase !== "done") end(reason, invitation);
      },
    });
  }

  /** The link reports the end of the session that is joined. For any other, only the clock can. */
  function expireMarks() {
    const { kept, step } = store.getState();
    const expired = kept.find((marks) => marks !== findKept() && marks.expiresAt <= Date.now());
    if (!expired) return;
    drop(expired);
    if (step.phase === "idle") store.setState({ ending: expired.sent ? "unanswered" : "expired" });
  }

  return {
    store,
    join,
    keep: (seats: Seats) => keep(seats),
    keptSeats: () => findKept()?.seats,
    submit: (seats: Seats) => joined?.submit(seats),
    leave: () => end(null),
    start() {
      stored.loadMarks().then(
        (kept) => {
          store.setState({ kept });
          expireMarks();
        },
        () => drop(undefined),
      );
      const timer = setInterval(expireMarks, 1000);
      return () => {
        clearInterval(timer);
        joined?.leave();
      };
    },
  };
}

export type Session = ReturnType<typeof createSession>;

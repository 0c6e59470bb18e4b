import { marksOf } from "../marks";
import type { Seats } from "../seats";
import {
  commitmentTo,
  newKeyPair,
  newNonce,
  openChannel,
  type Channel,
  type Share,
} from "./channel";
import type { Grant, Message, ReasonOf } from "./messages";
import { readPacket, writePacket, type Packet } from "./packets";

export type GuestEnding =
  | ReasonOf<"reject">
  | ReasonOf<"close">
  | "unknown"
  | "full"
  | "wrongKey"
  /** The count that this device sent before it joined again is the one that the teacher holds. */
  | "arrivedEarlier";

export type GuestState =
  | { phase: "waiting"; safetyCode: string | null }
  | { phase: "counting"; grant: Grant }
  | { phase: "submitting"; grant: Grant; seats: Seats }
  | { phase: "done"; grant: Grant; seats: Seats }
  | { phase: "ended"; reason: GuestEnding };

interface GuestOptions {
  sessionId: string;
  deviceName: string;
  /** From the QR code, if the helper scanned it. */
  teacherKey?: string;
  send(data: string): void;
  onChange(state: GuestState): void;
}

/** The helper's side of one handshake and count. It does no input or output of its own. */
export function createGuest({ sessionId, deviceName, teacherKey, send, onChange }: GuestOptions) {
  const { key, secretKey } = newKeyPair();
  const share = { key, nonce: newNonce() };
  const commitment = commitmentTo(sessionId, share);
  let channel: Channel | null = null;
  let state: GuestState = { phase: "waiting", safetyCode: null };

  const post = (packet: Packet) => send(writePacket(packet));
  function become(next: GuestState) {
    state = next;
    onChange(next);
  }
  const end = (reason: GuestEnding) => become({ phase: "ended", reason });

  /** Sends whatever is unanswered, encrypted anew. `afterBreak` also asks whether an approval still stands. */
  function repeat({ afterBreak = false } = {}) {
    if (state.phase === "submitting") {
      post({
        type: "message",
        sealed: channel!.seal({ type: "submit", payload: { marks: marksOf(state.seats) } }),
      });
    } else if (state.phase === "waiting" || (afterBreak && state.phase === "counting")) {
      post(
        channel
          ? {
              type: "reveal",
              ...share,
              sealed: channel.seal({ type: "join", payload: { deviceName } }),
            }
          : { type: "commit", commitment },
      );
    }
  }

  function meet(teacher: Share) {
    if (teacherKey && teacher.key !== teacherKey) return end("wrongKey");
    channel = openChannel({ sessionId, side: "helper", secretKey, teacher, helper: share });
    if (!channel) return end("wrongKey");
    become({ phase: "waiting", safetyCode: channel.safetyCode });
    repeat();
  }

  function hear({ type, payload }: Message) {
    const arrived = type === "ack" || (type === "reject" && payload.same);
    if (arrived && state.phase === "submitting") become({ ...state, phase: "done" });
    else if (arrived && type === "reject") end("arrivedEarlier");
    else if (type === "grant" && state.phase === "waiting")
      become({ phase: "counting", grant: payload });
    else if (type === "reject" || type === "close") end(payload.reason);
  }

  return {
    repeat,

    receive(data: string) {
      const packet = state.phase === "done" || state.phase === "ended" ? null : readPacket(data);
      if (packet?.type === "answer" && !channel && packet.commitment === commitment) meet(packet);
      else if (packet?.type === "full" && !channel) end("full");
      else if (packet?.type === "unknown" && channel) end("unknown");
      else if (packet?.type === "message") {
        const message = channel?.open(packet.sealed);
        if (message) hear(message);
      }
    },

    submit(seats: Seats) {
      if (state.phase !== "counting") return;
      become({ phase: "submitting", grant: state.grant, seats });
      repeat();
    },

    leave() {
      if (channel)
        post({
          type: "message",
          sealed: channel.seal({ type: "close", payload: { reason: "cancelled" } }),
        });
    },
  };
}

export type Guest = ReturnType<typeof createGuest>;

import { marksProblem, seatsFromMarks, type SeatMark } from "../marks";
import { tidyName } from "../names";
import type { Seats } from "../seats";
import { commitmentTo, newKeyPair, newNonce, openChannel, type Channel } from "./channel";
import type { Grant, Message, ReasonOf } from "./messages";
import { readPacket, writePacket, type Packet } from "./packets";

/** So that nobody can try handshakes until two safety codes happen to match. */
const MAX_COMMITMENTS = 30;
/** So that one device cannot use them all up. */
const MAX_COMMITMENTS_OF_A_DEVICE = 5;
const MAX_DEVICE_NAME = 40;

export interface JoinRequest {
  id: string;
  deviceName: string;
  safetyCode: string;
  /** A phone that has `gone` may come back as it was. One that has `left` must ask again. */
  presence: "here" | "gone" | "left";
}

export interface HostView {
  /** In the order that they came. */
  requests: JoinRequest[];
  /** The helper that was given the permission. */
  counting: JoinRequest | null;
  /** How many commitments the session has answered. */
  answered: number;
  /** Whose share of those is used up. */
  limitReached: "device" | "session" | null;
  /** A count has arrived that could not be stored. */
  hasUnstoredCount: boolean;
}

export interface HostOptions {
  sessionId: string;
  grant: Grant;
  answered: number;
  /** The count that an earlier run of the app received. */
  submitted: Seats | null;
  send(peer: string, data: string): void;
  onChange(view: HostView): void;
  /** Stores the count. The helper hears `ack` only once this resolves. */
  keep(seats: Seats, deviceName: string): Promise<void>;
}

interface Joiner {
  id: string;
  peer: string;
  nonce: string;
  channel?: Channel | null;
  request?: JoinRequest;
  decision?: "approved" | "rejected";
}

/** The teacher's side of the protocol. It does no input or output of its own. */
export function createHost({
  sessionId,
  grant,
  answered,
  submitted,
  send,
  onChange,
  keep,
}: HostOptions) {
  const { key, secretKey } = newKeyPair();
  const nonces = new Map<string, string>();
  /** Each peer's latest handshake. */
  const joiners = new Map<string, Joiner>();
  const answeredTo = new Map<string, number>();
  let isDeviceTurnedAway = false;
  /** The count that has arrived, until it is stored. */
  let arrived: { seats: Seats; from: Joiner } | null = null;
  let submitter: Joiner | null = null;
  let storing = false;
  let hasUnstoredCount = false;
  let closed = false;

  const post = (peer: string, packet: Packet) => send(peer, writePacket(packet));
  function say({ peer, channel }: Joiner, message: Message) {
    if (channel) post(peer, { type: "message", sealed: channel.seal(message) });
  }
  const hasLeft = ({ request }: Joiner) => request?.presence === "left";
  const refuse = (joiner: Joiner, reason: ReasonOf<"reject">, same?: boolean) =>
    say(joiner, { type: "reject", payload: { reason, same } });

  function report() {
    const withDecision = (wanted: Joiner["decision"]) =>
      [...joiners.values()].flatMap(({ request, decision }) =>
        request && decision === wanted ? request : [],
      );
    const deviceLimit = isDeviceTurnedAway ? "device" : null;
    onChange({
      requests: withDecision(undefined),
      limitReached: answered >= MAX_COMMITMENTS ? "session" : deviceLimit,
      hasUnstoredCount,
      counting: withDecision("approved")[0] ?? null,
      answered,
    });
  }

  function answerCommitment(peer: string, commitment: string) {
    let nonce = nonces.get(commitment);
    if (!nonce) {
      const earlier = answeredTo.get(peer) ?? 0;
      if (answered >= MAX_COMMITMENTS || earlier >= MAX_COMMITMENTS_OF_A_DEVICE) {
        isDeviceTurnedAway = true;
        report();
        return post(peer, { type: "full" });
      }
      answered++;
      answeredTo.set(peer, earlier + 1);
      nonce = newNonce();
      nonces.set(commitment, nonce);
      joiners.set(peer, { id: commitment, peer, nonce });
      report();
    }
    post(peer, { type: "answer", commitment, key, nonce });
  }

  function tellDecision(joiner: Joiner) {
    if (joiner.decision === "rejected") return refuse(joiner, "rejected");
    if (joiner.decision !== "approved") return;
    say(joiner, { type: "approve", payload: {} });
    say(joiner, { type: "grant", payload: grant });
  }

  function answerJoin(joiner: Joiner, name: string) {
    if (hasLeft(joiner)) return refuse(joiner, "rejected");
    if (submitted && joiner.decision !== "approved")
      return refuse(joiner, "already submitted", submitter?.peer === joiner.peer || undefined);
    if (joiner.request) return tellDecision(joiner);
    const deviceName = tidyName(name.slice(0, MAX_DEVICE_NAME)) || "Unnamed device";
    joiner.request = {
      id: joiner.id,
      deviceName,
      safetyCode: joiner.channel!.safetyCode,
      presence: "here",
    };
    // A map keeps its keys in the order that they were added.
    joiners.delete(joiner.peer);
    joiners.set(joiner.peer, joiner);
    report();
  }

  function setPresence(peer: string, presence: JoinRequest["presence"]) {
    const joiner = joiners.get(peer);
    if (!joiner?.request || hasLeft(joiner) || joiner.request.presence === presence) return;
    joiner.request = { ...joiner.request, presence };
    report();
  }

  function answerSubmit(joiner: Joiner, marks: SeatMark[]) {
    if (joiner.decision !== "approved" || hasLeft(joiner)) return refuse(joiner, "not approved");
    const seats = marksProblem(grant, marks) ? null : seatsFromMarks(grant.studentCount, marks);
    if (submitted) return refuse(joiner, "already submitted", seats === submitted);
    if (!seats) return refuse(joiner, "invalid marks");
    arrived ??= { seats, from: joiner };
    void storeCount();
  }

  async function storeCount() {
    if (!arrived || storing) return;
    const { seats, from } = arrived;
    storing = true;
    try {
      await keep(seats, from.request!.deviceName);
      submitted = seats;
      submitter = from;
      arrived = null;
      hasUnstoredCount = false;
      say(from, { type: "ack", payload: {} });
    } catch {
      // The session may have been cancelled meanwhile.
      hasUnstoredCount = arrived !== null;
    }
    storing = false;
    report();
  }

  function decide(id: string, decision: "approved" | "rejected") {
    const asking = [...joiners.values()].filter(
      (joiner) => joiner.request && joiner.decision !== "rejected",
    );
    if (submitted || arrived || !asking.some((joiner) => joiner.id === id && !hasLeft(joiner)))
      return;
    for (const joiner of asking) {
      if (joiner.id !== id && decision === "rejected") continue;
      joiner.decision = joiner.id === id ? decision : "rejected";
      tellDecision(joiner);
    }
    report();
  }

  return {
    key,
    /** Approving one helper rejects the others. */
    approve: (id: string) => decide(id, "approved"),
    reject: (id: string) => decide(id, "rejected"),

    setHere: (peer: string, here: boolean) => setPresence(peer, here ? "here" : "gone"),
    /** Tries again to store a count that could not be stored, even after the session's end. */
    storeCount,

    close(reason: ReasonOf<"close">) {
      closed = true;
      if (reason === "cancelled") {
        arrived = null;
        hasUnstoredCount = false;
        report();
      }
      // The first one may have been lost.
      if (submitter) say(submitter, { type: "ack", payload: {} });
      for (const joiner of joiners.values()) say(joiner, { type: "close", payload: { reason } });
    },

    receive(peer: string, data: string) {
      const packet = closed ? null : readPacket(data);
      if (packet?.type === "commit") return answerCommitment(peer, packet.commitment);
      if (packet?.type !== "reveal" && packet?.type !== "message") return;
      const joiner = joiners.get(peer);
      if (!joiner) return post(peer, { type: "unknown" });
      if (packet.type === "reveal" && commitmentTo(sessionId, packet) === joiner.id) {
        joiner.channel ??= openChannel({
          sessionId,
          side: "teacher",
          secretKey,
          teacher: { key, nonce: joiner.nonce },
          helper: packet,
        });
      }

      const message = joiner.channel?.open(packet.sealed);
      if (message?.type === "join") answerJoin(joiner, message.payload.deviceName);
      if (message?.type === "submit") answerSubmit(joiner, message.payload.marks);
      if (message?.type === "close") setPresence(peer, "left");
    },
  };
}

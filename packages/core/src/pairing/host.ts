import { marksProblem, seatsFromMarks, type SeatMark } from "../marks";
import { tidyName } from "../names";
import type { Seats } from "../seats";
import { commitmentTo, newKeyPair, newNonce, openChannel, type Channel } from "./channel";
import type { Grant, Message, ReasonOf } from "./messages";
import { readPacket, writePacket, type Packet } from "./packets";

/** So that nobody can try handshakes until two safety codes happen to match. */
const MAX_COMMITMENTS = 30;
const MAX_DEVICE_NAME = 40;

export interface JoinRequest {
  id: string;
  deviceName: string;
  safetyCode: string;
}

export interface HostView {
  requests: JoinRequest[];
  /** The helper that holds the permission. */
  counting: JoinRequest | null;
  /** How many commitments the session has answered. */
  answered: number;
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
  let storing = false;
  let closed = false;

  const post = (peer: string, packet: Packet) => send(peer, writePacket(packet));
  const say = ({ peer, channel }: Joiner, message: Message) =>
    void (channel && post(peer, { type: "message", sealed: channel.seal(message) }));
  const refuse = (joiner: Joiner, reason: ReasonOf<"reject">, same?: boolean) =>
    say(joiner, { type: "reject", payload: { reason, same } });

  function report() {
    const withDecision = (wanted: Joiner["decision"]) =>
      [...joiners.values()].flatMap(({ request, decision }) =>
        request && decision === wanted ? request : [],
      );
    onChange({
      requests: withDecision(undefined),
      counting: withDecision("approved")[0] ?? null,
      answered,
    });
  }

  function answerCommitment(peer: string, commitment: string) {
    let nonce = nonces.get(commitment);
    if (!nonce) {
      if (answered >= MAX_COMMITMENTS) return post(peer, { type: "full" });
      answered++;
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
    if (submitted && joiner.decision !== "approved") return refuse(joiner, "already submitted");
    if (joiner.request) return tellDecision(joiner);
    const deviceName = tidyName(name.slice(0, MAX_DEVICE_NAME)) || "Unnamed device";
    joiner.request = { id: joiner.id, deviceName, safetyCode: joiner.channel!.safetyCode };
    report();
  }

  async function answerSubmit(joiner: Joiner, marks: SeatMark[]) {
    if (joiner.decision !== "approved") return refuse(joiner, "not approved");
    const seats = marksProblem(grant, marks) ? null : seatsFromMarks(grant.studentCount, marks);
    if (submitted) return refuse(joiner, "already submitted", seats === submitted);
    if (!seats) return refuse(joiner, "invalid marks");
    if (storing) return;
    storing = true;
    try {
      await keep(seats, joiner.request!.deviceName);
      submitted = seats;
      say(joiner, { type: "ack", payload: {} });
    } catch {
      // Left unanswered, the helper sends its count again.
    } finally {
      storing = false;
    }
  }

  function decide(id: string, decision: "approved" | "rejected") {
    const asking = [...joiners.values()].filter(
      (joiner) => joiner.request && joiner.decision !== "rejected",
    );
    if (submitted || storing || !asking.some((joiner) => joiner.id === id)) return;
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

    close(reason: ReasonOf<"close">) {
      closed = true;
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
      if (message?.type === "submit") void answerSubmit(joiner, message.payload.marks);
      if (message?.type === "close") {
        joiner.decision = "rejected";
        report();
      }
    },
  };
}

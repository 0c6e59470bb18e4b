import { digestOf } from "@desktally/core/digest";
import {
  MAX_WRONG_CODES,
  SESSION_MS,
  type ClientFrame,
  type ByeReason,
} from "@desktally/core/pairing/frames";
import { isId } from "@desktally/core/text-schemas";
import { createHmac, randomUUID } from "node:crypto";
import type { ServerOptions } from "../options";
import type { Room } from "../store";
import { createTurns } from "../turns";

const MAX_ADDRESS_FAILURES = 100;
/** For this long, typing the code of a session that has ended is no wrong code. */
const CODE_MEMORY_MS = 24 * 3_600_000;
export const TEACHER = "teacher";

export interface Member {
  room: Room;
  /** `TEACHER`, or the name under which the teacher knows this helper. */
  peer: string;
  resumeToken?: string;
}

export interface Caller {
  address: string;
  /** From the URL, where only the teacher gives one. */
  sessionId: string | undefined;
}

type Frame<Type> = Extract<ClientFrame, { type: Type }>;

const sign = (room: Room, text: string) =>
  createHmac("sha256", room.secret).update(text).digest("base64url");
const helperIn = (room: Room, peer: string) => ({
  room,
  peer,
  resumeToken: `${peer}.${sign(room, `resume ${peer}`)}`,
});

/** Decides who gets into which room. */
export function createAdmission({ store, now }: ServerOptions) {
  const live = (room: Room | undefined) => (room && room.expiresAt > now() ? room : undefined);
  const inTurn = createTurns();

  async function closeRoom(id: string) {
    await store.removeRoom(id);
    await store.publish({ sessionId: id, frame: { type: "bye", reason: "closed" } });
  }

  async function host(
    { token, code, resume }: Frame<"host">,
    id: string,
  ): Promise<Member | ByeReason> {
    const accountId = await store.accountFor(digestOf(token));
    if (!accountId) return "unknownAccount";
    const existing = await store.findRoom("id", id);
    if (existing && existing.accountId !== accountId) return "notYours";
    if (existing) return live(existing) ? { room: existing, peer: TEACHER } : "expired";
    if (resume) return "closed";

    const previous = await store.findRoom("accountId", accountId);
    if (previous) await closeRoom(previous.id);
    const room = { id, accountId, code, secret: randomUUID(), expiresAt: now() + SESSION_MS };
    if (!(await store.addRoom(room))) return "codeTaken";
    await store.addIssuedCode(code, now() + CODE_MEMORY_MS);
    return { room, peer: TEACHER };
  }

  async function enter(
    { deviceId, code, sessionId }: Frame<"enter">,
    from: string,
  ): Promise<Member | ByeReason> {
    const [device, address] = [digestOf(deviceId), digestOf(from)];
    const failures = await store.failuresOf(device, address, now());
    const fromAddress = failures.filter((failure) => failure.address === address);
    if (!sessionId && fromAddress.length >= MAX_ADDRESS_FAILURES) return "tooManyCodes";
    const fromDevice = failures.filter((failure) => failure.device === device);
    // Failures last as long as rooms, so one that expires later came after the room opened.
    const refuses = (room: Room) =>
      fromDevice.filter((failure) => failure.expiresAt >= room.expiresAt).length >= MAX_WRONG_CODES;

    const room = live(
      await (sessionId ? store.findRoom("id", sessionId) : store.findRoom("code", code)),
    );
    if (room?.code === code)
      return refuses(room) ? "refused" : helperIn(room, sign(room, `peer ${deviceId}`));
    if (!room && (sessionId || (await store.wasIssued(code, now())))) return "closed";

    // If the newest room refuses the device then every room does, whichever it was trying for.
    const newest = room ?? live(await store.newestRoom());
    if (newest && refuses(newest)) return "refused";
    // One device takes no more than its five from the address's share, however many sessions begin.
    const hasHadItsShare =
      fromDevice.filter((failure) => failure.address).length >= MAX_WRONG_CODES;
    if (hasHadItsShare && !newest) return "wrongCode";

    const failure = {
      device,
      address: hasHadItsShare ? "" : address,
      expiresAt: now() + SESSION_MS,
    };
    await store.addFailure(failure);
    fromDevice.push(failure);
    return newest && refuses(newest) ? "refused" : "wrongCode";
  }

  async function resume({ sessionId, resumeToken }: Frame<"resume">): Promise<Member | ByeReason> {
    const room = await store.findRoom("id", sessionId);
    if (!room) return "closed";
    const member = helperIn(room, resumeToken.split(".")[0]!);
    if (digestOf(member.resumeToken) !== digestOf(resumeToken)) return "notYours";
    return live(room) ? member : "expired";
  }

  /** Answers a socket's first frame with its place in a room, or the reason that it has none. */
  async function admit(
    frame: ClientFrame,
    { address, sessionId }: Caller,
  ): Promise<Member | ByeReason> {
    if (frame.type === "host" && sessionId && isId(sessionId)) return host(frame, sessionId);
    // Attempts from one address take turns, so that a burst of them cannot outrun the count.
    if (frame.type === "enter") return inTurn(address, () => enter(frame, address));
    return frame.type === "resume" ? resume(frame) : "malformed";
  }

  return { admit, closeRoom };
}

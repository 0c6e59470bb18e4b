import { causeOf } from "@desktally/core/errors";
import { readClientFrame, type ClientFrame, type RelayFrame } from "@desktally/core/pairing/frames";
import { Mutex } from "async-mutex";
import { randomUUID } from "node:crypto";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { WebSocket } from "ws";
import type { ServerOptions } from "../options";
import { createAdmission, TEACHER, type Caller, type Member } from "./admission";
import { watchPulse } from "./pulse";
import { openSwitchboard } from "./switchboard";

const FIRST_FRAME_MS = 5000;
/** A teacher answers many helpers, so it may send ten times as fast as any one of them. */
const TEACHER_FRAMES_A_SECOND = 200;
const HELPER_FRAME_COST = 10;
const TRY_AGAIN_LATER = 1013;
const MAX_UNSENT_BYTES = 256 * 1024;

export async function openRelay(options: ServerOptions) {
  const { store, log, now } = options;
  const { admit, closeRoom } = createAdmission(options);
  const switchboard = await openSwitchboard(options);
  const pace = new RateLimiterMemory({ points: TEACHER_FRAMES_A_SECOND, duration: 1 });

  /** Acts on a member's frame. Returns the reply to it, if there is one. */
  async function act({ room, peer }: Member, frame: ClientFrame): Promise<RelayFrame | void> {
    if (room.expiresAt <= now()) return { type: "bye", reason: "expired" };
    if (frame.type === "ping") return { type: "pong" };
    if (frame.type === "end" && peer === TEACHER) return closeRoom(room.id);
    const to = frame.type === "data" && (peer === TEACHER ? frame.peer : TEACHER);
    if (!to) return { type: "bye", reason: "malformed" };
    await store.publish({
      sessionId: room.id,
      to,
      frame: { type: "data", peer, data: frame.data },
    });
  }

  function serve(socket: WebSocket, caller: Caller) {
    const id = randomUUID();
    const inOrder = new Mutex();
    const silence = setTimeout(() => socket.close(), FIRST_FRAME_MS);
    const isOpen = () => socket.readyState === socket.OPEN;
    const pulse = watchPulse(socket);
    let member: Member | undefined;

    function tell(frame: RelayFrame | void) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
      if (frame) socket.send(JSON.stringify(frame));
      if (frame?.type === "bye") socket.close();
    }

    async function hear(frame: ClientFrame | null) {
      if (!frame) return tell({ type: "bye", reason: "malformed" });
      pulse.hear(frame);
      if (member) return tell(await act(member, frame));
      if (!isOpen()) return;
      const admitted = await admit(frame, caller);
      if (typeof admitted === "string") return tell({ type: "bye", reason: admitted });
      if (!isOpen()) return;
      member = admitted;
      socket.on("close", switchboard.plug({ ...member, tell, beat: pulse.beat }));
      tell({
        type: "ready",
        sessionId: member.room.id,
        msLeft: member.room.expiresAt - now(),
        resumeToken: member.resumeToken,
      });
      if (frame.type === "host" && frame.resume)
        await store.publish({ sessionId: member.room.id, frame: { type: "teacherBack" } });
    }

    function fail(error: unknown) {
      log.error({ cause: causeOf(error) }, "relay failed");
      socket.close(TRY_AGAIN_LATER);
    }

    socket.on("close", () => clearTimeout(silence));
    socket.on("message", (text) => {
      clearTimeout(silence);
      pace.consume(id, member?.peer === TEACHER ? 1 : HELPER_FRAME_COST).then(
        () => inOrder.runExclusive(() => hear(readClientFrame(String(text)))).catch(fail),
        () => socket.close(TRY_AGAIN_LATER),
      );
    });
  }

  return { serve, close: switchboard.close };
}

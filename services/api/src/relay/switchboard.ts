import { causeOf } from "@desktally/core/errors";
import { HEARTBEAT_MS, type RelayFrame } from "@desktally/core/pairing/frames";
import type { ServerOptions } from "../options";
import { TEACHER, type Member } from "./admission";

const EXPIRY_CHECK_MS = 500;
const SWEEP_MS = 30_000;

interface Line extends Member {
  tell(frame: RelayFrame): void;
  /** Whether the member is still there. */
  beat(): boolean;
}

/**
 * Hands published frames to the sockets that this process holds, tells each teacher which helpers
 * are there, and ends sessions as they expire.
 */
export async function openSwitchboard({ store, log, now }: ServerOptions) {
  const rooms = new Map<string, Set<Line>>();
  const allLines = () => [...rooms.values()].flatMap((lines) => [...lines]);
  const unsubscribe = await store.subscribe(({ sessionId, to, frame }) => {
    for (const line of rooms.get(sessionId) ?? []) {
      if (!to || to === line.peer) line.tell(frame);
    }
  });

  function reportPresence({ room, peer }: Line, here: boolean) {
    if (peer === TEACHER) return;
    // The next report, or the lack of one, makes up for one that is lost.
    store
      .publish({ sessionId: room.id, to: TEACHER, frame: { type: "presence", peer, here } })
      .catch(() => {});
  }

  const heartbeat = setInterval(() => {
    for (const lines of rooms.values()) {
      // A phone that has reconnected may still have its dead socket here. The later one speaks for it.
      const latest = new Map([...lines].map((line) => [line.peer, { line, here: line.beat() }]));
      for (const { line, here } of latest.values()) reportPresence(line, here);
    }
  }, HEARTBEAT_MS);

  let sweptAt = 0;
  const expiry = setInterval(() => {
    for (const line of allLines()) {
      if (line.room.expiresAt <= now()) line.tell({ type: "bye", reason: "expired" });
    }
    if (Math.abs(now() - sweptAt) < SWEEP_MS) return;
    sweptAt = now();
    store
      .removeExpired(sweptAt)
      .catch((error: unknown) => log.warn({ cause: causeOf(error) }, "sweep failed"));
  }, EXPIRY_CHECK_MS);

  return {
    /** Returns the way to unplug the line. */
    plug(line: Line) {
      const lines = rooms.get(line.room.id) ?? new Set();
      lines.add(line);
      rooms.set(line.room.id, lines);
      return function unplug() {
        lines.delete(line);
        if (lines.size === 0) rooms.delete(line.room.id);
        if (![...lines].some(({ peer }) => peer === line.peer)) reportPresence(line, false);
      };
    },
    async close() {
      clearInterval(heartbeat);
      clearInterval(expiry);
      await unsubscribe();
    },
  };
}

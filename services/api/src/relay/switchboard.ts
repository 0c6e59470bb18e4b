import { causeOf } from "@desktally/core/errors";
import type { RelayFrame } from "@desktally/core/pairing/frames";
import type { ServerOptions } from "../options";
import type { Member } from "./admission";

const EXPIRY_CHECK_MS = 500;
const SWEEP_MS = 30_000;

interface Line extends Member {
  tell(frame: RelayFrame): void;
}

/** Hands published frames to the sockets that this process holds, and ends sessions as they expire. */
export async function openSwitchboard({ store, log, now }: ServerOptions) {
  const rooms = new Map<string, Set<Line>>();
  const unsubscribe = await store.subscribe(({ sessionId, to, frame }) => {
    for (const line of rooms.get(sessionId) ?? []) if (!to || to === line.peer) line.tell(frame);
  });

  let sweptAt = 0;
  const timer = setInterval(() => {
    for (const lines of rooms.values()) {
      for (const line of lines)
        if (line.room.expiresAt <= now()) line.tell({ type: "bye", reason: "expired" });
    }
    if (now() - sweptAt < SWEEP_MS) return;
    sweptAt = now();
    store
      .removeExpired(sweptAt)
      .catch((error: unknown) => log.warn({ cause: causeOf(error) }, "sweep failed"));
  }, EXPIRY_CHECK_MS);

  return {
    /** Returns the way to unplug the line. */
    plug(line: Line) {
      const lines = rooms.get(line.room.id) ?? new Set();
      rooms.set(line.room.id, lines.add(line));
      return () => void (lines.delete(line) && lines.size === 0 && rooms.delete(line.room.id));
    },
    async close() {
      clearInterval(timer);
      await unsubscribe();
    },
  };
}

import { MISSED_HEARTBEATS, type ClientFrame } from "@desktally/core/pairing/frames";
import type { WebSocket } from "ws";

/** A socket that leaves this many of WebSocket's own pings unanswered is not being read. */
const MAX_UNANSWERED = 10;

/** Follows whether anyone is behind a socket. `beat` is called once for each heartbeat. */
export function watchPulse(socket: WebSocket) {
  let unanswered = 0;
  let silent = 0;
  let sendsPings = false;

  socket.on("pong", () => {
    unanswered = 0;
    // A phone's system answers these even for an app that it has frozen.
    if (!sendsPings) silent = 0;
  });

  return {
    hear(frame: ClientFrame) {
      silent = 0;
      if (frame.type === "ping") sendsPings = true;
    },
    /** Returns whether the other end has given a sign lately. */
    beat() {
      unanswered++;
      silent++;
      if (unanswered > MAX_UNANSWERED) socket.terminate();
      else socket.ping();
      return silent <= MISSED_HEARTBEATS;
    },
  };
}

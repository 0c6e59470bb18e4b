import {
  HEARTBEAT_MS,
  MISSED_HEARTBEATS,
  type ByeReason,
  type ClientFrame,
  type RelayFrame,
} from "./frames";

const RECONNECT_MS = 1000;

export const relayAddress = (apiUrl: string) => `${apiUrl.replace(/^http/, "ws")}/relay`;

export type LinkEnding = ByeReason | "unreachable";

interface LinkOptions {
  url: string;
  /** The first frame of each socket. */
  hello(): ClientFrame;
  /** When a session being resumed runs out, on this device's clock. */
  expiresAt?: number;
  onReady(ready: Extract<RelayFrame, { type: "ready" }>, expiresAt: number): void;
  onData(data: string, peer: string): void;
  onTeacherBack?(): void;
  onPresence?(peer: string, here: boolean): void;
  onDrop(): void;
  onEnd(reason: LinkEnding): void;
}

/** A socket to the relay, for either app. Once admitted, it reconnects until the session runs out. */
export function openLink({
  url,
  hello,
  expiresAt,
  onReady,
  onData,
  onTeacherBack,
  onPresence,
  onDrop,
  onEnd,
}: LinkOptions) {
  let socket: WebSocket | null = null;
  let ready = false;
  let missed = 0;
  let reconnect: ReturnType<typeof setTimeout> | undefined;

  function send(frame: ClientFrame) {
    if (ready && socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }
  const isOverdue = () => expiresAt !== undefined && Date.now() >= expiresAt;

  function abandon() {
    clearTimeout(reconnect);
    ready = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function close() {
    clearInterval(heartbeat);
    abandon();
  }

  function end(reason: LinkEnding) {
    close();
    onEnd(reason === "closed" && isOverdue() ? "expired" : reason);
  }

  function drop() {
    if (expiresAt === undefined) return end("unreachable");
    if (isOverdue()) return end("expired");
    abandon();
    reconnect = setTimeout(connect, RECONNECT_MS);
    onDrop();
  }

  function hear(frame: RelayFrame) {
    missed = 0;
    if (frame.type === "data") onData(frame.data, frame.peer ?? "");
    if (frame.type === "teacherBack") onTeacherBack?.();
    if (frame.type === "presence") onPresence?.(frame.peer, frame.here);
    if (frame.type === "bye") end(frame.reason);
    if (frame.type === "ready") {
      ready = true;
      expiresAt = Date.now() + frame.msLeft;
      onReady(frame, expiresAt);
    }
  }

  function connect() {
    missed = 0;
    socket = new WebSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify(hello()));
    socket.onmessage = ({ data }) => hear(JSON.parse(data));
    // A close always follows an error.
    socket.onerror = () => {};
    socket.onclose = drop;
  }

  connect();
  const heartbeat = setInterval(() => {
    missed++;
    if (missed >= MISSED_HEARTBEATS) drop();
    else send({ type: "ping" });
  }, HEARTBEAT_MS);
  return { send, close };
}

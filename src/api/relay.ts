import { createHost, type HostOptions } from "@desktally/core/pairing/host";
import { openLink, relayAddress, type LinkEnding } from "@desktally/core/pairing/link";
import type { ReasonOf } from "@desktally/core/pairing/messages";
import { watchPresence } from "./presence";

const PROBE_MS = 5000;
const STORE_AGAIN_MS = 2000;

/** Whether a socket to the relay opens. A proxy can pass plain requests and still refuse sockets. */
export function canReachRelay(apiUrl: string) {
  return new Promise<boolean>((resolve) => {
    const socket = new WebSocket(relayAddress(apiUrl));
    const settle = (reached: boolean) => {
      resolve(reached);
      clearTimeout(timer);
      socket.close();
    };
    const timer = setTimeout(() => settle(false), PROBE_MS);
    socket.onopen = () => settle(true);
    socket.onerror = () => settle(false);
  });
}

interface Options extends Omit<HostOptions, "send"> {
  apiUrl: string;
  token: string;
  code: string;
  /** Given for a session that an earlier run of the app opened. */
  expiresAt?: number;
  onReady(expiresAt: number, teacherKey: string): void;
  onDrop(): void;
  onEnd(reason: LinkEnding): void;
}

/** Runs the teacher's side of a session over the relay. */
export function hostOverRelay({
  apiUrl,
  token,
  code,
  expiresAt,
  onReady,
  onDrop,
  onEnd,
  ...hosted
}: Options) {
  let resume = expiresAt !== undefined;
  let closing: ReasonOf<"close"> | null = null;

  const host = createHost({
    ...hosted,
    send: (peer, data) => link.send({ type: "data", peer, data }),
  });
  const presence = watchPresence(host.setHere);
  const storing = setInterval(host.storeCount, STORE_AGAIN_MS);
  const link = openLink({
    url: `${relayAddress(apiUrl)}?sessionId=${hosted.sessionId}`,
    expiresAt,
    hello: () => ({ type: "host", token, code, resume }),
    onReady(_, until) {
      resume = true;
      presence.resume();
      if (closing) finish(closing);
      else onReady(until, host.key);
    },
    onData: (data, peer) => host.receive(peer, data),
    onPresence: presence.hear,
    onDrop() {
      presence.pause();
      if (!closing) onDrop();
    },
    onEnd(reason) {
      presence.pause();
      if (!closing) onEnd(reason);
    },
  });

  /** Ends the permission at once. Without a connection, the others hear of it when there is one again. */
  function finish(reason: ReasonOf<"close">) {
    closing = reason;
    host.close(reason);
    link.send({ type: "end" });
  }

  function hangUp() {
    clearInterval(storing);
    presence.pause();
    link.close();
  }

  return { approve: host.approve, reject: host.reject, finish, hangUp };
}

export type Hosting = ReturnType<typeof hostOverRelay>;

import { HEARTBEAT_MS, MISSED_HEARTBEATS } from "@desktally/core/pairing/frames";

/** Passes on what the relay says of each helper, and takes one that it stops mentioning to have gone. */
export function watchPresence(report: (peer: string, here: boolean) => void) {
  const deadlines = new Map<string, ReturnType<typeof setTimeout>>();

  function expectWord(peer: string) {
    clearTimeout(deadlines.get(peer));
    deadlines.set(
      peer,
      setTimeout(() => report(peer, false), MISSED_HEARTBEATS * HEARTBEAT_MS),
    );
  }

  return {
    hear(peer: string, here: boolean) {
      report(peer, here);
      expectWord(peer);
    },
    /** While this device is cut off, silence says nothing about the others. */
    pause: () => deadlines.forEach((deadline) => clearTimeout(deadline)),
    resume: () => [...deadlines.keys()].forEach(expectWord),
  };
}

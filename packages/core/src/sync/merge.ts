import { isFinal, type Item } from "./items";

export interface Verdict {
  /** `both` means that the two are the same version. */
  kept: "server" | "device" | "both";
  conflict: boolean;
}

/** Settles a pushed version against the server's. The app follows this verdict and makes none of its own. */
export function merge(stored: Item, pushed: Item): Verdict {
  const same = JSON.stringify(stored.content) === JSON.stringify(pushed.content);
  if (same && stored.updatedAt === pushed.updatedAt) return { kept: "both", conflict: false };

  const deviceWins = !isFinal(stored) && (isFinal(pushed) || pushed.updatedAt > stored.updatedAt);
  const serverChanged = stored.updatedAt !== pushed.baseUpdatedAt;
  // A version that the server's was built on is only being sent again.
  const deviceChanged = ![pushed.baseUpdatedAt, stored.baseUpdatedAt].includes(pushed.updatedAt);
  return {
    kept: deviceWins ? "device" : "server",
    conflict: !same && serverChanged && deviceChanged,
  };
}

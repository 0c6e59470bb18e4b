import { isFinal, type Item } from "./items";

const REMEMBERED_VERSIONS = 20;

/** An item on the server, with what it takes to answer a device whose last answer was lost. */
export type HeldItem = Item & {
  /** The times of the versions before this one. */
  earlier?: number[];
  /** The version that this one beat in a conflict. */
  beaten?: Item;
};

export interface Verdict {
  kept: "server" | "device";
  conflict: boolean;
  /** The version that the pushed one was up against. */
  rival: Item;
  /** What the server must now hold, unless it already does. */
  next?: HeldItem;
}

/** Settles a pushed version against the server's. The app follows this verdict and makes none of its own. */
export function merge({ earlier = [], beaten, ...stored }: HeldItem, pushed: Item): Verdict {
  const same = JSON.stringify(stored.content) === JSON.stringify(pushed.content);
  const serverChanged = stored.updatedAt !== pushed.baseUpdatedAt;
  const deviceChanged = ![pushed.baseUpdatedAt, ...earlier].includes(pushed.updatedAt);
  const bothChanged = !same && serverChanged && deviceChanged;
  const repeated = same && stored.updatedAt === pushed.updatedAt;
  const wins = !isFinal(stored) && (isFinal(pushed) || pushed.updatedAt > stored.updatedAt);
  if (!repeated && !wins) return { kept: "server", conflict: bothChanged, rival: stored };

  // A device that still builds on the winner's base has not heard of its conflict.
  const unheard = pushed.baseUpdatedAt === stored.baseUpdatedAt ? beaten : undefined;
  const verdict = {
    kept: "device",
    conflict: bothChanged || !!unheard,
    rival: unheard ?? stored,
  } as const;
  if (repeated) return verdict;
  const next = {
    ...pushed,
    earlier: [...earlier, stored.updatedAt].slice(-REMEMBERED_VERSIONS),
    // A tombstone keeps no content, not even a rival's.
    beaten: verdict.conflict && pushed.content ? verdict.rival : undefined,
  };
  return { ...verdict, next };
}

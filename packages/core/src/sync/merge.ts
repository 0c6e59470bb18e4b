import { memoryOf, missesWork, overrule } from "./deletion";
import { compareFields, differingFields, editTimeOf, unchangedEditTimes, valuesOf } from "./fields";
import { isListed, isParentTombstone, isUnchangedCopy, type Item, type ListedItem } from "./items";
import {
  accountsFor,
  ancestry,
  hasSeen,
  knowinglyReplaces,
  remember,
  supersedes,
  versionAfter,
} from "./lineage";

/** An item on the server. `beaten` is the version that it beat, for a device whose answer was lost. */
export type StoredItem = Item & { beaten?: Item };

export interface Verdict {
  kept: "server" | "device";
  conflict: boolean;
  /** What the server holds if its version was kept, and otherwise what the pushed one replaced. */
  rival: Item;
  /** What the server must now hold, unless it already does. */
  next?: StoredItem;
}

interface Meeting {
  stored: Item;
  pushed: Item;
  /** The loser of a conflict that this device won without hearing so. */
  unheard: Item | undefined;
  /** The subjects and records under `stored`. */
  children: Item[];
  now: number;
}

function hasSameContent(a: Item, b: Item): boolean {
  if (isListed(a) && isListed(b)) return differingFields(a.content, b.content).length === 0;
  if (a.kind === "record" && b.kind === "record") return a.content?.seats === b.content?.seats;
  return a.content === b.content;
}

const replacing = (winner: Item, loser: Item): Item => ({
  ...winner,
  seen: remember([...ancestry(loser), ...winner.seen]),
  outranked: remember([...loser.outranked, ...winner.outranked]),
});

function outranking(winner: Item, loser: Item): Item {
  const unseen = ancestry(loser).filter((time) => !hasSeen(winner, time));
  return { ...winner, outranked: remember([...loser.outranked, ...winner.outranked, ...unseen]) };
}

function repeatedPush({ stored, pushed, unheard }: Meeting): Verdict | undefined {
  if (stored.updatedAt !== pushed.updatedAt || !hasSameContent(stored, pushed)) return;
  return { kept: "device", conflict: !!unheard, rival: unheard ?? stored };
}

function outdatedCopy({ stored, pushed }: Meeting): Verdict | undefined {
  if (!supersedes(stored, pushed)) return;
  return { kept: "server", conflict: !knowinglyReplaces(stored, pushed), rival: stored };
}

function parentDeletion({ stored, pushed, children, now }: Meeting): Verdict | undefined {
  if (!isParentTombstone(pushed) || !isListed(stored)) return;
  if (missesWork(pushed, [stored, ...children])) {
    const next = overrule(pushed, stored, now);
    return { kept: "server", conflict: true, rival: next, next };
  }
  // The server may know of earlier versions than the device did, and another device may still hold them.
  const next = { ...pushed, ...memoryOf([pushed, stored, ...children]) };
  return { kept: "device", conflict: false, rival: stored, next };
}

/** The children are gone from the server, so only a device that holds them can bring the parent back. */
function deletedParent({ stored, pushed }: Meeting): Verdict | undefined {
  if (!isParentTombstone(stored)) return;
  if (!supersedes(pushed, stored)) return { kept: "server", conflict: false, rival: stored };
  return { kept: "device", conflict: false, rival: stored, next: pushed };
}

function ordinaryEdit({ stored, pushed, unheard }: Meeting): Verdict | undefined {
  if (!supersedes(pushed, stored)) return;
  const next = hasSeen(pushed, stored.updatedAt) ? replacing(pushed, stored) : pushed;
  // A tombstone keeps no content, not even a rival's.
  const beaten = pushed.content ? unheard : undefined;
  return {
    kept: "device",
    conflict: !!unheard,
    rival: unheard ?? stored,
    next: { ...next, beaten },
  };
}

function mergeFields(stored: ListedItem, pushed: ListedItem, now: number) {
  const next = {
    ...stored,
    ...versionAfter([stored, pushed], now),
    editedAt: unchangedEditTimes(stored),
    content: { ...stored.content },
  } as ListedItem;
  const overruledAt = pushed.editedAt.deleted;
  if (overruledAt && !accountsFor(stored, overruledAt)) next.editedAt.deleted = overruledAt;

  for (const { field, pushedWins, conflict } of compareFields(stored, pushed)) {
    const [winner, loser] = pushedWins ? [pushed, stored] : [stored, pushed];
    Object.assign(next.content, valuesOf(winner.content, field));
    next.editedAt[field] = editTimeOf(winner, field);
    if (conflict) next.outranked = remember([...next.outranked, editTimeOf(loser, field)]);
  }
  return next;
}

function editsOnBothSides({ stored, pushed, now }: Meeting): Verdict | undefined {
  if (!isListed(stored) || !isListed(pushed)) return;
  const next = mergeFields(stored, pushed, now);
  const conflicts = compareFields(stored, pushed).filter(({ conflict }) => conflict);
  if (conflicts.some(({ pushedWins }) => pushedWins))
    return { kept: "device", conflict: true, rival: stored, next };
  return { kept: "server", conflict: conflicts.length > 0, rival: next, next };
}

function sameMarksOnBothSides({ stored, pushed }: Meeting): Verdict | undefined {
  if (!hasSameContent(stored, pushed)) return;
  if (pushed.updatedAt < stored.updatedAt)
    return { kept: "server", conflict: false, rival: stored };
  return { kept: "device", conflict: false, rival: stored, next: replacing(pushed, stored) };
}

function saveAgainstDeletion({ stored, pushed }: Meeting): Verdict | undefined {
  if (!pushed.content) return { kept: "server", conflict: true, rival: stored };
  if (stored.content) return;
  return { kept: "device", conflict: true, rival: stored, next: outranking(pushed, stored) };
}

function newerSaveWins({ stored, pushed }: Meeting): Verdict {
  if (pushed.updatedAt <= stored.updatedAt)
    return { kept: "server", conflict: true, rival: stored };
  const next = { ...outranking(pushed, stored), beaten: stored };
  return { kept: "device", conflict: true, rival: stored, next };
}

/** A field that comes with no time of its own, and with the value that the server has, was not edited. */
function withEditTimes(pushed: Item, stored: Item): Item {
  if (!isListed(pushed) || !isListed(stored)) return pushed;
  const editedAt = { ...unchangedEditTimes(stored, pushed.content), ...pushed.editedAt };
  return { ...pushed, editedAt };
}

/** Settles a pushed version against the server's, by the first case that fits. See docs/api.md. */
export function merge(
  { beaten, ...stored }: StoredItem,
  pushed: Item,
  children: Item[],
  now: number,
): Verdict {
  // A device that still builds on the winner's base has not heard of its conflict.
  const sameBase = pushed.baseUpdatedAt === stored.baseUpdatedAt && !isUnchangedCopy(stored);
  const unheard = sameBase ? beaten : undefined;
  const meeting = { stored, pushed: withEditTimes(pushed, stored), unheard, children, now };
  return (
    repeatedPush(meeting) ??
    outdatedCopy(meeting) ??
    parentDeletion(meeting) ??
    deletedParent(meeting) ??
    ordinaryEdit(meeting) ??
    editsOnBothSides(meeting) ??
    sameMarksOnBothSides(meeting) ??
    saveAgainstDeletion(meeting) ??
    newerSaveWins(meeting)
  );
}

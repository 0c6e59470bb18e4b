import type { Entities, Kind } from "../entities";

/** The parts of a class or subject that merge separately. `deleted` is set by a deletion or its overruling. */
export const FIELD_NAMES = [
  "name",
  "order",
  "archived",
  "roster",
  "seatsPerRow",
  "colour",
  "deleted",
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

/** Where a version comes from. A version is known by its `updatedAt`. */
export interface Lineage {
  updatedAt: number;
  /** The version that the device last had from the server. An unchanged copy names itself. */
  baseUpdatedAt: number | null;
  /** The versions that this one knowingly replaces. A parent's tombstone lists its children's too. */
  seen: number[];
  /** The versions that lost a conflict to this one, or to one before it. */
  outranked: number[];
  /** The version that last set each field of a class or subject. Left out, it is this one. */
  editedAt: Partial<Record<FieldName, number>>;
}

/** One version of a class, subject or record. A tombstone has no content. */
export type Item = {
  [K in Kind]: Lineage & { kind: K; id: string; content: Entities[K] | null };
}[Kind];

/** A class or subject that is not deleted. */
export type ListedItem = Exclude<Item, { kind: "record" }> & { content: object };

export const isListed = (item: Item): item is ListedItem =>
  item.kind !== "record" && item.content !== null;

/** A class's or subject's tombstone, which stands for its children too. */
export const isParentTombstone = (
  item: Item,
): item is Exclude<Item, { kind: "record" }> & { content: null } =>
  item.kind !== "record" && item.content === null;

export const isUnchangedCopy = (item: Lineage) => item.baseUpdatedAt === item.updatedAt;

export function parentIds({ kind, content }: Item): string[] {
  if (!content || kind === "class") return [];
  return kind === "subject" ? [content.classId] : [content.classId, content.subjectId];
}

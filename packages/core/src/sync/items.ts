import type { Entities, Kind } from "../entities";

/** One version of a class, subject or record. A tombstone has no content. */
export type Item = {
  [K in Kind]: {
    kind: K;
    id: string;
    updatedAt: number;
    /** The version that the device last had from the server when it made this one. */
    baseUpdatedAt: number | null;
    content: Entities[K] | null;
  };
}[Kind];

/** A class's or subject's tombstone is final, and takes its children with it. */
export const isFinal = (item: Item) => item.content === null && item.kind !== "record";

export function parentIds({ kind, content }: Item): string[] {
  if (!content || kind === "class") return [];
  return kind === "subject" ? [content.classId] : [content.classId, content.subjectId];
}

import type { CheckRecord, ClassRoom, Kind, Subject } from "../entities";
import { marksOf, seatsFromMarks, type SeatMark } from "../marks";
import { fitRoster, type Roster } from "../roster";
import { rosterOf } from "../seats";
import type { Totals } from "./checksum";
import { isoOf } from "./clock";
import type { Item, Lineage } from "./items";

export const MAX_PUSH_ITEMS = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const PULL_PAGE_ITEMS = 500;

export interface WireVersion extends Partial<Pick<Lineage, "seen" | "outranked" | "editedAt">> {
  id: string;
  updatedAt: string;
  baseUpdatedAt: string | null;
}

export interface WireContents {
  class: Omit<ClassRoom, "id">;
  subject: Omit<Subject, "id">;
  record: Omit<CheckRecord, "id" | "seats"> & Roster & { marks: SeatMark[] };
}

export type WireItem = WireVersion &
  (
    | { kind: Kind; deleted: true }
    | { [K in Kind]: { kind: K; deleted: false } & WireContents[K] }[Kind]
  );

export interface Overwritten {
  id: string;
  kept: "server" | "device";
  /** Each side had made a change that the other had not seen, and only one could stay. */
  conflict: boolean;
  /** What the server held: its version of the item, or the tombstone of the item's parent. */
  item: WireItem;
}

export interface PushResult {
  accepted: string[];
  overwritten: Overwritten[];
  rejected: { id: string | null; reason: string; clockAhead?: true }[];
  serverTime: string;
}

export interface PullResult {
  records: WireItem[];
  next: string;
  more: boolean;
  /** On the last page. */
  totals?: Totals;
  serverTime: string;
}

export function toWire(item: Item): WireItem {
  const { id, kind, content, updatedAt, baseUpdatedAt, seen, outranked, editedAt } = item;
  const version: WireVersion = {
    id,
    updatedAt: isoOf(updatedAt),
    baseUpdatedAt: baseUpdatedAt === null ? null : isoOf(baseUpdatedAt),
  };
  if (seen.length > 0) version.seen = seen;
  if (outranked.length > 0) version.outranked = outranked;
  if (Object.keys(editedAt).length > 0) version.editedAt = editedAt;

  if (!content) return { kind, deleted: true, ...version };
  if (kind === "class") return { kind, deleted: false, ...version, ...content };
  if (kind === "subject") return { kind, deleted: false, ...version, ...content };
  const { seats, ...record } = content;
  return { kind, deleted: false, ...version, ...record, ...rosterOf(seats), marks: marksOf(seats) };
}

/** Takes only the fields of the contract. */
export function fromWire(wire: WireItem): Item {
  const { id } = wire;
  const version = {
    id,
    updatedAt: Date.parse(wire.updatedAt),
    baseUpdatedAt: wire.baseUpdatedAt ? Date.parse(wire.baseUpdatedAt) : null,
    seen: wire.seen ?? [],
    outranked: wire.outranked ?? [],
    editedAt: wire.editedAt ?? {},
  };
  if (wire.deleted) return { kind: wire.kind, ...version, content: null };
  if (wire.kind === "record") {
    const { kind, classId, subjectId, date, source } = wire;
    const seats = seatsFromMarks(wire.studentCount, wire.marks);
    return { kind, ...version, content: { id, classId, subjectId, date, source, seats } };
  }
  const listed = { id, name: wire.name, order: wire.order, archived: wire.archived };
  if (wire.kind === "subject")
    return { kind: wire.kind, ...version, content: { ...listed, classId: wire.classId } };
  const { kind, seatsPerRow, colour, createdAt } = wire;
  const content = { ...listed, ...fitRoster(wire), seatsPerRow, colour, createdAt };
  return { kind, ...version, content };
}

import type { CheckRecord, ClassRoom, Kind, Subject } from "../entities";
import { marksOf, seatsFromMarks, type SeatMark } from "../marks";
import { fitRoster, type Roster } from "../roster";
import { rosterOf } from "../seats";
import { isoOf } from "./clock";
import type { Item } from "./items";

export const MAX_PUSH_ITEMS = 500;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;
export const PULL_PAGE_ITEMS = 500;

export type WireItem = { id: string; updatedAt: string; baseUpdatedAt: string | null } & (
  | { kind: Kind; deleted: true }
  | ({ kind: "class"; deleted: false } & ClassRoom)
  | ({ kind: "subject"; deleted: false } & Subject)
  | ({ kind: "record"; deleted: false; marks: SeatMark[] } & Roster & Omit<CheckRecord, "seats">)
);

export interface Overwritten {
  id: string;
  kept: "server" | "device";
  /** Both sides had changed since `baseUpdatedAt`. */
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
  serverTime: string;
}

function wireFields({ kind, content }: Item) {
  if (kind !== "record" || !content) return content;
  const { classId, subjectId, date, source, seats } = content;
  return { classId, subjectId, date, source, ...rosterOf(seats), marks: marksOf(seats) };
}

export const toWire = (item: Item) =>
  ({
    kind: item.kind,
    id: item.id,
    deleted: item.content === null,
    updatedAt: isoOf(item.updatedAt),
    baseUpdatedAt: item.baseUpdatedAt === null ? null : isoOf(item.baseUpdatedAt),
    ...wireFields(item),
  }) as WireItem;

/** Takes only the fields of the contract, in one order, so that equal content is equal as JSON. */
function contentOf(wire: WireItem): Item["content"] {
  if (wire.deleted) return null;
  const { id } = wire;
  if (wire.kind === "record") {
    const { classId, subjectId, date, source } = wire;
    return {
      id,
      classId,
      subjectId,
      date,
      source,
      seats: seatsFromMarks(wire.studentCount, wire.marks),
    };
  }
  const listed = { id, name: wire.name, order: wire.order, archived: wire.archived };
  if (wire.kind === "subject") return { ...listed, classId: wire.classId };
  const { seatsPerRow, colour, createdAt } = wire;
  return { ...listed, ...fitRoster(wire), seatsPerRow, colour, createdAt };
}

export const fromWire = (wire: WireItem) =>
  ({
    kind: wire.kind,
    id: wire.id,
    updatedAt: Date.parse(wire.updatedAt),
    baseUpdatedAt: wire.baseUpdatedAt ? Date.parse(wire.baseUpdatedAt) : null,
    content: contentOf(wire),
  }) as Item;

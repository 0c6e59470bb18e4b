import { v4, v5 } from "uuid";
import type { Day } from "./days";
import type { Roster } from "./roster";
import type { Seats } from "./seats";

export const CLASS_COLOURS = ["blue", "violet", "green", "amber", "red", "slate"] as const;
export type ClassColour = (typeof CLASS_COLOURS)[number];

export const ROW_WIDTHS = [5, 6, 7] as const;
/** Null lets the grid choose. */
export type SeatsPerRow = (typeof ROW_WIDTHS)[number] | null;

export const SOURCES = ["teacher", "helper"] as const;

export interface ClassRoom extends Roster {
  id: string;
  name: string;
  seatsPerRow: SeatsPerRow;
  colour: ClassColour;
  order: number;
  archived: boolean;
  /** ISO 8601. */
  createdAt: string;
}

/** What the class editor sets. */
export type ClassFields = Omit<ClassRoom, "id" | "order" | "archived" | "createdAt">;

export interface Subject {
  id: string;
  classId: string;
  name: string;
  order: number;
  archived: boolean;
}

/** A class, subject and date. Each slot holds one record at most. */
export interface Slot {
  classId: string;
  subjectId: string;
  date: Day;
}

export interface CheckRecord extends Slot {
  id: string;
  source: (typeof SOURCES)[number];
  seats: Seats;
}

export interface Entities {
  class: ClassRoom;
  subject: Subject;
  record: CheckRecord;
}

/** Parents before their children. */
export const KINDS = ["class", "subject", "record"] as const;
export type Kind = keyof Entities;
/** The kinds that have a name and a place in a list. */
export type ListedKind = Exclude<Kind, "record">;

export const newId = (): string => v4();

/** The same on every device, so that two phones' checks of one slot are one record. */
export const recordIdOf = ({ classId, subjectId, date }: Slot): string =>
  v5(`${subjectId}/${date}`, classId);

export const slotOf = ({ classId, subjectId, date }: Slot): Slot => ({ classId, subjectId, date });

export const makeRecord = (
  slot: Slot,
  seats: Seats,
  source: CheckRecord["source"],
): CheckRecord => ({
  id: recordIdOf(slot),
  ...slotOf(slot),
  source,
  seats,
});

export const isActive = (item: { archived: boolean }) => !item.archived;

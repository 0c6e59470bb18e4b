import { CLASS_COLOURS, KINDS, SOURCES, type SeatsPerRow } from "@desktally/core/entities";
import type { Item, Lineage } from "@desktally/core/sync/items";
import type { NoticeFacts } from "../types/notices";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// There are no foreign keys, because sync may bring a record before its class or subject.

const id = () => text("id").primaryKey();

const listed = () => ({
  name: text("name").notNull(),
  order: integer("position").notNull(),
  archived: integer("archived", { mode: "boolean" }).notNull(),
});

const marked = () => ({
  classId: text("class_id").notNull(),
  subjectId: text("subject_id").notNull(),
  date: text("date").notNull(),
  seats: text("seats").notNull(),
});

export const classes = sqliteTable("classes", {
  id: id(),
  ...listed(),
  studentCount: integer("student_count").notNull(),
  vacantSeats: text("vacant_seats", { mode: "json" }).$type<number[]>().notNull(),
  seatsPerRow: integer("seats_per_row").$type<SeatsPerRow>(),
  colour: text("colour", { enum: CLASS_COLOURS }).notNull(),
  createdAt: text("created_at").notNull(),
});

export const subjects = sqliteTable("subjects", {
  id: id(),
  classId: text("class_id").notNull(),
  ...listed(),
});

export const records = sqliteTable(
  "records",
  { id: id(), ...marked(), source: text("source", { enum: SOURCES }).notNull() },
  (table) => [
    index("records_by_class").on(table.classId, table.date),
    index("records_by_date").on(table.date),
  ],
);

/** Unsaved marks, under the id that their record would have. Never exported or synced. */
export const drafts = sqliteTable("drafts", {
  id: id(),
  ...marked(),
  /** The record's seats when marking began, or null if there was no record. */
  startedFrom: text("started_from"),
  /** A deletion has been overruled since these marks were made, so the next one may take them. */
  spared: integer("spared", { mode: "boolean" }).notNull().default(false),
});

/** Where each class, subject and record stands with the server. A deleted one keeps only this row. */
export const versions = sqliteTable(
  "versions",
  {
    id: id(),
    kind: text("kind", { enum: KINDS }).notNull(),
    deleted: integer("deleted", { mode: "boolean" }).notNull(),
    updatedAt: integer("updated_at").notNull(),
    baseUpdatedAt: integer("base_updated_at"),
    seen: text("superseded", { mode: "json" }).$type<number[]>().notNull(),
    outranked: text("outranked", { mode: "json" }).$type<number[]>().notNull().default([]),
    editedAt: text("edited_at", { mode: "json" })
      .$type<Lineage["editedAt"]>()
      .notNull()
      .default({}),
    /** The teacher made this version on this device. Any other is only a copy. */
    madeHere: integer("made_here", { mode: "boolean" }).notNull().default(false),
    /** The version that the server was last known to hold. */
    serverUpdatedAt: integer("server_updated_at"),
    syncState: text("sync_state", { enum: ["pending", "synced", "error"] }).notNull(),
    /** On this device's clock. Null while it is synced. */
    waitingSince: integer("waiting_since"),
  },
  (table) => [index("versions_by_state").on(table.syncState)],
);

/** One row: the totals of every `serverUpdatedAt`. Triggers on `versions` keep it current. */
export const expectedTotals = sqliteTable("expected_totals", {
  count: integer("count").notNull(),
  checksum: integer("checksum").notNull(),
});

/** What was under a class or subject that this device deleted, in case another overrules that. */
export const deletedChildren = sqliteTable("deleted_children", {
  id: id(),
  items: text("items", { mode: "json" }).$type<(Item & { madeHere: boolean })[]>().notNull(),
  deletedAt: integer("deleted_at").notNull(),
});

export const settings = sqliteTable("settings", { id: id(), value: text("value").notNull() });

/** What sync has to tell the teacher, until it is dismissed. */
export const notices = sqliteTable("notices", {
  id: integer("id").primaryKey({ autoIncrement: true }),
  facts: text("text", { mode: "json" }).$type<NoticeFacts>().notNull(),
});

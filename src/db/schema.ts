import { CLASS_COLOURS, KINDS, SOURCES, type SeatsPerRow } from "@desktally/core/entities";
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
});

/** Where each class, subject and record stands with the server. A deleted one keeps only this row. */
export const versions = sqliteTable(
  "versions",
  {
    id: id(),
    kind: text("kind", { enum: KINDS }).notNull(),
    deleted: integer("deleted", { mode: "boolean" }).notNull(),
    updatedAt: integer("updated_at").notNull(),
    /** The version that this device last had from the server. */
    baseUpdatedAt: integer("base_updated_at"),
    /** This device's own earlier versions since then. The server may hold one whose answer was lost. */
    superseded: text("superseded", { mode: "json" }).$type<number[]>().notNull(),
    syncState: text("sync_state", { enum: ["pending", "synced", "error"] }).notNull(),
  },
  (table) => [index("versions_by_state").on(table.syncState)],
);

export const settings = sqliteTable("settings", { id: id(), value: text("value").notNull() });

/** What sync has to tell the teacher, until it is dismissed. */
export const notices = sqliteTable("notices", {
  id: integer("id").primaryKey({ autoIncrement: true }),
  text: text("text").notNull(),
});

import type { StoredItem } from "@desktally/core/sync/merge";
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

const milliseconds = (name: string) => bigint(name, { mode: "number" }).notNull();

export const accounts = pgTable("accounts", {
  id: uuid("id").primaryKey(),
  tokenDigest: text("token_digest").notNull().unique(),
  lastCursor: milliseconds("last_stamp").default(0),
  count: integer("item_count").notNull().default(0),
  checksum: bigint("checksum", { mode: "number" }).notNull().default(0),
});

const owner = () =>
  uuid("account_id")
    .notNull()
    .references(() => accounts.id, { onDelete: "cascade" });

export const items = pgTable(
  "items",
  {
    accountId: owner(),
    id: uuid("id").notNull(),
    cursor: milliseconds("stamp"),
    item: json("item").$type<StoredItem>().notNull(),
    /**
     * A parent tombstone's long lists as JSON, which only a pull needs, or else empty. With no default,
     * a 1.0.0 process that is still running cannot write, and so cannot falsify the checksum.
     */
    memory: text("memory").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex("items_by_stamp").on(table.accountId, table.cursor),
  ],
);

export const rooms = pgTable("rooms", {
  id: uuid("id").primaryKey(),
  accountId: owner().unique(),
  code: text("code").notNull().unique(),
  secret: text("secret").notNull(),
  expiresAt: milliseconds("expires_at"),
});

export const failures = pgTable(
  "failures",
  {
    device: text("device_digest").notNull(),
    address: text("address_digest").notNull(),
    expiresAt: milliseconds("expires_at"),
  },
  (table) => [
    index("failures_by_device").on(table.device),
    index("failures_by_address").on(table.address),
  ],
);

export const issuedCodes = pgTable("issued_codes", {
  code: text("code").primaryKey(),
  expiresAt: milliseconds("expires_at"),
});

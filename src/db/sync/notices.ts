import { formatDay } from "@desktally/core/days";
import type { ListedKind } from "@desktally/core/entities";
import { counted, dotted } from "@desktally/core/phrases";
import type { Item } from "@desktally/core/sync/items";
import { and, count, eq } from "drizzle-orm";
import { PARENT_KEYS, TABLES } from "../contents";
import type { Db } from "../database";
import { findRow } from "../rows";
import { notices, records, versions } from "../schema";
import { isUnsynced } from "./outbox";

export const listNotices = (db: Db) => db.select().from(notices).orderBy(notices.id);

/** Dismisses one notice, or without an id all of them. */
export async function dismissNotices(db: Db, id?: number) {
  await db.delete(notices).where(id ? eq(notices.id, id) : undefined);
}

const nameOf = async (db: Db, kind: ListedKind, id: string) =>
  (await findRow(db, TABLES[kind], id))?.name;

async function titleOf(db: Db, { kind, content }: Item) {
  if (!content) return null;
  if (kind === "class") return `Class ${content.name}`;
  const className = await nameOf(db, "class", content.classId);
  if (kind === "subject") return dotted(className, content.name);
  return dotted(className, await nameOf(db, "subject", content.subjectId), formatDay(content.date));
}

export async function noteConflict(db: Db, ours: Item, theirs: Item, kept: "server" | "device") {
  const title = (await titleOf(db, ours)) ?? (await titleOf(db, theirs));
  const [whose, winner] = kept === "device" ? ["This", ours] : ["The other", theirs];
  const text = `${title} was changed on two devices. ${whose} device’s ${winner.content ? "version" : "deletion"} was kept.`;
  await db.insert(notices).values({ text });
}

/** Call it before a class's or subject's tombstone takes its records. */
export async function noteLostRecords(db: Db, kind: ListedKind, id: string) {
  const [lost] = await db
    .select({ total: count() })
    .from(records)
    .innerJoin(versions, eq(versions.id, records.id))
    .where(and(eq(records[PARENT_KEYS[kind]], id), isUnsynced));
  if (!lost?.total) return;
  const text = `The ${kind} ${await nameOf(db, kind, id)} was deleted on another device, and with it ${counted(lost.total, "record")} that this device had not synced.`;
  await db.insert(notices).values({ text });
}

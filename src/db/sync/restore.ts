import type { Totals } from "@desktally/core/sync/checksum";
import { isNull } from "drizzle-orm";
import type { Db } from "../database";
import { expectedTotals, versions } from "../schema";
import { getSetting, putSettings } from "../settings";
import { noteTwins } from "./notices";
import { sendAgain } from "./outbox";

// A restore fetches the whole account, and then sends whatever the server turned out to lack.

export async function matchesServer(db: Db, totals: Totals) {
  const [expected] = await db.select().from(expectedTotals);
  return expected!.count === totals.count && expected!.checksum === totals.checksum;
}

export async function beginRestore(db: Db) {
  await db.update(versions).set({ serverUpdatedAt: null });
  await putSettings(db, { cursor: null, restoring: true });
}

export async function finishRestore(db: Db) {
  await sendAgain(db, isNull(versions.serverUpdatedAt));
  if (await getSetting(db, "justJoined")) await noteTwins(db);
  await putSettings(db, { restoring: false, justJoined: false });
}

/** Makes everything wait to be sent to another account, or to none. */
export async function leaveAccount(db: Db) {
  await db.update(versions).set({ serverUpdatedAt: null });
  await sendAgain(db);
  await putSettings(db, { account: null, cursor: null, lastSyncAt: null, restoring: false });
}

import type { Totals } from "@desktally/core/sync/checksum";
import { isNull } from "drizzle-orm";
import type { Db } from "../database";
import { expectedTotals, versions } from "../schema";
import { getSetting, putSettings } from "../settings";
import { noteTwins } from "./notices";
import { isDeletingParent, sendAgain } from "./outbox";

// A restore fetches the whole account, and then sends whatever the server turned out to lack.

/** Follows the last page of a pull. */
export async function compareWithServer(db: Db, totals: Totals) {
  const [expected] = await db.select().from(expectedTotals);
  if (expected!.count === totals.count && expected!.checksum === totals.checksum) {
    if (await getSetting(db, "restoring")) await finishRestore(db);
    return;
  }
  // The children of a class that was just deleted here are gone before the server knows.
  if (!(await isDeletingParent(db))) await beginRestore(db);
}

export async function beginRestore(db: Db) {
  await db.update(versions).set({ serverUpdatedAt: null });
  await putSettings(db, { cursor: null, restoring: true });
}

async function finishRestore(db: Db) {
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

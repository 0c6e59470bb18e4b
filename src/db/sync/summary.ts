import type { Db } from "../database";
import { getSetting } from "../settings";
import { hasSyncedRecord, summariseUnsynced } from "./outbox";

/** What the screens say about sync, apart from how the last run ended. */
export const readSyncSummary = async (db: Db) => ({
  ...(await summariseUnsynced(db)),
  lastSyncAt: await getSetting(db, "lastSyncAt"),
  restoring: await getSetting(db, "restoring"),
  isKeyAdviceDue:
    !(await getSetting(db, "keyAdvised")) &&
    !(await getSetting(db, "syncOff")) &&
    (await hasSyncedRecord(db)),
});

import type { HelperSession } from "../types/session";
import type { Db } from "./database";
import { findRow, putRows } from "./rows";
import { settings } from "./schema";

export interface Settings {
  /** Kept apart from the records, so that nothing from a helper syncs before Confirm. */
  helperSession: HelperSession | null;
  /** The digest of the token that the versions and the cursor belong to. */
  account: string | null;
  cursor: string | null;
  lastSyncAt: number | null;
  /** The server may hold records that this device has yet to fetch for the first time. */
  restoring: boolean;
  /** A cloud copy was joined, and the names that this doubled have yet to be looked for. */
  justJoined: boolean;
  /** Why sync is off: a 401, or the teacher's deletion of the cloud copy, unconfirmed or done. */
  syncOff: "refused" | "deleting" | "stopped" | null;
  /** The teacher has been told to keep the recovery key. */
  keyAdvised: boolean;
  /** The server's clock less this device's, in milliseconds. */
  clockOffset: number;
}

const DEFAULTS: Settings = {
  helperSession: null,
  account: null,
  cursor: null,
  lastSyncAt: null,
  restoring: false,
  justJoined: false,
  syncOff: null,
  keyAdvised: false,
  clockOffset: 0,
};

export async function getSetting<Key extends keyof Settings>(
  db: Db,
  key: Key,
): Promise<Settings[Key]> {
  const row = await findRow(db, settings, key);
  return row ? JSON.parse(row.value) : DEFAULTS[key];
}

export const putSettings = (db: Db, changes: Partial<Settings>) =>
  putRows(
    db,
    settings,
    Object.entries(changes).map(([id, value]) => ({ id, value: JSON.stringify(value) })),
  );

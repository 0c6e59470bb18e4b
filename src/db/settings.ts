import type { Db } from "./database";
import { findRow, putRows } from "./rows";
import { settings } from "./schema";

interface Settings {
  /** The server's clock less this device's, in milliseconds. */
  clockOffset: number;
}

const DEFAULTS: Settings = { clockOffset: 0 };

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

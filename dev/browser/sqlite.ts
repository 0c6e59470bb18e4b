import { openDatabaseAsync, type SQLiteBindParams, type SQLiteDatabase } from "expo-sqlite";
import { loadSample } from "../sample/load";
import { hasFault } from "./faults";

let ownsDatabase = false;

/** A browser lets one tab hold SQLite. The lock lasts until the tab closes. */
const claimDatabase = () =>
  new Promise<boolean>((resolve) => {
    navigator.locks
      .request(
        "desktally.db",
        { signal: AbortSignal.timeout(1000) },
        () => new Promise(() => resolve(true)),
      )
      .catch(() => resolve(false));
  });

function withFaults(sqlite: SQLiteDatabase): SQLiteDatabase {
  return Object.assign(Object.create(sqlite), {
    async prepareAsync(query: string) {
      const reads = query.startsWith("select");
      const statement = await sqlite.prepareAsync(query);
      return Object.assign(Object.create(statement), {
        executeForRawResultAsync(params: SQLiteBindParams) {
          if (hasFault(reads ? "read" : "write"))
            throw new Error(reads ? "disk I/O error" : "database or disk is full");
          return statement.executeForRawResultAsync(params);
        },
      });
    },
  });
}

export async function openSqlite() {
  if (hasFault("open")) throw new Error("unable to open database file");
  ownsDatabase ||= await claimDatabase();
  if (!ownsDatabase)
    throw new Error("DeskTally is open in another tab. Close that tab, then try again.");

  const sqlite = await openDatabaseAsync("desktally.db");
  const sample = new URLSearchParams(location.search).get("sample");
  if (sample) await loadSample(sqlite, sample);
  return withFaults(sqlite);
}

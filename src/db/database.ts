import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import { migrate } from "./migrate";
import { inTransaction } from "./transaction";

export type Db = SqliteRemoteDatabase;
export type Work<T> = (db: Db) => Promise<T>;

export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** All of `work` is stored, or none of it. */
  write<T>(work: Work<T>): Promise<T>;
}

export async function openDatabase(sqlite: SQLiteDatabase): Promise<Database> {
  await migrate(sqlite);

  // Values are always bound, so there are only a few dozen queries to prepare.
  const prepared = new Map<string, SQLiteStatement>();

  // Drizzle's own Expo driver is synchronous, so it would block the screen.
  const db = drizzle(async (query, params, method) => {
    const statement = prepared.get(query) ?? (await sqlite.prepareAsync(query));
    prepared.set(query, statement);
    try {
      const result = await statement.executeForRawResultAsync(params);
      return { rows: method === "run" ? [] : await result.getAllAsync() };
    } catch (error) {
      prepared.delete(query);
      // Finalising reports the same failure again.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  });

  // A connection has one transaction, which would swallow any query made beside it.
  const turn = new Mutex();
  return {
    read: (work) => turn.runExclusive(() => work(db)),
    write: (work) => turn.runExclusive(() => inTransaction(sqlite, () => work(db))),
  };
}

import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import type { SQLiteDatabase } from "expo-sqlite";
import { migrate } from "./migrate";

export type Db = SqliteRemoteDatabase;
export type Work<T> = (db: Db) => Promise<T>;

export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** All of `work` is stored, or none of it. */
  write<T>(work: Work<T>): Promise<T>;
}

export async function openDatabase(sqlite: SQLiteDatabase): Promise<Database> {
  await migrate(sqlite);

  // Drizzle's own Expo driver is synchronous, so it would block the screen.
  const db = drizzle(async (query, params, method) => {
    const statement = await sqlite.prepareAsync(query);
    try {
      const result = await statement.executeForRawResultAsync(params);
      return { rows: method === "run" ? [] : await result.getAllAsync() };
    } finally {
      await statement.finalizeAsync();
    }
  });

  // A connection has one transaction, which would swallow any query made beside it.
  const turn = new Mutex();
  return {
    read: (work) => turn.runExclusive(() => work(db)),
    write: <T>(work: Work<T>) =>
      turn.runExclusive(async () => {
        let result!: T;
        await sqlite.withTransactionAsync(async () => void (result = await work(db)));
        return result;
      }),
  };
}

import type { SQLiteDatabase } from "expo-sqlite";

/** Unlike expo-sqlite's own, this keeps the first error when SQLite has already rolled back, as on a full disk. */
export async function inTransaction<T>(sqlite: SQLiteDatabase, work: () => Promise<T>) {
  await sqlite.execAsync("BEGIN");
  try {
    const result = await work();
    await sqlite.execAsync("COMMIT");
    return result;
  } catch (error) {
    await sqlite.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}

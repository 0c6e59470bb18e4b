import type { SQLiteDatabase } from "expo-sqlite";
import generated from "./migrations/migrations";
import { inTransaction } from "./transaction";

/** Applies, each in a transaction, the migrations that `user_version` has not counted yet. */
export async function migrate(sqlite: SQLiteDatabase) {
  const steps: string[] = Object.values(generated.migrations);
  const row = await sqlite.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  const applied = row!.user_version;
  if (applied > steps.length) {
    throw new Error("They were saved by a newer DeskTally. Update the app.");
  }
  for (let version = applied; version < steps.length; version++) {
    await inTransaction(sqlite, () =>
      sqlite.execAsync(`${steps[version]}\nPRAGMA user_version = ${version + 1};`),
    );
  }
}

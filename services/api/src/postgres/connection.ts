import { causeOf } from "@desktally/core/errors";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { join } from "node:path";
import { Pool } from "pg";
import type { Logger } from "pino";

const MIGRATION_LOCK = 7_283_001;

/** Connects and migrates. The pool replaces connections that the database drops. */
export async function connect(connectionString: string, log: Logger) {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 10_000, keepAlive: true });
  // A dropped connection raises an event that would otherwise end the process, idle or not.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (error) => log.warn({ cause: causeOf(error) }, "database connection lost")),
  );

  const migrating = await pool.connect();
  try {
    await migrating.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(migrating), { migrationsFolder: join(__dirname, "migrations") });
  } finally {
    // Ending the connection frees the lock for the next process.
    migrating.release(true);
  }

  async function transaction<T>(work: (tx: NodePgDatabase) => Promise<T>) {
    // Taken from the pool here, so that it goes back even when BEGIN is what fails.
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work);
    } finally {
      client.release();
    }
  }

  return { pool, db: drizzle(pool), transaction };
}

export type Connection = Awaited<ReturnType<typeof connect>>;

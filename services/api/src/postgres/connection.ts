import { causeOf } from "@desktally/core/errors";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { join } from "node:path";
import { Client, Pool, type ClientConfig } from "pg";
import type { Logger } from "pino";

const MIGRATION_LOCK = 7_283_001;
/** A connection that says nothing for this long is given up, by both ends. */
const SILENCE_MS = 10_000;
/** Set for each transaction, since a pooler may refuse them as parameters of the connection. */
const BEGIN = `begin;
  set local statement_timeout = ${SILENCE_MS};
  set local idle_in_transaction_session_timeout = ${SILENCE_MS}`;

/** On a connection of its own, since a migration may take long. Ending it frees the lock for the next process. */
async function prepareDatabase(settings: ClientConfig) {
  const client = new Client(settings);
  // The query under way reports it.
  client.on("error", () => {});
  await client.connect();
  try {
    const { rows } = await client.query<{ server_encoding: string }>("show server_encoding");
    const encoding = rows[0]?.server_encoding;
    if (encoding !== "UTF8")
      throw new Error(
        `its encoding is ${encoding}, which cannot hold every name. Create one with the encoding UTF8.`,
      );
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, "migrations") });
  } finally {
    await client.end();
  }
}

/** Connects and migrates. The pool replaces connections that the database drops, or that go silent. */
export async function connect(connectionString: string, log: Logger) {
  const settings = { connectionString, connectionTimeoutMillis: SILENCE_MS, keepAlive: true };
  await prepareDatabase(settings);

  const pool = new Pool({ ...settings, query_timeout: SILENCE_MS });
  // A dropped connection raises an event that would otherwise end the process, idle or not.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (error) => log.warn({ cause: causeOf(error) }, "database connection lost")),
  );

  async function transaction<T>(work: (tx: NodePgDatabase) => Promise<T>) {
    const client = await pool.connect();
    try {
      await client.query(BEGIN);
      const result = await work(drizzle(client));
      await client.query("commit");
      client.release();
      return result;
    } catch (error) {
      // Closing the connection rolls back, without waiting on one that may be silent.
      client.release(true);
      throw error;
    }
  }

  return { pool, db: drizzle(pool), transaction };
}

export type Connection = Awaited<ReturnType<typeof connect>>;

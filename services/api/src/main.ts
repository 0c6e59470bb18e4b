import { causeOf } from "@desktally/core/errors";
import { existsSync } from "node:fs";
import { pino } from "pino";
import { openPostgresStore } from "./postgres/store";
import { startServer } from "./server";
import { readSettings } from "./settings";

async function main() {
  if (existsSync(".env")) process.loadEnvFile();
  const { DATABASE_URL, HOST, PORT, TRUST_PROXY } = readSettings(process.env);
  const log = pino({ base: null });
  const store = await openPostgresStore(DATABASE_URL, log).catch((error: unknown) => {
    throw new Error(`The database at DATABASE_URL cannot be used: ${causeOf(error)}`);
  });
  const options = { store, log, now: Date.now, trustProxy: TRUST_PROXY };
  const server = await startServer(options, { hostname: HOST, port: PORT }).catch(
    (error: unknown) => {
      throw new Error(`HOST and PORT cannot be used: ${causeOf(error)}`);
    },
  );

  let stopping = false;
  async function stop() {
    if (stopping) return;
    stopping = true;
    await server.close();
    await store.close();
    // A connection that has gone silent never finishes closing, and would keep the process alive.
    process.exit(0);
  }
  process.on("SIGTERM", stop).on("SIGINT", stop);
  log.info({ port: server.port }, "listening");
}

main().catch((error: unknown) => {
  console.error(`The server did not start. ${causeOf(error)}`);
  process.exit(1);
});

import { causeOf } from "@desktally/core/errors";
import { pino } from "pino";
import { startDevApi } from "./api";
import { openStore } from "./stores";

async function main() {
  const databaseUrl = process.env.DATABASE_URL;
  const log = pino({ base: null });
  const store = await openStore(databaseUrl, log);
  const { port } = await startDevApi({ store, log, now: Date.now, trustProxy: false }, 8787);
  const storage = databaseUrl
    ? "PostgreSQL"
    : "in memory, and forgotten on exit; set DATABASE_URL for PostgreSQL";
  console.log(`Teacher  http://localhost:8081/  (add ?sample=year for a sample school year)
Helper   http://localhost:8081/helper
API      http://127.0.0.1:${port}  (${storage})`);
}

main().catch((error: unknown) => {
  console.error(`The API did not start: ${causeOf(error)}`);
  process.exit(1);
});

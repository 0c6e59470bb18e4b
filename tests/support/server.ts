import { pino } from "pino";
import { startDevApi } from "../../dev/server/api";
import { openStore } from "../../dev/server/stores";
import { hasPostgres, query, throwawayDatabase } from "./postgres";

/** The real routes in this process, on a store of their own, with a clock that a test can move. */
export async function startTestServer({
  postgres = hasPostgres,
  trustProxy = false,
  now,
  dump,
} = {}) {
  const database = postgres ? await throwawayDatabase() : undefined;
  if (dump) await query(database.url, dump);
  const logged = [];
  const log = pino({}, { write: (line) => logged.push(line) });
  const store = await openStore(database?.url, log);
  const switches = {};
  let skew = 0;
  const options = { store, log, trustProxy, now: now ?? (() => Date.now() + skew) };
  let listening = await startDevApi(options, 0, switches);
  const { port } = listening;

  async function stop() {
    await listening?.close();
    listening = undefined;
  }

  return {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: database?.url,
    store,
    switches,
    logged,
    advance: (ms) => (skew += ms),
    stop,
    start: async () => (listening = await startDevApi(options, port, switches)),
    async close() {
      await stop();
      await store.close();
      await database?.drop();
    },
  };
}

/** Declares a suite once for each store. */
export function onBothStores(declare) {
  describe("in memory", () => declare(false));
  (hasPostgres ? describe : describe.skip)("on PostgreSQL", () => declare(true));
}

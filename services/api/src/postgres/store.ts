import type { Logger } from "pino";
import type { Store } from "../store";
import { postgresBus } from "./bus";
import { connect } from "./connection";
import { postgresRelay } from "./relay";
import { postgresSync } from "./sync";

export async function openPostgresStore(databaseUrl: string, log: Logger): Promise<Store> {
  const connection = await connect(databaseUrl, log);
  const { probe, ...bus } = postgresBus(connection);
  return {
    ...postgresSync(connection),
    ...postgresRelay(connection),
    ...bus,
    async ping() {
      await Promise.all([connection.pool.query("select 1"), probe()]);
    },
    close: () => connection.pool.end(),
  };
}

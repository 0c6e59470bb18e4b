import type { Logger } from "pino";
import type { Store } from "../store";
import { postgresBus } from "./bus";
import { connect } from "./connection";
import { postgresRelay } from "./relay";
import { postgresSync } from "./sync";

export async function openPostgresStore(databaseUrl: string, log: Logger): Promise<Store> {
  const connection = await connect(databaseUrl, log);
  return {
    ...postgresSync(connection),
    ...postgresRelay(connection),
    ...postgresBus(connection),
    ping: async () => void (await connection.pool.query("select 1")),
    close: () => connection.pool.end(),
  };
}

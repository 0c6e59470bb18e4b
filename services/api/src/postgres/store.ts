import type { Logger } from "pino";
import type { Store } from "../store";
import { connect } from "./connection";
import { postgresSync } from "./sync";

export async function openPostgresStore(databaseUrl: string, log: Logger): Promise<Store> {
  const connection = await connect(databaseUrl, log);
  return {
    ...postgresSync(connection),
    ping: async () => void (await connection.pool.query("select 1")),
    close: () => connection.pool.end(),
  };
}

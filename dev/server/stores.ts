import { openPostgresStore } from "@desktally/api/postgres/store";
import type { Store } from "@desktally/api/store";
import type { Logger } from "pino";
import { memoryRelay } from "./memoryRelay";
import { memorySync } from "./memorySync";

/** PostgreSQL if there is an address for it, or else the in-memory stand-in. */
export async function openStore(databaseUrl: string | undefined, log: Logger): Promise<Store> {
  if (databaseUrl) return openPostgresStore(databaseUrl, log);
  return { ...memorySync(), ...memoryRelay(), ping: async () => {}, close: async () => {} };
}

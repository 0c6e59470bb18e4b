import type { Logger } from "pino";
import type { Store } from "./store";

export interface ServerOptions {
  store: Store;
  log: Logger;
  now: () => number;
  trustProxy: boolean;
}

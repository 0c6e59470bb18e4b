import type { Logger } from "pino";
import type { Store } from "./store";

export interface ServerOptions {
  store: Store;
  log: Logger;
  now: () => number;
  /** Undefined believes a proxy on this machine, and no other. */
  trustProxy: boolean | undefined;
}

import type { Client } from "../../api/client";
import type { Secrets } from "../../types/device";
import type { Effects, Storage } from "../storage";

export interface SyncParts {
  client: Client;
  secrets: Secrets;
  storage: Storage;
}

/** Of a write that changes only where sync stands. */
export const SYNC_STATE: Effects = { syncs: false, outdates: ["sync", "notices"] };

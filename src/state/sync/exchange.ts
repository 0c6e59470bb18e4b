import { fromWire, toWire } from "@desktally/core/sync/wire";
import type { OwnItem } from "../../db/contents";
import type { Work } from "../../db/database";
import { getSetting, putSettings } from "../../db/settings";
import { listUnsynced, loadUnsynced } from "../../db/sync/outbox";
import { storePulledPage } from "../../db/sync/pulled";
import { storePushResult } from "../../db/sync/pushed";
import { ServerError } from "../../types/errors";
import type { Effects } from "../storage";
import { SYNC_STATE, type SyncParts } from "./parts";

const BATCH_ITEMS = 100;
/** A 128 kbit/s uplink carries this inside the time-out. */
const BATCH_BYTES = 230_000;
/** A pull can turn up more to send: a restored server's gaps, then a kept class, then its subject. */
const MAX_ROUNDS = 8;

const NEW_CONTENT: Effects = {
  syncs: false,
  outdates: ["classes", "records", "drafts", ...SYNC_STATE.outdates],
};

export interface Progress {
  sent: number;
  received: number;
}

/**
 * Sends what waits and fetches what is new, until the server is known to hold what this device does.
 * Resolves to the server's reason if it rejected anything.
 */
export async function exchange(
  { client, storage }: SyncParts,
  token: string,
  report: (progress: Progress) => void,
) {
  const progress = { sent: 0, received: 0 };
  const rejections = new Map<string | null, string>();

  function storeAnswer(serverTime: string, work: Work<boolean>) {
    const clockOffset = Date.parse(serverTime) - Date.now();
    return storage.write(
      async (db) => {
        await putSettings(db, { clockOffset });
        return work(db);
      },
      (contentChanged) => (contentChanged ? NEW_CONTENT : SYNC_STATE),
    );
  }

  async function push(ids: string[]) {
    for (let from = 0; from < ids.length; from += BATCH_ITEMS) {
      const items = await storage.read((db) =>
        loadUnsynced(db, ids.slice(from, from + BATCH_ITEMS)),
      );
      for (const batch of splitBySize(items)) {
        const result = await client.push(token, batch.map(toWire));
        await storeAnswer(result.serverTime, (db) => storePushResult(db, batch, result));
        for (const { id, reason, clockAhead } of result.rejected) {
          if (!clockAhead) rejections.set(id, reason);
        }
        progress.sent += batch.length;
        report({ ...progress });
      }
    }
  }

  async function pull() {
    let more = true;
    while (more) {
      const page = await client.pull(token, await storage.read((db) => getSetting(db, "cursor")));
      await storeAnswer(page.serverTime, (db) =>
        storePulledPage(db, page.records.map(fromWire), page),
      );
      progress.received += page.records.length;
      report({ ...progress });
      more = page.more;
    }
  }

  const listWaiting = async () =>
    (await storage.read(listUnsynced)).filter((id) => !rejections.has(id));
  const isRestoring = () => storage.read((db) => getSetting(db, "restoring"));

  let waiting = await listWaiting();
  for (let round = 0; round < MAX_ROUNDS; round++) {
    await push(waiting);
    await pull();
    waiting = await listWaiting();
    if (waiting.length === 0 && !(await isRestoring())) break;
  }
  if (await isRestoring()) throw new ServerError("failed");
  await storage.write((db) => putSettings(db, { lastSyncAt: Date.now() }), SYNC_STATE);
  return [...rejections.values()][0];
}

/** A class's tombstone lists all that was in it, so a few of them can outweigh a hundred records. */
function splitBySize(items: OwnItem[]) {
  const batches: OwnItem[][] = [];
  let bytes = Infinity;
  for (const item of items) {
    const size = JSON.stringify(toWire(item)).length;
    if (bytes + size > BATCH_BYTES) {
      batches.push([]);
      bytes = 0;
    }
    batches.at(-1)!.push(item);
    bytes += size;
  }
  return batches;
}

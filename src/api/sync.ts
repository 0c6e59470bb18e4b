import { toWire } from "@desktally/core/sync/wire";
import { getSetting } from "../db/settings";
import { listUnsynced, loadUnsynced } from "../db/sync/outbox";
import { storePulledPage } from "../db/sync/pulled";
import { storePushResult } from "../db/sync/pushed";
import type { SyncParts } from "./account";

/** At most 230 kB, which a 128 kbit/s uplink carries inside the time-out. */
const BATCH_ITEMS = 100;

export interface Progress {
  sent: number;
  received: number;
}

const offsetFrom = (serverTime: string) => Date.parse(serverTime) - Date.now();

/** Sends what waits, then fetches what is new. Resolves to the server's reason if it rejected anything. */
export async function runSync(
  { client, read, write }: SyncParts,
  token: string,
  report: (progress: Progress) => void,
) {
  const progress = { sent: 0, received: 0 };
  let rejection: string | null = null;

  async function send(ids: string[]) {
    const items = await read((db) => loadUnsynced(db, ids));
    const result = await client.push(token, items.map(toWire));
    const clockOffset = offsetFrom(result.serverTime);
    await write((db) => storePushResult(db, items, result, clockOffset));
    return result.rejected;
  }

  const waiting = await read(listUnsynced);
  while (waiting.length > 0) {
    const batch = waiting.splice(0, BATCH_ITEMS);
    let rejected = await send(batch);
    if (rejected.some(({ clockAhead }) => clockAhead)) rejected = await send(batch);
    rejection ??= rejected[0]?.reason ?? null;
    progress.sent += batch.length;
    report({ ...progress });
  }

  for (let more = true; more;) {
    const page = await client.pull(token, await read((db) => getSetting(db, "cursor")));
    const clockOffset = offsetFrom(page.serverTime);
    await write((db) => storePulledPage(db, page, clockOffset));
    progress.received += page.records.length;
    report({ ...progress });
    more = page.more;
  }
  return rejection;
}

import type { QueryClient } from "@tanstack/react-query";
import { createClient } from "../api/client";
import { openDatabase } from "../db/database";
import { eraseDeletedChildren } from "../db/sync/deleted-children";
import type { Device } from "../types/device";
import { createClassActions } from "./classes";
import { createPairing } from "./pairing";
import { createRecordActions } from "./records";
import { createSession } from "./session";
import { openStorage } from "./storage";
import { createSync } from "./sync/sync";
import { createToday } from "./today";
import { onWake } from "./wake";

/** Opens the database and builds every store and action on it. */
export async function openServices(device: Device, queries: QueryClient) {
  const storage = await openStorage(await openDatabase(await device.openSqlite()), queries);
  const today = createToday();
  const session = await createSession(storage);
  const { apiUrl, secrets } = device;
  const online = apiUrl ? { apiUrl, secrets, storage, client: createClient(apiUrl) } : null;
  const pairing = online && createPairing({ ...online, session });
  const sync = online && createSync(online);

  /** Starts the work that goes on in the background, and returns the way to stop it. */
  function start() {
    const wake = () => {
      today.follow();
      void sync?.request();
    };
    wake();
    // What cannot be erased now is erased at the next launch.
    if (sync) storage.write(eraseDeletedChildren, { syncs: false, outdates: [] }).catch(() => {});
    const stopWaking = onWake(wake);
    const unsubscribe = storage.edits.subscribe(() => sync?.request());
    const stopPairing = pairing?.follow();
    return () => {
      stopPairing?.();
      stopWaking();
      unsubscribe();
      void sync?.stop();
      today.stop();
    };
  }

  return {
    device,
    read: storage.read,
    held: storage.held,
    classes: createClassActions(storage),
    records: createRecordActions(storage),
    today,
    sync,
    session,
    pairing,
    start,
  };
}

export type Services = Awaited<ReturnType<typeof openServices>>;

import { createClient } from "../api/client";
import { openDatabase } from "../db/database";
import type { Device } from "../types/device";
import { createMarkbook } from "./markbook";
import { createPairing } from "./pairing";
import { createSession } from "./session";
import { createSync } from "./sync";
import { createToday } from "./today";
import { onWake } from "./wake";

/** Opens the database and builds every store on it. */
export async function openTeacher(device: Device) {
  const database = await openDatabase(await device.openSqlite());
  const markbook = await createMarkbook(database);
  const today = createToday();
  const session = await createSession(database, markbook);
  const { apiUrl, secrets } = device;
  const online = apiUrl ? { apiUrl, secrets, client: createClient(apiUrl) } : null;
  const pairing = online && createPairing({ ...online, database, session });
  const sync = online && createSync({ ...online, read: database.read, write: markbook.absorb });

  /** Starts the work that goes on in the background, and returns the way to stop it. */
  function start() {
    const wake = () => {
      today.follow();
      void sync?.request();
    };
    wake();
    const stopWaking = onWake(wake);
    const unsubscribe = markbook.store.subscribe(
      (now, before) => now.edits > before.edits && sync?.request(),
    );
    const stopPairing = pairing?.follow();
    return () => {
      stopPairing?.();
      stopWaking();
      unsubscribe();
      void sync?.stop();
      today.stop();
    };
  }

  return { device, database, markbook, today, sync, session, pairing, start };
}

export type Teacher = Awaited<ReturnType<typeof openTeacher>>;

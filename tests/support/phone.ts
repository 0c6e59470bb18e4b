import { makeRecord } from "@desktally/core/entities";
import { createClient } from "../../src/api/client";
import { listClassesAndSubjects } from "../../src/db/classes";
import { openDatabase } from "../../src/db/database";
import { findRecord, saveRecord } from "../../src/db/records";
import { records } from "../../src/db/schema";
import { listNotices } from "../../src/db/sync/notices";
import { countUnsynced } from "../../src/db/sync/outbox";
import { createSync } from "../../src/state/sync";
import { openTestSqlite } from "./sqlite";

/** The teacher app below its screens. `around` wraps each push and pull, as a network would. */
export async function openPhone(url) {
  const database = await openDatabase(await openTestSqlite());
  const real = createClient(url);
  const vault = new Map();
  const phone = {
    ...database,
    vault,
    around: (send) => send(),
    secrets: {
      get: async (name) => vault.get(name) ?? null,
      set: async (name, value) => void vault.set(name, value),
      remove: async (name) => void vault.delete(name),
    },
    save: (slot, seats) =>
      database.write(async (db) =>
        saveRecord(db, makeRecord(slot, seats, "teacher"), (await findRecord(db, slot))?.seats),
      ),
    holdings: () =>
      database.read(async (db) => ({
        ...(await listClassesAndSubjects(db)),
        records: await db.select().from(records).orderBy(records.id),
      })),
    notices: async () => (await database.read(listNotices)).map(({ text }) => text),
    waiting: () => database.read(countUnsynced),
  };
  const client = {
    ...real,
    push: (...args) => phone.around(() => real.push(...args)),
    pull: (...args) => phone.around(() => real.pull(...args)),
  };
  phone.sync = createSync({ client, secrets: phone.secrets, ...database });
  /** One run, without the retry that a failure would schedule. */
  phone.run = () => phone.sync.request().finally(phone.sync.stop);
  return phone;
}

import { makeRecord } from "@desktally/core/entities";
import { createClient } from "../../src/api/client";
import { listClassesAndSubjects } from "../../src/db/classes";
import { openDatabase } from "../../src/db/database";
import { saveRecord } from "../../src/db/records";
import { records } from "../../src/db/schema";
import { listNotices } from "../../src/db/sync/notices";
import { summariseUnsynced } from "../../src/db/sync/outbox";
import { createQueryClient } from "../../src/state/queryClient";
import { openStorage } from "../../src/state/storage";
import { createSync } from "../../src/state/sync/sync";
import { ServerError } from "../../src/types/errors";
import { describeNotice } from "../../src/wording/notices";
import { openTestSqlite } from "./sqlite";

export const deliver = (send) => send();
export const stayOffline = () => Promise.reject(new ServerError("unreachable"));
export const loseAnswer = (send) => send().then(stayOffline);

/** The teacher app below its screens. `around` wraps each call to the server, as a network would. */
export async function openPhone(url, databaseBytes) {
  const sqlite = await openTestSqlite(databaseBytes);
  const queries = createQueryClient();
  const storage = await openStorage(await openDatabase(sqlite), queries);
  const real = createClient(url);
  const vault = new Map();
  const phone = {
    sqlite,
    queries,
    storage,
    vault,
    read: storage.read,
    write: (work) => storage.write(work, { syncs: true, outdates: ["classes"] }),
    around: deliver,
    secrets: {
      get: async (name) => vault.get(name) ?? null,
      set: async (name, value) => void vault.set(name, value),
      remove: async (name) => void vault.delete(name),
    },
    save: (slot, seats) => phone.write((db) => saveRecord(db, makeRecord(slot, seats, "teacher"))),
    holdings: () =>
      phone.read(async (db) => ({
        ...(await listClassesAndSubjects(db)),
        records: await db.select().from(records).orderBy(records.id),
      })),
    noticeFacts: async () => (await phone.read(listNotices)).map(({ facts }) => facts),
    notices: async () => (await phone.noticeFacts()).map(describeNotice),
    waiting: async () => (await phone.read(summariseUnsynced)).waiting,
  };
  const client = { ...real };
  for (const call of ["push", "pull", "eraseAccount"])
    client[call] = (...args) => phone.around(() => real[call](...args), call, args);
  phone.sync = createSync({ client, secrets: phone.secrets, storage });
  /** One run, without the next one that it would schedule. */
  phone.run = () => phone.sync.request().finally(phone.sync.stop);
  return phone;
}

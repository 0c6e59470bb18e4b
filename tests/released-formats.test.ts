import { openPostgresStore } from "@desktally/api/postgres/store";
import { readFileSync } from "node:fs";
import { pino } from "pino";
import { openDatabase } from "../src/db/database";
import { buildExport } from "../src/db/export";
import * as schema from "../src/db/schema";
import phone from "./fixtures/1.0.0/phone.json";
import server from "./fixtures/1.0.0/server.json";
import { hasPostgres, query, throwawayDatabase } from "./support/postgres";
import { openTestSqlite } from "./support/sqlite";

const fixture = (name) => readFileSync(`tests/fixtures/1.0.0/${name}`);

test("a phone's database from 1.0.0 opens whole", async () => {
  const database = await openDatabase(await openTestSqlite(fixture("phone.sqlite")));
  const tables = { ...schema };
  await database.read(async (db) => {
    for (const [name, rows] of Object.entries(phone)) {
      expect(await db.select().from(tables[name]).orderBy(tables[name].id)).toEqual(rows);
    }
    const classId = phone.classes.find(({ archived }) => !archived).id;
    const { text } = await buildExport(db, {
      classId,
      subjectId: null,
      range: { start: "2025-03-01", end: "2025-03-31" },
    });
    expect(text.split("\r\n").slice(1, -1)).toEqual([
      '2025-03-04,7-1 👩‍🏫,"Math, set 2",4,1,2,1,0,25,teacher,submitted,late,late,excused,',
      '2025-03-06,7-1 👩‍🏫,"Math, set 2",4,3,0,0,1,75,helper,submitted,vacant,submitted,submitted,not submitted',
      '2025-03-07,7-1 👩‍🏫,"Math, set 2",4,4,0,0,0,100,teacher,submitted,vacant,submitted,submitted,submitted',
    ]);
  });
});

(hasPostgres ? test : test.skip)("a server's dump from 1.0.0 opens whole", async () => {
  const { tokenDigest, changes, room, failure } = server;
  const database = await throwawayDatabase();
  await query(database.url, fixture("server.sql").toString());
  const store = await openPostgresStore(database.url, pino({ enabled: false }));
  try {
    const accountId = await store.accountFor(tokenDigest);
    expect(await store.changesSince(accountId, 0, 500)).toEqual(changes);
    expect(await store.lockAccount(accountId, async (account) => account)).toMatchObject({
      itemCount: changes.length,
      lastStamp: changes.at(-1).stamp,
    });
    expect(await store.findRoom("code", "012345")).toEqual(room);
    expect(await store.failuresOf(failure.device, "", 0)).toEqual([failure]);
  } finally {
    await store.close();
    await database.drop();
  }
});

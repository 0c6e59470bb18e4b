import { digestOf } from "@desktally/core/digest";
import { checksumOf } from "@desktally/core/sync/checksum";
import { newToken } from "@desktally/core/sync/token";
import { readFileSync } from "node:fs";
import { openDatabase } from "../src/db/database";
import { findDraft } from "../src/db/drafts";
import { buildExport } from "../src/db/export";
import * as schema from "../src/db/schema";
import { putSettings } from "../src/db/settings";
import { openPhone } from "./support/phone";
import { hasPostgres, query } from "./support/postgres";
import { startTestServer } from "./support/server";
import { openTestSqlite } from "./support/sqlite";

const onPostgres = hasPostgres ? test : test.skip;

/** For each release, how today's code reads the rows that it wrote. */
const RELEASES = {
  "1.0.0": {
    versions: ({ superseded, ...row }) => ({ ...row, seen: superseded }),
    notices: ({ id, text }) => ({ id, facts: { about: "other", text } }),
    changes: ({ stamp, item: { earlier = [], ...item } }) => ({
      cursor: stamp,
      item: { ...item, seen: earlier },
    }),
  },
  "1.1.0": {},
};

describe.each(Object.keys(RELEASES))("what %s stored", (release) => {
  const fixture = (name) => readFileSync(`tests/fixtures/${release}/${name}`);
  const phoneRows = JSON.parse(fixture("phone.json"));
  const serverRows = JSON.parse(fixture("server.json"));
  const asRead = (name, rows) => rows.map(RELEASES[release][name] ?? ((row) => row));
  let server;
  afterEach(async () => {
    await server?.close();
    server = undefined;
  });

  test("opens whole on a phone", async () => {
    const database = await openDatabase(await openTestSqlite(fixture("phone.sqlite")));
    const tables = { ...schema };
    await database.read(async (db) => {
      for (const [name, rows] of Object.entries(phoneRows))
        expect(await db.select().from(tables[name]).orderBy(tables[name].id)).toMatchObject(
          asRead(name, rows),
        );
      const { text } = await buildExport(db, {
        classId: phoneRows.classes.find(({ archived }) => !archived).id,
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

  onPostgres("opens whole on a server", async () => {
    const { tokenDigest, room, failure } = serverRows;
    const changes = asRead("changes", serverRows.changes);
    server = await startTestServer({ dump: fixture("server.sql").toString(), now: () => 0 });
    const { store } = server;
    const accountId = await store.accountFor(tokenDigest);
    const checksum = changes.reduce((sum, { item }) => sum + checksumOf(item.updatedAt), 0);
    expect(await store.readPage(accountId, { since: 0, limit: 500 })).toMatchObject({
      changes,
      totals: { count: changes.length, checksum },
    });
    expect(await store.lockAccount(accountId, async ({ lastCursor }) => lastCursor)).toBe(
      changes.at(-1).cursor,
    );
    expect(await store.findRoom("code", "012345")).toMatchObject(room);
    expect(await store.failuresOf(failure.device, "", 0)).toMatchObject([failure]);
  });

  onPostgres(
    "syncs between the two once both are upgraded, with its waiting change and its draft",
    async () => {
      server = await startTestServer({ dump: fixture("server.sql").toString() });
      // The fixtures hold only a digest of their key.
      const token = newToken();
      await query(
        server.databaseUrl,
        "update accounts set token_digest = $1 where token_digest = $2",
        [digestOf(token), serverRows.tokenDigest],
      );
      const [upgraded, fresh] = [
        await openPhone(server.url, fixture("phone.sqlite")),
        await openPhone(server.url),
      ];
      await upgraded.write((db) => putSettings(db, { account: digestOf(token) }));
      const before = [await upgraded.holdings(), await upgraded.notices()];
      expect(await upgraded.waiting()).toBeGreaterThan(0);

      for (const phone of [upgraded, fresh]) {
        phone.vault.set("syncToken", token);
        expect(await phone.run()).toEqual({ is: "synced" });
      }
      expect([await fresh.holdings(), await upgraded.notices()]).toEqual(before);
      expect(await upgraded.read((db) => findDraft(db, phoneRows.drafts[0]))).toMatchObject(
        phoneRows.drafts[0],
      );
    },
  );
});

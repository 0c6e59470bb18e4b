import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "pg";
import { openAccount, wireClass } from "../../../tests/support/account";
import { hasPostgres, query, throwawayDatabase } from "../../../tests/support/postgres";
import { spawnServer } from "../../../tests/support/process";
import { breakableRoute } from "../../../tests/support/proxy";
import { dial } from "../../../tests/support/relay";

const onPostgres = hasPostgres ? test.concurrent : test.skip;
const { record } = wireClass();

const withServer = (check) => async () => {
  const database = await throwawayDatabase();
  const route = await breakableRoute(database.url);
  const server = await spawnServer({ DATABASE_URL: route.url });
  try {
    await check({ database, route, server, account: await openAccount(server.url) });
  } finally {
    await server.stop("SIGKILL");
    route.cut();
    await database.drop();
  }
};

async function eventually(attempt) {
  for (let tries = 0; tries < 300; tries++) {
    const result = await attempt().catch(() => null);
    if (result) return result;
    await sleep(100);
  }
}

onPostgres(
  "a transaction whose connection goes silent gives up the account's lock",
  withServer(async ({ database, route, account }) => {
    const blocker = new Client({ connectionString: database.url });
    await blocker.connect();
    await blocker.query("begin; select from accounts for update");
    const orphaned = account.push(record()).catch(({ message }) => message);
    await eventually(
      async () =>
        (
          await query(
            database.url,
            "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
          )
        ).length,
    );
    route.silence();
    await blocker.end();

    expect(await orphaned).toMatch(/^503/);
    expect(await eventually(() => account.push(record()))).toMatchObject({
      accepted: [record().id],
    });
  }),
);

onPostgres(
  "once /health says 200 again, the relay delivers",
  withServer(async ({ route, server, account }) => {
    const teacher = await dial(
      server.url,
      { type: "host", token: account.token, code: "111111" },
      randomUUID(),
    );
    route.silence();
    expect(await eventually(async () => (await fetch(`${server.url}/health`)).ok)).toBe(true);
    const helper = await dial(server.url, { type: "enter", deviceId: "phone", code: "111111" });
    helper.send({ type: "data", data: "dXA=" });
    expect(await teacher.next()).toMatchObject({ data: "dXA=" });
  }),
);

onPostgres(
  "SIGTERM ends a server whose connections are silent",
  withServer(async ({ route, server }) => {
    route.silence();
    expect((await server.stop()).code).toBe(0);
  }),
);

import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";
import { openAccount, wireClass } from "../../../tests/support/account";
import { hasPostgres, throwawayDatabase } from "../../../tests/support/postgres";
import { spawnServer } from "../../../tests/support/process";
import { breakableRoute } from "../../../tests/support/proxy";

const { record } = wireClass();

test.each([
  [{}, "DATABASE_URL must be PostgreSQL's address"],
  [
    { DATABASE_URL: "mysql://user:secret@127.0.0.1/x" },
    "DATABASE_URL must be PostgreSQL's address",
  ],
  [
    { DATABASE_URL: "postgres://user:secret@127.0.0.1/x", PORT: "http" },
    "PORT must be a whole number",
  ],
  [
    { DATABASE_URL: "postgres://user:secret@127.0.0.1/x", TRUST_PROXY: "maybe" },
    "TRUST_PROXY must be true or false",
  ],
])("the settings %j give one clear line", async (settings, cause) => {
  const { code, errors } = await spawnServer(settings);
  expect([code, ...errors.trim().split("\n")]).toEqual([1, expect.stringContaining(cause)]);
  expect(errors).not.toContain("secret");
});

(hasPostgres ? describe : describe.skip)("the built server on PostgreSQL", () => {
  let database, running;
  beforeEach(async () => ([database, running] = [await throwawayDatabase(), []]));
  afterEach(async () => {
    await Promise.all(running.map((server) => server.stop?.("SIGKILL")));
    await database.drop();
  });

  async function start(DATABASE_URL = database.url, script) {
    const server = await spawnServer({ DATABASE_URL }, script);
    running.push(server);
    return server;
  }

  test("names a database that does not exist", async () => {
    const url = new URL(database.url);
    url.pathname += "_missing";
    expect((await start(url.href)).errors).toMatch(
      /^.*DATABASE_URL cannot be used.*does not exist\n$/,
    );
  });

  test("refuses a database that is not UTF-8", async () => {
    const latin = await throwawayDatabase("encoding 'LATIN1' locale 'C' template template0");
    const { code, errors } = await start(latin.url);
    await latin.drop();
    expect([code, errors]).toEqual([1, expect.stringMatching(/encoding is LATIN1.*UTF8/)]);
  });

  test("runs outside the checkout, with several processes migrating at once", async () => {
    const folder = mkdtempSync(join(tmpdir(), "desktally-"));
    cpSync("dist/server", folder, { recursive: true });
    const servers = await Promise.all(
      [1, 2, 3].map(() => start(database.url, join(folder, "server.cjs"))),
    );
    const { token, push } = await openAccount(servers[0].url);
    await push(record());
    for (const { url } of servers)
      expect(await (await openAccount(url, token)).pullAll()).toEqual([record()]);
    rmSync(folder, { recursive: true });
  });

  test("finishes a request in flight on SIGTERM", async () => {
    const server = await start();
    const { token } = await openAccount(server.url);
    const push = request(`${server.url}/sync/push`, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, Expect: "100-continue" },
    });
    await once(push, "continue");
    const stopped = server.stop();
    await sleep(300);
    const [response] = await once(push.end(JSON.stringify([record()])), "response");
    expect((await json(response)).accepted).toEqual([record().id]);
    expect((await stopped).code).toBe(0);
  });

  /** Four writers push until each meets a failure; `interrupt` runs while they are busy. */
  async function pushUntil(account, interrupt) {
    const accepted = [];
    let day = 0;
    async function write() {
      while (day < 20_000) {
        accepted.push(
          ...(await account.push(...Array.from({ length: 100 }, () => record({ day: day++ }))))
            .accepted,
        );
        if (accepted.length === 1000) interrupt();
      }
    }
    const failures = await Promise.all(
      [1, 2, 3, 4].map(() => write().catch((error) => error.message)),
    );
    return { accepted, failures };
  }

  test("loses nothing that it accepted when killed mid-push", async () => {
    const server = await start();
    const account = await openAccount(server.url);
    const { accepted } = await pushUntil(account, () => server.stop("SIGKILL"));
    const held = await (await openAccount((await start()).url, account.token)).pullAll();
    expect(held.map(({ id }) => id)).toEqual(expect.arrayContaining(accepted));
    expect(held.length % 100).toBe(0);
  });

  test("rides out the database going away mid-push", async () => {
    const route = await breakableRoute(database.url);
    const server = await start(route.url);
    const account = await openAccount(server.url);
    const { accepted, failures } = await pushUntil(account, route.cut);
    expect(failures).toEqual(Array(4).fill(expect.stringMatching(/^503/)));
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await route.mend();
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect((await account.pullAll()).map(({ id }) => id)).toEqual(expect.arrayContaining(accepted));
    expect((await server.stop()).code).toBe(0);
    route.cut();
  });
});

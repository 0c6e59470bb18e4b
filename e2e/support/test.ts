import { test as base, expect } from "@playwright/test";
import { serveWebBuild } from "../../dev/server/web";
import { startTestServer } from "../../tests/support/server";
import { Helper } from "./helper";
import { MORNING, Teacher } from "./teacher";

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serveWebBuild();
      await provide(site);
      site.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ site }, provide) => provide(site.url),

  /** Without it, the apps run as builds that have no server address. */
  withServer: [false, { option: true }],
  async server({ withServer }, provide) {
    const server = withServer ? await startTestServer() : null;
    server?.advance(Date.parse(MORNING) - Date.now());
    await provide(server);
    await server?.close();
  },

  /** Points a browser at the server. The test fails on console noise, or a request that leaves loopback. */
  async equip({ server }, provide) {
    const problems = [];
    await provide(async (context) => {
      await context.addInitScript(`if (location.host) localStorage.api = "${server?.url ?? ""}"`);
      context.on("weberror", (error) => problems.push(String(error.error())));
      context.on("console", (message) => {
        // The browser itself logs each failed request, which tests cause on purpose.
        const network = /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (["error", "warning"].includes(message.type()) && !network)
          problems.push(message.text());
      });
      context.on("request", (request) => {
        if (!/^(data:|(blob:)?http:\/\/127\.0\.0\.1:)/.test(request.url()))
          problems.push(request.url());
      });
    });
    expect(problems).toEqual([]);
  },

  async teacher({ equip, page }, provide) {
    await equip(page.context());
    await provide(new Teacher(page));
  },

  newHelper: ({ newPhone, server }, provide) =>
    provide(async (name) => new Helper(await newPhone()).open(server, name)),

  /** Opens a page in a browser that shares nothing with the others. */
  async newPhone({ equip, browser }, provide) {
    const contexts = [];
    await provide(async () => {
      contexts.push(await browser.newContext());
      await equip(contexts.at(-1));
      return contexts.at(-1).newPage();
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };

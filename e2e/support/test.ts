import { test as base, expect } from "@playwright/test";
import { serveWebBuild } from "../../dev/server/web";
import { Teacher } from "./teacher";

/** Collects console noise, uncaught errors and requests that leave this machine. */
function watch(context, problems) {
  context.on("weberror", (error) => problems.push(String(error.error())));
  context.on("console", (message) => {
    // The browser itself logs each failed request, which tests cause on purpose.
    const network = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (["error", "warning"].includes(message.type()) && !network) problems.push(message.text());
  });
  context.on("request", (request) => {
    if (!/^(data:|(blob:)?http:\/\/127\.0\.0\.1:)/.test(request.url()))
      problems.push(request.url());
  });
}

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
  problems: [
    async ({ context }, provide) => {
      const problems = [];
      watch(context, problems);
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  teacher: ({ page }, provide) => provide(new Teacher(page)),
});

export { expect };

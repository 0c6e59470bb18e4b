import { serve } from "@hono/node-server";
import type { Hono } from "hono";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

/** The app gives up on a request after 15 s, so waiting longer for one helps nobody. */
const DRAIN_MS = 15_000;

export async function listen(app: Pick<Hono, "fetch">, hostname: string, port: number) {
  const server = serve({ fetch: app.fetch, hostname, port }) as Server;
  await once(server, "listening");

  return {
    port: (server.address() as AddressInfo).port,
    /** Takes no new connections, and resolves once the requests in flight are answered. */
    async close() {
      const closed = once(server.close(), "close");
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}

import { causeOf } from "@desktally/core/errors";
import { MAX_DATA_LENGTH } from "@desktally/core/pairing/frames";
import { serve, upgradeWebSocket } from "@hono/node-server";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { WebSocketServer, type WebSocket } from "ws";
import { clientAddress } from "./address";
import type { ServerOptions } from "./options";
import { openRelay } from "./relay/relay";
import { syncRoutes } from "./sync/routes";

/** The app gives up on a request after 15 s, so waiting longer for one helps nobody. */
const DRAIN_MS = 15_000;
const MAX_FRAME_BYTES = MAX_DATA_LENGTH + 256;

/** Serves every route, behind whatever middleware `app` already has. */
export async function startServer(
  options: ServerOptions,
  address: { hostname: string; port: number },
  app = new Hono(),
) {
  const relay = await openRelay(options);
  const relaySocket = upgradeWebSocket((c) => {
    const caller = {
      address: clientAddress(c, options.trustProxy),
      sessionId: c.req.query("sessionId"),
    };
    return { onOpen: (_, socket) => relay.serve(socket.raw as WebSocket, caller) };
  });

  app
    .get("/relay", relaySocket)
    .use((c, next) => {
      c.header("Cache-Control", "no-store");
      return next();
    })
    .get("/health", async (c) => {
      await options.store.ping();
      return c.json({ ok: true });
    })
    .route("/", syncRoutes(options))
    .notFound((c) => c.json({ error: "There is no such route." }, 404))
    .onError((error, c) => {
      if (error instanceof HTTPException) return c.json({ error: error.message }, error.status);
      options.log.error({ path: c.req.path, cause: causeOf(error) }, "request failed");
      return c.json({ error: "The server could not finish the request. Try again shortly." }, 503);
    });

  const sockets = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const server = serve({ fetch: app.fetch, ...address, websocket: { server: sockets } }) as Server;
  await once(server, "listening");

  return {
    port: (server.address() as AddressInfo).port,
    /** Takes no new connections, and resolves once the requests in flight are answered. */
    async close() {
      const closed = once(server.close(), "close");
      const sweep = setInterval(() => {
        server.closeIdleConnections();
        // The apps reconnect by themselves, and repeat whatever went unanswered.
        for (const socket of sockets.clients) socket.terminate();
      }, 20);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
      await relay.close();
    },
  };
}

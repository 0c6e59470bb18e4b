import { startServer } from "@desktally/api/server";
import type { ServerOptions } from "@desktally/api/options";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { setTimeout as sleep } from "node:timers/promises";

interface Switches {
  delayMs?: number;
  status?: 401 | 500 | null;
}

/** The real routes on loopback, open to the web build, behind the fault switches. */
export function startDevApi(options: ServerOptions, port: number, switches: Switches = {}) {
  const front = new Hono()
    .use(
      cors({
        origin: (origin) =>
          /^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin) ? origin : null,
      }),
    )
    .put("/dev/switches", async (c) =>
      c.json(Object.assign(switches, await c.req.json<Switches>())),
    )
    .use(async (c, next) => {
      if (switches.delayMs) await sleep(switches.delayMs);
      return switches.status ? c.json({ error: "A fault switch is on." }, switches.status) : next();
    });
  return startServer(options, { hostname: "127.0.0.1", port }, front);
}

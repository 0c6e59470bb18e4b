import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Serves the production web build that the browser tests and benchmarks drive. */
export function serveWebBuild(root = "dev/dist") {
  const site = new Hono()
    .use((c, next) => {
      // A browser would otherwise cache by a file's age, and so favour the older of two builds.
      c.header("Cache-Control", "max-age=3600");
      return next();
    })
    .use(serveStatic({ root }), serveStatic({ root, path: "index.html" }));
  return new Promise<{ url: string; close: () => void }>((resolve) => {
    const server = serve({ fetch: site.fetch, hostname: "127.0.0.1", port: 0 }, (address) =>
      resolve({ url: `http://127.0.0.1:${address.port}`, close: () => void server.close() }),
    );
  });
}

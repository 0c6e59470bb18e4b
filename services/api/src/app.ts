import { causeOf } from "@desktally/core/errors";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ServerOptions } from "./options";
import { syncRoutes } from "./sync/routes";

/** Adds every route to `app`, behind whatever middleware it already has. */
export function addRoutes(app: Hono, options: ServerOptions) {
  return app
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
}

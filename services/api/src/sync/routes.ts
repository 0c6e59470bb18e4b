import { digestOf } from "@desktally/core/digest";
import { KINDS, newId } from "@desktally/core/entities";
import { isInstant, isoOf } from "@desktally/core/sync/clock";
import { newToken } from "@desktally/core/sync/token";
import {
  MAX_PUSH_BYTES,
  MAX_PUSH_ITEMS,
  PULL_PAGE_ITEMS,
  toWire,
  type PullResult,
} from "@desktally/core/sync/wire";
import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { createMiddleware } from "hono/factory";
import { clientAddress } from "../address";
import { limiter, refuse } from "../http";
import type { ServerOptions } from "../options";
import { createTurns } from "../turns";
import { applyPush } from "./push";

const unknownToken = () => refuse(401, "The bearer token is missing or belongs to no account.");

export function syncRoutes({ store, now, trustProxy }: ServerOptions) {
  const limitNewAccounts = limiter(300, 3600, "new accounts an hour from one address");
  const limitRequests = limiter(600, 60, "requests a minute for one account");
  const limitNewItems = limiter(1_000_000, 86_400, "new items a day from one address");
  const inTurn = createTurns();

  const signedIn = createMiddleware<{ Variables: { accountId: string } }>(async (c, next) => {
    const token =
      /^Bearer +(\S+)$/i.exec(c.req.header("Authorization") ?? "")?.[1] ?? unknownToken();
    const accountId = (await store.accountFor(digestOf(token))) ?? unknownToken();
    await limitRequests(c, accountId);
    c.set("accountId", accountId);
    await next();
  });

  const smallBody = bodyLimit({
    maxSize: MAX_PUSH_BYTES,
    onError(c) {
      // The rest of the body stays unread, so the connection cannot be used again.
      c.header("Connection", "close");
      return refuse(413, "The body is over 2 MB.");
    },
  });

  return new Hono()
    .post("/accounts", async (c) => {
      await limitNewAccounts(c, clientAddress(c, trustProxy));
      const account = { accountId: newId(), token: newToken() };
      await store.addAccount(account.accountId, digestOf(account.token));
      return c.json(account, 201);
    })
    .delete("/accounts/me", signedIn, async (c) => {
      await store.eraseAccount(c.var.accountId);
      return c.body(null, 204);
    })
    .post("/sync/push", signedIn, smallBody, async (c) => {
      const body: unknown = await c.req
        .json()
        .catch(() => refuse(400, "The body is not valid JSON."));
      if (!Array.isArray(body)) return refuse(400, "The body must be an array of items.");
      if (body.length > MAX_PUSH_ITEMS)
        refuse(413, `A push takes at most ${MAX_PUSH_ITEMS} items.`);
      const { accountId } = c.var;
      const admit = (added: number) => limitNewItems(c, clientAddress(c, trustProxy), added);
      // Waiting here, and not for the account's lock, leaves the database's connections to others.
      const result = await inTurn(accountId, () =>
        store.lockAccount(accountId, (account) => applyPush(account, body, now(), admit)),
      );
      return c.json(result ?? unknownToken());
    })
    .get("/sync/pull", signedIn, compress(), async (c) => {
      const since = c.req.query("since") ?? isoOf(0);
      if (!isInstant(since))
        refuse(400, "since must be an ISO 8601 time, such as the last page's next.");
      const wanted = c.req.query("kind");
      const kind = KINDS.find((known) => known === wanted);
      if (kind !== wanted) refuse(400, `kind must be one of ${KINDS.join(", ")}.`);

      const request = { since: Date.parse(since), limit: PULL_PAGE_ITEMS, kind };
      const { changes, more, totals } =
        (await store.readPage(c.var.accountId, request)) ?? unknownToken();
      return c.json<PullResult>({
        records: changes.map(({ item }) => toWire(item)),
        next: isoOf(changes.at(-1)?.cursor ?? request.since),
        more,
        totals: more ? undefined : totals,
        serverTime: isoOf(now()),
      });
    });
}

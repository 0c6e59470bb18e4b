import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ClientErrorStatusCode } from "hono/utils/http-status";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

export function refuse(status: ClientErrorStatusCode, message: string): never {
  throw new HTTPException(status, { message });
}

/** Behind a proxy, the last forwarded address: the only one that the client could not have written. */
export function clientAddress(c: Context, trustProxy: boolean): string {
  const forwarded = trustProxy && c.req.header("X-Forwarded-For")?.split(",").at(-1)?.trim();
  return forwarded || (getConnInfo(c).remote.address ?? "");
}

export function limiter(points: number, seconds: number, what: string) {
  const counts = new RateLimiterMemory({ points, duration: seconds });
  return (c: Context, key: string) =>
    counts.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      c.header("Retry-After", String(Math.ceil(msBeforeNext / 1000)));
      refuse(429, `The limit is ${points} ${what}.`);
    });
}

import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ClientErrorStatusCode } from "hono/utils/http-status";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

export function refuse(status: ClientErrorStatusCode, message: string): never {
  throw new HTTPException(status, { message });
}

export function limiter(points: number, seconds: number, what: string) {
  const counts = new RateLimiterMemory({ points, duration: seconds });
  return (c: Context, key: string, cost = 1) =>
    counts.consume(key, cost).catch(({ msBeforeNext }: RateLimiterRes) => {
      c.header("Retry-After", String(Math.ceil(msBeforeNext / 1000)));
      refuse(429, `The limit is ${points} ${what}.`);
    });
}

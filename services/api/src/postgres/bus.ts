import { setImmediate } from "node:timers/promises";
import type { Pool, PoolClient } from "pg";
import type { Bus } from "../store";
import type { Connection } from "./connection";

const RELISTEN_MS = 1000;

/** PostgreSQL commits notifications one transaction at a time, so frames that arrive together share one. */
function createNotifier(pool: Pool): Bus["publish"] {
  const waiting: string[] = [];
  let sent: Promise<unknown>;
  const send = () =>
    pool.query("select pg_notify('relay', unnest($1::text[]))", [waiting.splice(0)]);
  return async (delivery) => {
    if (waiting.push(JSON.stringify(delivery)) === 1) sent = setImmediate().then(send);
    await sent;
  };
}

/** Frames cross between server processes as notifications, which PostgreSQL does not store. */
export const postgresBus = ({ pool }: Connection): Bus => ({
  publish: createNotifier(pool),

  async subscribe(deliver) {
    let listener: PoolClient | null = null;

    async function listen() {
      const client = await pool.connect();
      client.on("notification", ({ payload }) => deliver(JSON.parse(payload!)));
      try {
        await client.query("listen relay");
      } catch (error) {
        client.release(true);
        throw error;
      }
      listener = client.once("error", hangUp);
    }

    function hangUp() {
      listener?.release(true);
      listener = null;
    }

    let attempt: Promise<unknown> | null = null;
    await listen();
    const timer = setInterval(() => {
      if (!listener)
        attempt ??= listen()
          .catch(() => {})
          .finally(() => (attempt = null));
    }, RELISTEN_MS);

    return async () => {
      clearInterval(timer);
      await attempt;
      hangUp();
    };
  },
});

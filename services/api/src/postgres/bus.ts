import type { PoolClient } from "pg";
import type { Bus } from "../store";
import type { Connection } from "./connection";

const RELISTEN_MS = 1000;

/** Frames cross between server processes as notifications, which PostgreSQL does not store. */
export const postgresBus = ({ pool }: Connection): Bus => ({
  async publish(delivery) {
    await pool.query("select pg_notify('relay', $1)", [JSON.stringify(delivery)]);
  },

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

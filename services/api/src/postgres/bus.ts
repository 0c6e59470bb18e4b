import { Mutex } from "async-mutex";
import { setImmediate } from "node:timers/promises";
import type { Pool, PoolClient } from "pg";
import type { Bus, Delivery } from "../store";
import type { Connection } from "./connection";

const PROBE_MS = 1000;

/** PostgreSQL commits notifications one transaction at a time, so frames that arrive together share one. */
function createNotifier(pool: Pool): Bus["publish"] {
  const waiting: string[] = [];
  let sent: Promise<unknown>;
  const send = () =>
    pool.query("select pg_notify('relay', unnest($1::text[]))", [waiting.splice(0)]);
  return async (delivery) => {
    waiting.push(JSON.stringify(delivery));
    if (waiting.length === 1) sent = setImmediate().then(send);
    await sent;
  };
}

/** A listening connection is only ever read, so nothing but a query of its own shows that it is dead. */
function createListener(pool: Pool, deliver: (delivery: Delivery) => void) {
  const turn = new Mutex();
  let client: PoolClient | null = null;
  let probing: Promise<void> | null = null;

  function hangUp() {
    client?.release(true);
    client = null;
  }

  async function listen() {
    try {
      if (!client) {
        client = await pool.connect();
        client.on("notification", ({ payload }) => deliver(JSON.parse(payload!)));
      }
      await client.query("listen relay");
    } catch (error) {
      hangUp();
      throw error;
    }
  }

  return {
    /** Resolves once it is listening, on a new connection if need be. */
    probe() {
      probing ??= turn
        .runExclusive(() => listen().catch(listen))
        .finally(() => {
          probing = null;
        });
      return probing;
    },
    close: () => turn.runExclusive(hangUp),
  };
}

/** Frames cross between server processes as notifications, which PostgreSQL does not store. */
export function postgresBus({ pool }: Connection): Bus & { probe(): Promise<unknown> } {
  const listeners = new Set<ReturnType<typeof createListener>>();
  return {
    publish: createNotifier(pool),
    probe: () => Promise.all([...listeners].map((listener) => listener.probe())),

    async subscribe(deliver) {
      const listener = createListener(pool, deliver);
      await listener.probe();
      listeners.add(listener);
      const timer = setInterval(() => listener.probe().catch(() => {}), PROBE_MS);
      return async () => {
        clearInterval(timer);
        listeners.delete(listener);
        await listener.close();
      };
    },
  };
}

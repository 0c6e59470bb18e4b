import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A way to the test database that can be cut and mended, as a restart of PostgreSQL would. */
export async function breakableRoute(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname || "localhost", port: Number(url.port || 5432) };
  const sockets = new Set();
  const proxy = createServer((client) => {
    const database = connect(target);
    for (const socket of [client, database]) {
      sockets.add(
        socket.on("error", () => {}).on("close", () => [client.destroy(), database.destroy()]),
      );
    }
    client.pipe(database).pipe(client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    /** The connections that are open go silent for good, as behind a firewall. New ones work. */
    silence() {
      for (const socket of sockets) socket.removeAllListeners("close").unpipe().pause();
    },
    cut() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
    mend: () => once(proxy.listen(Number(url.port), "127.0.0.1"), "listening"),
  };
}

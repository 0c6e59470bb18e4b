import { once } from "node:events";
import { WebSocket, WebSocketServer } from "ws";

/**
 * Stands between a page and the relay. Call it before the page loads. It is a real proxy because the
 * mock of `page.routeWebSocket` still says OPEN while the socket behind it is closing.
 */
export async function tapLine(page, server) {
  let up = true;
  const proxy = new WebSocketServer({ host: "127.0.0.1", port: 0, verifyClient: () => up });
  const line = {
    frames: [],
    /** While true, data frames from the page are lost on the way. */
    lossy: false,
    /** While true, nothing passes either way, and the relay's socket stays open. */
    silent: false,
    cut() {
      up = false;
      for (const app of proxy.clients) app.terminate();
    },
    mend: () => (up = true),
  };

  proxy.on("connection", (app, { url }) => {
    const relay = new WebSocket(server.url + url);
    const opened = new Promise((resolve) => relay.on("open", resolve));
    app.on("message", (text) => {
      const frame = JSON.parse(text);
      line.frames.push(frame);
      if (line.silent) return;
      if (!line.lossy || frame.type !== "data") void opened.then(() => relay.send(String(text)));
    });
    relay.on("message", (text) => {
      if (!line.silent) app.send(String(text));
    });
    // A close always follows an error.
    app
      .on("error", () => {})
      .on("close", () => {
        if (!line.silent) relay.close();
      });
    relay.on("error", () => {}).on("close", () => app.close());
  });
  page.on("close", () => proxy.close());

  await once(proxy, "listening");
  await page.addInitScript(divertSockets, proxy.address().port);
  return line;
}

function divertSockets(port) {
  window.WebSocket = class extends window.WebSocket {
    constructor(url) {
      super(Object.assign(new URL(url), { port }));
    }
  };
}

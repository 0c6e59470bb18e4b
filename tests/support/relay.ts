import { on, once } from "node:events";
import { WebSocket } from "ws";

/** A plain socket to the relay, with the `answer` to its first frame. */
export async function dial(url, hello, sessionId) {
  const socket = new WebSocket(`${url}/relay${sessionId ? `?sessionId=${sessionId}` : ""}`);
  const frames = on(socket, "message");
  const line = {
    socket,
    closed: once(socket, "close").then(([code]) => code),
    send: (frame) => socket.send(typeof frame === "string" ? frame : JSON.stringify(frame)),
    /** The next frame that is `wanted`. Reports of presence come all the time, so others skip them. */
    async next(wanted = ({ type }) => type !== "presence") {
      const frame = JSON.parse((await frames.next()).value[0]);
      return wanted(frame) ? frame : line.next(wanted);
    },
  };
  await once(socket, "open");
  if (hello) line.send(hello);
  return { ...line, answer: hello && (await line.next()) };
}

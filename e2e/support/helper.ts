import { Screens } from "./screens";

/** Stands between a page and the relay. Call it before the page loads. */
export async function tapLine(page) {
  const sockets = [];
  let up = true;
  const line = {
    frames: [],
    /** While true, data frames from the page are lost on the way. */
    lossy: false,
    cut() {
      up = false;
      return Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    mend: () => (up = true),
  };
  await page.routeWebSocket(/\/relay/, (socket) => {
    if (!up) return socket.close();
    const relay = socket.connectToServer();
    sockets.push(socket, relay);
    socket.onMessage((text) => {
      line.frames.push(JSON.parse(text));
      if (!line.lossy || line.frames.at(-1).type !== "data") relay.send(text);
    });
  });
  return line;
}

export class Helper extends Screens {
  async open(name = "Blue phone") {
    this.line = await tapLine(this.page);
    await this.page.addInitScript(`if (location.host) localStorage.deviceName = "${name}"`);
    await this.page.goto("/helper");
    return this;
  }

  async join(code) {
    await this.field("Pairing code").fill(code);
    await this.tap("Join");
  }

  check = () => this.text(/^[0-9A-Z]{4}$/).textContent();

  submit = () => this.tap("Submit", "Submit count");
}

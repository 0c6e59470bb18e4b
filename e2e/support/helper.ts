import { tapLine } from "./line";
import { Screens } from "./screens";

export class Helper extends Screens {
  async open(server, name = "Blue phone") {
    this.line = await tapLine(this.page, server);
    await this.page.addInitScript(`if (location.host) localStorage.deviceName = "${name}"`);
    await this.page.goto("/helper");
    return this;
  }

  async join(code) {
    await this.field("Pairing code").fill(code);
    await this.tap("Join");
  }

  safetyCode = () => this.text(/^[0-9A-Z]{4}$/).textContent();

  submit = () => this.tap("Submit", "Submit count");
}

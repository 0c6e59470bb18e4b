const { TestEnvironment } = require("jest-environment-node");

/** Adds `setTimeZone(name)`. A test's own `process.env` is a copy, which Date never reads. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeZone("UTC");
  }
};

import { setTimeout as sleep } from "node:timers/promises";

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touches, any number at once, through Chromium's own input pipeline. */
export async function openFingers(page) {
  const devtools = await page.context().newCDPSession(page);
  const down = new Map();
  const send = (type, touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });

  const fingers = {
    land: (id, point) => send("touchStart", [...down.set(id, { id, ...point }).values()]),
    move: (id, point) => send("touchMove", [...down.set(id, { id, ...point }).values()]),
    lift(id) {
      const point = down.get(id);
      down.delete(id);
      return send("touchEnd", [point]);
    },
    async tap(point) {
      await fingers.land(0, point);
      await fingers.lift(0);
    },
    /** Two taps on one spot, `ms` apart on the page's clock however slow the machine is. */
    async doubleTap(locator, ms) {
      await locator.click({ trial: true });
      const point = await centreOf(locator);
      await page.clock.pauseAt((await page.evaluate("Date.now()")) + 5000);
      for (const wait of [ms, 600]) {
        await fingers.tap(point);
        await sleep(60);
        await page.clock.runFor(wait);
      }
      await page.clock.resume();
    },
  };
  return fingers;
}

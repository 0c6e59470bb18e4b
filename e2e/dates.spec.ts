import { expect, test } from "./support/test";

for (const [timezoneId, offset] of [
  ["Asia/Taipei", "+08:00"],
  ["America/Los_Angeles", "-07:00"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("today rolls over at midnight, and an open check keeps its date", async ({
      teacher,
      page,
    }) => {
      await teacher.open({ at: `2025-10-01T23:30:00${offset}` });
      await teacher.addClass();
      await teacher.openCheck();
      await teacher.sees("Today, 1 October");
      await page.clock.fastForward("31:00");
      await teacher.sees("Wed, 1 October");
      await teacher.tap("Mark all submitted", "Save");
      await teacher.sees(/^Thursday 2 October$/);
      await teacher.openClass("7B", "History");
      await expect(teacher.record("Math, 1 October 2025")).toBeVisible();
    });

    test("today is right on returning to the app, and a future date is marked", async ({
      teacher,
      page,
    }) => {
      await teacher.open({ at: `2025-09-30T16:00:00${offset}` });
      await teacher.addClass();
      await teacher.openClass();
      await page.clock.setSystemTime(`2025-10-01T07:30:00${offset}`);
      await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
      await teacher.sees("Today, 1 October");
      await teacher.tap("Next day");
      await teacher.sees("Future date");
      await teacher.tap("Check");
      await teacher.sees("Thu, 2 October", "Future date: this day has not come yet.");
    });
  });
}

import { openAccount } from "../tests/support/account";
import { Teacher } from "./support/teacher";
import { expect, test } from "./support/test";

const OFF = "Sync off – data kept on this device only";

test.use({ withServer: true });

test("acceptance 12: a check saved offline goes from pending to synced", async ({
  teacher,
  context,
  server,
}) => {
  await teacher.open();
  await teacher.addClass();
  const account = await openAccount(server.url, await teacher.token());
  await context.setOffline(true);
  await teacher.saveCheck([4]);
  await teacher.tap("Settings");
  await teacher.sees("Waiting for a connection", "1 change waiting");
  await teacher.tap("Back");
  await teacher.openClass("7B", "History");
  await expect(teacher.record("Math")).toContainText("Sync pending");
  await context.setOffline(false);
  await expect(teacher.record("Math")).not.toContainText("Sync");
  expect((await account.pullAll()).at(-1).marks).toContainEqual({
    seat: 4,
    status: "notSubmitted",
  });

  await teacher.tap("Back", "Back");
  await teacher.sees("Keep your recovery key somewhere safe");
  await teacher.tap("Show recovery key");
  await teacher.sees("Your recovery key", account.token.slice(0, 4));
  await teacher.tap("Close", "Settings");
  await teacher.sees("Up to date", "No changes waiting", /Last sync: Today, 4 March, 08:0\d/);
  await teacher.tap("Back");
  await expect(teacher.text("Keep your recovery key")).toBeHidden();
});

test("a first launch without the server gets its account later, by itself", async ({
  teacher,
  server,
  page,
}) => {
  await server.stop();
  await teacher.open();
  await teacher.addClass();
  await teacher.tap("Settings");
  await teacher.sees(OFF);
  await server.start();
  await page.clock.fastForward("01:00");
  await teacher.sees("Up to date", "No changes waiting");
});

test("a time-out leaves a record pending; a 500 gives an error that is retried", async ({
  teacher,
  server,
  page,
}) => {
  await teacher.open();
  await teacher.addClass();
  await teacher.token();
  server.switches.delayMs = 16_000;
  await teacher.saveCheck();
  await teacher.tap("Settings");
  await expect(teacher.text("Waiting for a connection")).toBeVisible({ timeout: 30_000 });
  await teacher.sees("1 change waiting");
  Object.assign(server.switches, { delayMs: 0, status: 500 });
  await teacher.tap("Sync now");
  await teacher.sees("Sync failed and will be retried");
  await teacher.tap("Back");
  await teacher.openClass("7B", "History");
  await expect(teacher.record("Math")).toContainText("Sync error");
  server.switches.status = null;
  await page.clock.fastForward("01:00");
  await expect(teacher.record("Math")).not.toContainText("Sync");
});

test("a 401 turns sync off and keeps the data, and Sync now offers a way on", async ({
  teacher,
  server,
}) => {
  await teacher.open();
  await teacher.addClass();
  await teacher.token();
  server.switches.status = 401;
  await teacher.saveCheck();
  await teacher.tap("Settings");
  await teacher.sees(OFF);
  await teacher.tap("Sync now");
  await teacher.sees("Start a new cloud copy");
  server.switches.status = null;
  await teacher.tap("Cancel", "Sync now");
  await teacher.sees("Up to date");
  await teacher.tap("Back");
  await teacher.sees("Math 28/28");
});

test("deleting the cloud copy keeps the phone's data, and sync stays off until started", async ({
  teacher,
  server,
}) => {
  await teacher.open();
  await teacher.addClass();
  const first = await openAccount(server.url, await teacher.token());
  await teacher.tap("Settings", /^Delete the cloud copy/, "Delete cloud copy");
  await teacher.sees(OFF);
  await expect(first.pull()).rejects.toThrow("401");
  await teacher.relaunch();
  await teacher.saveCheck();
  await teacher.tap("Settings");
  await teacher.sees(OFF);
  await teacher.tap("Sync now", "Start a new cloud copy", "Back");
  expect(await (await openAccount(server.url, await teacher.token())).pullAll()).toHaveLength(3);
});

test("the recovery key is copied whole", async ({ teacher, context, page }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await teacher.open();
  const token = await teacher.token();
  await teacher.tap("Settings", /^Show recovery key/, "Copy");
  await teacher.sees("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    token.match(/.{1,4}/g).join("-"),
  );
});

test.describe("a second phone", () => {
  let second, token;
  test.beforeEach(async ({ teacher, newPhone }) => {
    await teacher.open();
    await teacher.addClass({ name: "7-1", subjects: ["Math", "國語"] });
    await teacher.saveCheck([4], { name: "7-1 Math" });
    token = await teacher.token();
    second = new Teacher(await newPhone());
    await second.open();
  });

  test("given the recovery key, exports the same bytes", async ({ teacher }) => {
    await second.enterKey("hello");
    await second.sees("That is not a recovery key");
    await second.field("Recovery key").fill("0".repeat(26));
    await second.tap("Restore");
    await second.sees("No cloud copy has this key");
    await second.field("Recovery key").fill(token.toLowerCase().replace(/.{5}/g, "$& "));
    await second.tap("Restore");
    for (const phone of [teacher, second]) await phone.openClass("7-1", "History", "Export");
    expect(await second.exportCsv()).toEqual(await teacher.exportCsv());
  });

  test("merges what it holds, and offers to delete the copy that it leaves", async ({
    teacher,
    server,
  }) => {
    await second.addClass({ name: "8A" });
    const earlier = await openAccount(server.url, await second.token());
    await second.tap("Settings");
    await second.enterKey(token);
    await second.sees("This device has 8A. The cloud copy has 7-1.");
    await second.tap("Merge", "Delete earlier copy");
    await second.sees("Earlier copy deleted");
    await second.sees("No changes waiting");
    await expect.poll(async () => (await earlier.send("/sync/pull")).status).toBe(401);
    await teacher.relaunch();
    await expect(teacher.classCard("8A")).toBeVisible();
  });

  test("saving the same day leaves a notice until it is dismissed", async ({
    teacher,
    context,
  }) => {
    await second.enterKey(token);
    await context.setOffline(true);
    await teacher.saveCheck([1, 2], { name: "7-1 Math", overwrite: true });
    await second.saveCheck([1, 2, 3], { name: "7-1 Math", overwrite: true });
    await second.token();
    await context.setOffline(false);
    await teacher.sees("Math 25/28");
    await teacher.relaunch();
    await teacher.sees(
      "7-1 · Math · 4 March 2025 was changed on two devices. The other device’s version was kept.",
      "It has seat 3: not submitted instead of submitted.",
    );
    await teacher.tap("Open the record");
    await teacher.sees("Not submitted 1, 2, 3");
    await teacher.tap("Back", "Dismiss");
    await expect(teacher.text("two devices")).toBeHidden();
  });

  test("leaves notices that can be dismissed one straight after another", async ({
    teacher,
    context,
    page,
  }) => {
    await second.enterKey(token);
    await context.setOffline(true);
    for (const [seat, phone] of [
      [1, teacher],
      [2, second],
    ]) {
      await phone.saveCheck([seat], { name: "7-1 Math", overwrite: true });
      await phone.saveCheck([seat], { name: "7-1 國語" });
    }
    await second.settle();
    await context.setOffline(false);
    const dismissals = page.getByRole("button", { name: "Dismiss" });
    await expect(dismissals).toHaveCount(2);
    await teacher.whileStorageIsBusy(async () => {
      for (const dismissal of await dismissals.all()) await dismissal.click();
    });
    await expect(dismissals).toHaveCount(0);
  });

  test("changing the count is not undone by an editor that was open elsewhere", async ({
    teacher,
  }) => {
    await second.enterKey(token);
    await teacher.openClass("7-1", "Edit class");
    await second.openClass("7-1", "Edit class", "One more", "Save");
    // The editor shows the new count too, before it is saved.
    await second.sees("Helper session", "31 seats");
    await second.relaunch();
    await second.token();
    await teacher.comeBack();
    await teacher.radio("red").click();
    await teacher.tap("Save");
    await teacher.sees("31 seats");
  });

  test("changing a record under a draft lets the teacher choose, on opening and on saving", async ({
    teacher,
  }) => {
    await second.enterKey(token);
    await teacher.openCheck("7-1 Math");
    await teacher.tapSeats(4);
    await second.saveCheck([1, 2, 3], { name: "7-1 Math", overwrite: true });
    await second.token();
    await teacher.relaunch();
    await teacher.sees("Math 25/28");
    await teacher.tap(/^Unfinished check/, "Decide later", "Save");
    await teacher.sees("The saved record has 25/28 (89%) and your marks have 28/28 (100%)");
    await teacher.tap("Decide later");
    await teacher.relaunch();
    await teacher.tap(/^Unfinished check/, "Keep the saved record");
    await teacher.sees("Not submitted 1, 2, 3");
    await teacher.tap("Undo", "Save", "Overwrite");
    await teacher.sees("Math 28/28");
  });
});

test.describe("without a server address", () => {
  test.use({ withServer: false });

  test("sync is simply off", async ({ teacher }) => {
    await teacher.open();
    await teacher.tap("Settings");
    await teacher.sees(OFF, "Version 1.1.0");
  });
});

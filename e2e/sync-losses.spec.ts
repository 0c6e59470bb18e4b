import { openAccount, wireClass } from "../tests/support/account";
import { dumpAccount } from "../tests/support/backup";
import { Teacher } from "./support/teacher";
import { expect, test } from "./support/test";

test.use({ withServer: true });

let token, account;
const recordsOnServer = async () =>
  (await account.pullAll()).filter(({ kind }) => kind === "record");

test.beforeEach(async ({ teacher, server }) => {
  await teacher.open();
  await teacher.addClass();
  token = await teacher.token();
  account = await openAccount(server.url, token);
});

async function openTablet(newPhone) {
  const tablet = new Teacher(await newPhone());
  await tablet.open();
  return tablet;
}

test("a class deleted on an offline tablet stays on both devices, and both say why", async ({
  teacher,
  newPhone,
}) => {
  const tablet = await openTablet(newPhone);
  await tablet.enterKey(token);
  await tablet.openClass("7B", "Edit class", "Class actions", "Delete");
  await tablet.page.context().setOffline(true);
  await tablet.sees("0 records");
  await tablet.tap("Delete");
  await teacher.saveCheck([4]);
  await teacher.token();

  await tablet.page.context().setOffline(false);
  await tablet.sees("The class 7B was kept, because another device has work in it", "Math 27/28");
  await teacher.comeBack();
  await teacher.sees("The class 7B was kept, because another device deleted it", "Math 27/28");

  await tablet.openClass("7B", "Edit class", "Class actions", "Delete");
  await tablet.sees("1 record");
  await tablet.tap("Delete");
  await expect.poll(recordsOnServer).toEqual([]);
  await teacher.comeBack();
  await teacher.sees("Add your first class");
});

test("after the server is restored from a dump, Up to date is still true", async ({
  teacher,
  server,
  newPhone,
}) => {
  const restore = await dumpAccount(server, token);
  await teacher.addClass({ name: "8A" });
  await teacher.saveCheck([4], { name: "8A Math" });
  await teacher.token();
  await restore();
  await teacher.saveCheck([4, 5]);
  await teacher.token();

  const tablet = await openTablet(newPhone);
  await tablet.enterKey(token);
  await tablet.sees("Math 27/28", "Math 26/28");
});

test("a refused key shows on the home screen and in History, and is tried again at launch", async ({
  teacher,
  server,
}) => {
  await teacher.saveCheck();
  await teacher.sees("Your records have a cloud copy");
  server.switches.status = 401;
  await teacher.saveCheck([4], { overwrite: true });
  await teacher.sees("Sync has stopped");
  await expect(teacher.text("Your records have a cloud copy")).toBeHidden();
  await teacher.tap("Turn sync on");
  await teacher.sees("Start a new cloud copy");
  await teacher.tap("Cancel");
  await teacher.openClass("7B", "History");
  await expect(teacher.record("Math")).toContainText("Sync pending");

  server.switches.status = null;
  await teacher.relaunch();
  await teacher.sees("Your records have a cloud copy");
  await expect(teacher.text("Sync has stopped")).toBeHidden();
});

test("a database restored without its key opens whole, and asks for the key", async ({
  teacher,
  page,
}) => {
  await page.evaluate("localStorage.removeItem('syncToken')");
  await teacher.relaunch();
  await teacher.saveCheck();
  await teacher.sees("this device does not have your recovery key");
  await teacher.enterKey(token);
  await expect(teacher.text("Sync has stopped")).toBeHidden();
  await expect.poll(recordsOnServer).toHaveLength(1);
});

test("changes that have waited three days show on the home screen", async ({
  teacher,
  server,
  page,
}) => {
  await server.stop();
  await teacher.saveCheck();
  await page.clock.setSystemTime("2025-03-07T07:00:00+08:00");
  await teacher.comeBack();
  await expect(teacher.text("Sync has not worked")).toBeHidden();
  await page.clock.setSystemTime("2025-03-07T09:00:00+08:00");
  await teacher.comeBack();
  await teacher.sees("Sync has not worked since Tuesday 4 March, with 1 change waiting");
  await server.start();
  await teacher.comeBack();
  await expect(teacher.text("Sync has not worked")).toBeHidden();
});

test("an app left open fetches by itself", async ({ teacher, page }) => {
  await account.push(wireClass("9C").classRoom);
  await page.clock.fastForward("05:01");
  await expect(teacher.classCard("9C")).toBeVisible();
});

test("an unfinished restore says so at home, in History and in Export", async ({ newPhone }) => {
  const { classRoom, subject, record } = wireClass("9C");
  await account.push(classRoom, subject);
  for (const from of [0, 285])
    await account.push(...Array.from({ length: 285 }, (_, day) => record({ day: -from - day })));
  const tablet = await openTablet(newPhone);
  await tablet.token();
  await tablet.page.route(/since=2/, (route) => route.abort());
  await tablet.enterKey(token);
  await tablet.sees("The restore is not finished");
  await tablet.relaunch();
  await tablet.openClass("9C", "History");
  await tablet.sees("The restore is not finished");
  await tablet.tap("Export", "Export CSV");
  await tablet.sees("The restore is not finished", "Export before the restore is finished?");
  await tablet.tap("Cancel");
  await tablet.page.unrouteAll();
  await tablet.comeBack();
  await expect(tablet.text("The restore is not finished")).toBeHidden();
});

test("closing the key sheet during Restore joins nothing", async ({ newPhone }) => {
  const tablet = await openTablet(newPhone);
  const own = await tablet.token();
  const held = [];
  await tablet.page.route(/kind=class/, (route) => held.push(route));
  await tablet.enterKey(token);
  await expect(tablet.button("Restore")).toHaveAttribute("aria-busy", "true");
  await tablet.tap("Close");
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await tablet.settle();
  expect(await tablet.token()).toBe(own);
});

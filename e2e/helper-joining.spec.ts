import { chromium } from "@playwright/test";
import { launchOptions } from "../dev/chromium";
import { openAccount } from "../tests/support/account";
import { Helper } from "./support/helper";
import { expect, test } from "./support/test";

test.use({ withServer: true });

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass({ subjects: ["Math", "Art"] });
});

test("acceptance 7: five wrong codes refuse the device for the rest of the session", async ({
  teacher,
  newHelper,
}) => {
  const code = await teacher.startSession();
  const helper = await newHelper();
  await helper.join("12345");
  await helper.sees("Enter the six digits");
  for (let attempt = 1; attempt <= 5; attempt++) {
    await helper.join(code === "000 000" ? "111111" : "000000");
    await helper.sees(attempt < 5 ? "Wrong code." : "refused for the rest of the session");
  }
  await helper.page.reload();
  await helper.join(code);
  await helper.sees("refused for the rest of the session");

  await teacher.tap("Cancel session", "End session", "Start");
  await helper.join(await teacher.code());
  await helper.sees("Waiting for teacher approval");
});

test("acceptance 8: a rejected helper is told, and cannot count", async ({
  teacher,
  newHelper,
}) => {
  const helper = await newHelper();
  await helper.join(await teacher.startSession());
  await teacher.sees("Blue phone", await helper.safetyCode(), /^(9:\d\d|10:00) left$/);
  await teacher.tap("Reject");
  await helper.sees("The teacher rejected this request");
  await expect(helper.seats()).toHaveCount(0);
});

test("of two helpers at once, approving one rejects the other; a third withdraws", async ({
  teacher,
  newHelper,
  page,
}) => {
  const code = await teacher.startSession();
  const [blue, red, grey] = [
    await newHelper(),
    await newHelper("Red phone"),
    await newHelper("Grey phone"),
  ];
  for (const helper of [blue, red, grey]) await helper.join(code.replace(" ", "-"));
  await expect(page.getByRole("group")).toHaveCount(3);
  await grey.tap("Cancel");
  await expect(page.getByRole("group")).toHaveCount(2);
  await page
    .getByRole("group", { name: `Red phone, safety code ${await red.safetyCode()}` })
    .getByText("Approve", { exact: true })
    .click();
  await red.sees("7B · Math", "0/28");
  await blue.sees("rejected");
});

test("a helper joins by scanning the teacher's QR code", async ({
  teacher,
  page,
  equip,
  server,
}, info) => {
  await teacher.startSession();
  const film = info.outputPath("qr.mjpeg");
  await page.screenshot({
    path: film,
    type: "jpeg",
    clip: { x: 0, y: 60, width: 384, height: 384 },
  });
  const browser = await chromium.launch(
    launchOptions(
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${film}`,
    ),
  );
  try {
    const context = await browser.newContext({ permissions: ["camera"] });
    await equip(context);
    const helper = await new Helper(await context.newPage()).open(server);
    await helper.tap("Scan QR code");
    await teacher.tap("Approve");
    await helper.sees("7B · Math");
    expect(helper.line.frames.filter(({ type }) => type === "enter")).toMatchObject([
      { sessionId: expect.any(String) },
    ]);
  } finally {
    await browser.close();
  }
});

test("with the camera denied, Join offers code entry only", async ({ newHelper }) => {
  const helper = await newHelper();
  await helper.tap("Scan QR code");
  await helper.sees("The camera is not available, so type the code");
  await expect(helper.button("Scan QR code")).toBeHidden();
});

test("Start waits for the relay, and takes another class, subject and date", async ({
  teacher,
  server,
  newHelper,
}) => {
  await teacher.addClass({ name: "8A", subjects: ["Music"] });
  await server.stop();
  await teacher.openClass("8A", "Helper session");
  await teacher.sees("allow DeskTally to use the local network", "Open system settings");
  await expect(teacher.button("Start")).toBeDisabled();
  await server.start();
  await teacher.tap("Try again", /^8A/);
  await teacher.radio(/^7B/).click();
  await teacher.radio("Art").click();
  await teacher.tap("Previous day", "Start");
  const helper = await newHelper();
  await helper.join(await teacher.code());
  await teacher.tap("Approve");
  await helper.sees("7B · Art", "3 March 2025");
});

test("a session works with sync off, and uploads nothing", async ({
  teacher,
  server,
  newHelper,
  page,
}) => {
  await teacher.token();
  await teacher.tap("Settings", /^Delete the cloud copy/, "Delete cloud copy");
  await teacher.sees("Sync off");
  await teacher.tap("Back");
  const helper = await newHelper();
  await helper.join(await teacher.startSession());
  await teacher.tap("Approve");
  await helper.submit();
  await teacher.tap("Confirm");
  await teacher.sees("Saved 7B · Math");
  await teacher.relaunch();
  await teacher.tap("Settings");
  await teacher.sees("Sync off");
  expect(
    await (await openAccount(server.url, await page.evaluate("localStorage.relayToken"))).pullAll(),
  ).toEqual([]);
});

test("a double tap on Join does not land on Cancel", async ({ teacher, newHelper }) => {
  const code = await teacher.startSession();
  const helper = await newHelper();
  const { page } = helper;
  await page.clock.install();
  await page.reload();
  await helper.field("Pairing code").fill(code);
  await helper.button("Join").hover();
  await helper.doubleTapInto("Show your teacher this safety code");
  await teacher.tap("Approve");
  await helper.sees("7B · Math");
});

test("a second Start, while the first still waits for the relay, opens no second session", async ({
  teacher,
  server,
  newHelper,
  page,
}) => {
  await teacher.token();
  const held = [];
  await page.route("**/accounts", (route) => void held.push(route));
  await teacher.openClass("7B", "Helper session", "Start", "Back", "Helper session", "Start");
  await expect(teacher.button("Start")).toBeDisabled();
  await held[0].continue();
  const helper = await newHelper();
  const code = await teacher.code();
  await helper.join(code);
  await teacher.tap("Approve");
  await helper.sees("7B · Math");
  expect(held).toHaveLength(1);
  expect(await server.store.newestRoom()).toMatchObject({ code: code.replace(" ", "") });
});

test("both screens stay awake during a session, and no longer", async ({ teacher, newHelper }) => {
  const helper = await newHelper();
  const inBoth = (script) =>
    Promise.all([teacher, helper].map(({ page }) => page.evaluate(script)));
  await inBoth(() => {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.wakeLocks = [];
    navigator.wakeLock.request = async (type) => {
      window.wakeLocks.push(await request(type));
      return window.wakeLocks.at(-1);
    };
  });
  const awake = () => inBoth(() => window.wakeLocks.some(({ released }) => !released));

  await helper.join(await teacher.startSession());
  await teacher.tap("Approve");
  await helper.sees("7B · Math");
  await expect.poll(awake).toEqual([true, true]);
  await teacher.tap("Cancel session", "End session");
  await expect.poll(awake).toEqual([false, false]);
});

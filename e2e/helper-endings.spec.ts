import { centreOf } from "./support/fingers";
import { tapLine } from "./support/line";
import { Teacher } from "./support/teacher";
import { expect, test } from "./support/test";

test.use({ withServer: true });

const UNANSWERED =
  "Your count was sent, but no answer came back. Ask your teacher whether it arrived.";
let helper, code, teacherLine;

/** Each test begins with an approved helper who has marked seat 4 alone. */
test.beforeEach(async ({ teacher, newHelper, page, server }) => {
  teacherLine = await tapLine(page, server);
  await teacher.open();
  await teacher.addClass({ subjects: ["Math", "Art"] });
  code = await teacher.startSession();
  helper = await newHelper();
  await helper.join(code);
  await teacher.tap("Approve");
  await helper.tapSeats(4);
});

test("a tap meant for Check does not confirm, and a recount can keep the saved marks", async ({
  teacher,
  page,
}) => {
  await teacher.tap("Back", "Back");
  await teacher.saveCheck([4, 5]);
  await teacher.openClass();
  const { x, y } = await centreOf(teacher.button("Check"));
  await page.clock.pauseAt((await page.evaluate("Date.now()")) + 2000);
  await helper.submit();
  await teacher.sees("Review helper result");
  await page.mouse.click(x + 100, y);
  await page.clock.resume();

  await teacher.tap("Confirm");
  await teacher.sees("The saved record has 26/28 (93%) and your marks have 1/28 (4%)");
  await teacher.tap("Cancel", "Discard");
  await teacher.sees("The saved record stays as it is");
  await teacher.tap("Cancel", "Keep saved marks for blank seats", "Confirm", "Overwrite");
  await teacher.sees("27/28 (96%) · Not submitted 5");
});

test("the next session is for the next unchecked subject, with a word on one that has a record", async ({
  teacher,
}) => {
  await helper.submit();
  await teacher.tap("Confirm", "Helper session");
  await expect(teacher.radio("Art")).toBeChecked();
  await teacher.radio("Math").click();
  await teacher.sees("Math already has a record for this date, with 1/28");
});

test("a seat that was added and saved during the session stays", async ({ teacher }) => {
  await teacher.tap("Back", "Edit class", "One more", "Save", "Check", /^Seat 31,/, "Save");
  await teacher.sees("Saved 7B");
  await helper.submit();
  await teacher.tap("Confirm", "Overwrite", "Check");
  await expect(teacher.seats("submitted")).toHaveText([/4/, /31/]);
});

test("marks outlast a visit to another teacher's session, and the teacher sees the phone leave and ask again", async ({
  teacher,
  newPhone,
  page,
}) => {
  const qr = page.getByRole("img", { name: "Pairing QR code" });
  await expect(qr).toBeHidden();
  await helper.tap("Back", "Leave");
  await teacher.sees("Blue phone has left");
  await expect(qr).toBeVisible();

  const other = new Teacher(await newPhone());
  await other.open();
  await other.addClass();
  await helper.join(await other.startSession());
  await other.sees("Approve");
  await helper.tap("Cancel");
  await other.sees("Blue phone has left");

  await teacher.tap("Back", "Check");
  await helper.join(code);
  await teacher.sees("Blue phone asks to join");
  await teacher.tap("Back", "Helper session", "Approve");
  await helper.sees("1/28");
});

test("the teacher sees a phone go silent, come back, and be killed", async ({ teacher }) => {
  await expect.poll(() => helper.line.frames).toContainEqual({ type: "ping" });
  helper.line.silent = true;
  await expect(teacher.text("Blue phone has disconnected")).toBeVisible({ timeout: 30_000 });
  await helper.sees("Reconnecting…");
  helper.line.silent = false;
  await expect(teacher.text("Counting…")).toBeVisible({ timeout: 30_000 });
  await helper.page.reload();
  await teacher.sees("Blue phone has disconnected");
});

test("time running out on another screen leaves a notice, with Start again", async ({
  teacher,
  server,
}) => {
  await teacher.tap("Back", "Check");
  server.advance(600_000);
  await teacher.sees("The helper session has ended");
  await teacher.settle();
  await teacher.relaunch();
  await teacher.sees("The helper session for 7B · Math expired before a count arrived");
  await teacher.tap("Start again");
  expect(await teacher.code()).not.toBe(code);
});

test("a count that finds the teacher's storage full is told of, and arrives once there is room", async ({
  teacher,
  server,
}) => {
  await teacher.settle();
  await teacher.fault("write");
  await helper.submit();
  await teacher.sees("this device has no room to store it");
  server.advance(600_000);
  await helper.sees(UNANSWERED);
  await expect(teacher.text(/left$/)).toBeHidden();
  await teacher.sees("this device has no room to store it");
  await teacher.fault("");
  await teacher.sees("Review helper result", "1/28");
});

test("Helper session from another class says whose is live, and then returns to that class", async ({
  teacher,
}) => {
  await teacher.tap("Back", "Back");
  await teacher.addClass({ name: "8A" });
  await teacher.openClass("8A", "Helper session");
  await teacher.sees("The session for 7B · Math is still open");
  await teacher.tap("Cancel session", "End session");
  await expect(teacher.classCard("8A")).toBeVisible();
});

test.describe("when the count arrives and its ack does not", () => {
  test.beforeEach(async ({ teacher }) => {
    teacherLine.lossy = true;
    await helper.submit();
    await teacher.sees("Review helper result");
  });

  test("the session's end tells the helper to ask", async ({ teacher }) => {
    await teacher.tap("Confirm");
    await helper.sees(UNANSWERED);
  });

  test("Disconnect asks first, and joining again shows that it arrived", async () => {
    await helper.tap("Disconnect", "Keep waiting", "Disconnect", "Disconnect anyway");
    await helper.page.reload();
    await helper.sees(UNANSWERED);
    teacherLine.lossy = false;
    await helper.join(code);
    await helper.sees("your teacher has the count that you sent");
    await expect(helper.text(UNANSWERED)).toBeHidden();
  });
});

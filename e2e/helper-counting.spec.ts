import { openAccount } from "../tests/support/account";
import { query } from "../tests/support/postgres";
import { tapLine } from "./support/line";
import { Teacher } from "./support/teacher";
import { expect, test } from "./support/test";

test.use({ withServer: true });

let helper, code, teacherLine, account;
const syncedRecords = async () => (await account.pullAll()).filter(({ kind }) => kind === "record");

/** Each test begins with an approved helper who has marked everyone but seat 4. */
test.beforeEach(async ({ teacher, newHelper, page, server }) => {
  teacherLine = await tapLine(page, server);
  await teacher.open();
  await teacher.addClass();
  account = await openAccount(server.url, await teacher.token());
  code = await teacher.startSession();
  helper = await newHelper();
  await helper.join(code);
  await teacher.tap("Approve");
  await teacher.sees("Counting…");
  await helper.tap("Mark all submitted");
  await helper.holdSeats(4);
});

async function bothFinish(teacher, count = "27/28") {
  await expect(helper.heading("Submitted")).toBeVisible();
  await teacher.sees("Review helper result", count);
}

test("acceptance 9: a second submit is refused, and the teacher sees Review", async ({
  teacher,
}) => {
  await helper.sees("7B · Math", "4 March 2025", /^9:\d\d left$/);
  await expect(helper.seat(12)).toBeDisabled();
  await helper.submit();
  await bothFinish(teacher);
  await expect(helper.button("Submit")).toBeHidden();
  await helper.tap("Disconnect");
  await helper.join(code);
  await helper.sees("Already submitted");
  await teacher.sees("Review helper result", "27/28");
});

test("acceptance 10: Discard writes and syncs nothing, and closes the session", async ({
  teacher,
  server,
}) => {
  await helper.submit();
  await teacher.tap("Discard", "Discard count", "History");
  await teacher.sees("No records this month");
  await expect.poll(() => server.store.newestRoom()).toBeUndefined();
  expect(await syncedRecords()).toEqual([]);
});

test("acceptance 11: Confirm saves the helper's record, syncs it and ends the permission", async ({
  teacher,
  server,
}) => {
  await helper.submit();
  await bothFinish(teacher);
  await teacher.tapSeats(1);
  await teacher.tap("Confirm", "History");
  await expect(teacher.record("Math")).toHaveAccessibleName(
    /26\/28 \(93%\) · Not submitted 4 · late 1 · counted by a helper$/,
  );
  expect(await syncedRecords()).toMatchObject([{ source: "helper", date: "2025-03-04" }]);
  await expect.poll(() => server.store.newestRoom()).toBeUndefined();
  await helper.tap("Disconnect");
  await helper.join(code);
  await helper.sees("That session has ended");
});

test("the relay learns no name or mark, and nothing syncs before Confirm", async ({
  teacher,
  server,
}) => {
  await helper.submit();
  await bothFinish(teacher);
  await teacher.relaunch();
  await teacher.token();
  expect(await syncedRecords()).toEqual([]);

  const frames = [...teacherLine.frames, ...helper.line.frames];
  const packets = frames.filter(({ data }) => data).map(({ data }) => JSON.parse(atob(data)));
  const boxes = packets.filter(({ sealed }) => sealed).map(({ sealed }) => atob(sealed.box));
  expect(boxes.length).toBeGreaterThanOrEqual(5);
  const stored = server.databaseUrl
    ? await query(server.databaseUrl, "select * from rooms full join failures on true")
    : await server.store.newestRoom();
  const everything = JSON.stringify([frames, packets, stored, server.logged]) + boxes.join();
  expect(everything).not.toMatch(/"7B"|"Math"|Blue phone|ubmitted|2025-03-04/);
});

test("either side dropping mid-count resumes, with the marks and no new approval", async ({
  teacher,
}) => {
  helper.line.cut();
  teacherLine.cut();
  await teacher.sees("Reconnecting…");
  await helper.sees("Reconnecting…");
  await helper.holdSeats(5);
  helper.line.mend();
  await helper.sees("Connected");
  await helper.submit();
  await helper.sees("Sending your count…");
  teacherLine.mend();
  await bothFinish(teacher, "26/28");
});

test("a lost ack ends in Done all the same", async ({ teacher }) => {
  teacherLine.lossy = true;
  await helper.submit();
  await teacher.sees("Review helper result");
  await helper.sees("Sending your count…");
  teacherLine.lossy = false;
  await bothFinish(teacher);
});

test("a server restart interrupts nothing", async ({ teacher, server }) => {
  await server.stop();
  await helper.sees("Reconnecting…");
  await helper.submit();
  await server.start();
  await bothFinish(teacher);
});

test("a killed helper app keeps its marks, and needs approval again", async ({ teacher }) => {
  await helper.page.reload();
  await helper.sees("Your marks are kept");
  await helper.join(code);
  await teacher.tap("Approve");
  await helper.submit();
  await bothFinish(teacher);
});

test("a killed teacher app keeps its code, and the helper joins again with its marks", async ({
  teacher,
}) => {
  await teacher.relaunch();
  await teacher.tap(/^Your helper must join again/);
  await teacher.sees("Ask your helper to join again", code);
  await helper.sees("Your teacher’s app restarted", "Your marks are kept");
  await helper.join(code);
  await teacher.tap("Approve");
  await helper.submit();
  await bothFinish(teacher);
});

test("expiry while counting tells both sides, and drops the marks", async ({ teacher, server }) => {
  await helper.tap("Submit");
  server.advance(600_000);
  await helper.sees("The session expired, and any marks were dropped");
  await teacher.sees("The session expired before a count arrived");
  await expect(helper.button("Submit count")).toBeHidden();
  expect(await helper.page.evaluate("localStorage.marks")).toBe("null");
});

test("marks kept by a killed helper app go when the session expires", async () => {
  await helper.page.clock.install();
  await helper.page.reload();
  await helper.sees("Your marks are kept");
  await helper.page.clock.fastForward("10:00");
  await helper.sees("The session expired, and any marks were dropped");
  expect(await helper.page.evaluate("localStorage.marks")).toBe("null");
});

test("marks kept from one session are not carried into the next", async ({ teacher }) => {
  await helper.page.reload();
  await helper.sees("Your marks are kept");
  await teacher.tap("Cancel session", "End session", "Start");
  await helper.join(await teacher.code());
  await teacher.tap("Approve");
  await helper.sees("0/28");
  await helper.tap("Back", "Leave");
  await helper.join(code);
  await helper.sees("That session has ended");
  expect(await helper.page.evaluate("localStorage.marks")).toBe("null");
});

test("cancelling tells the helper", async ({ teacher }) => {
  await teacher.tap("Cancel session", "End session");
  await helper.sees("The teacher cancelled the session");
});

test("a cancel made offline reaches the helper after a restart", async ({ teacher }) => {
  teacherLine.cut();
  await teacher.tap("Cancel session", "End session");
  await teacher.sees("The session was cancelled");
  await teacher.relaunch();
  teacherLine.mend();
  await helper.sees("That session has ended");
});

test("a session outlasts one on the teacher's other device, and the cloud copy's deletion", async ({
  teacher,
  newPhone,
}) => {
  const tablet = new Teacher(await newPhone());
  await tablet.open();
  await tablet.enterKey(account.token);
  await tablet.startSession();
  await account.send("/accounts/me", { method: "DELETE" });
  helper.line.cut();
  helper.line.mend();
  await helper.submit();
  await bothFinish(teacher);
});

test("Review outlasts expiry and a restart, and keeps the granted roster", async ({
  teacher,
  server,
}) => {
  await helper.submit();
  await bothFinish(teacher);
  await teacher.tapSeats(1);
  server.advance(600_000);
  await expect.poll(() => server.store.newestRoom()).toBeUndefined();
  await teacher.tap("Back", "Edit class", "One more", "Save", "Helper session");
  await teacher.sees("A count is waiting");
  await teacher.relaunch();
  await teacher.tap(/^Review helper result/, "Confirm");
  await teacher.sees("Math 26/28");
});

test("a submission leaves an open check alone, and Review then shows the differences", async ({
  teacher,
}) => {
  await teacher.tap("Back", "Check", "Mark all submitted", /^Seat 9,/);
  await helper.submit();
  await teacher.sees("ready to review");
  await teacher.tap("Save");
  await teacher.sees("Saved 7B");
  await teacher.tap("Back");
  await teacher.token();
  await teacher.tap(/^Review helper result/);
  await teacher.sees("2 differences from the saved record");
  expect(
    await teacher.seats(".*differs").evaluateAll((seats) => seats.map((seat) => seat.ariaLabel)),
  ).toEqual([
    "Seat 4, not submitted, differs",
    "Seat 9, submitted, differs",
    "Seat 4, submitted, differs",
    "Seat 9, late, differs",
  ]);

  // Another phone changes the record while Review is open.
  const [record] = await syncedRecords();
  record.marks[0].status = "excused";
  await account.push({
    ...record,
    baseUpdatedAt: record.updatedAt,
    updatedAt: new Date(Date.parse(record.updatedAt) + 1).toISOString(),
  });
  await teacher.comeBack();
  await teacher.sees("3 differences from the saved record");
  await teacher.tap("Confirm");
  await teacher.sees("Seat 1: excused → submitted");
  await teacher.tap("Overwrite");
  await expect.poll(syncedRecords).toMatchObject([{ source: "helper" }]);
});

test("unsaved marks older than a confirmed count let the teacher choose", async ({ teacher }) => {
  await teacher.tap("Back", "Check", /^Seat 1,/);
  await helper.submit();
  await teacher.sees("ready to review");
  await teacher.relaunch();
  await teacher.tap(/^Review helper result/, "Confirm", /^Unfinished check/);
  await teacher.sees("The saved record has 27/28 (96%) and your marks have 1/28 (4%)");
  await teacher.tap("Keep my marks", "Save", "Overwrite");
  await teacher.sees("Math 1/28");
});

test("deleting the subject mentions the session, and ends it", async ({ teacher }) => {
  await teacher.tap("Back", "Actions for Math", "Delete");
  await teacher.sees("Delete Math?", "A helper session is open for it, and ends.");
  await teacher.tap("Delete");
  await helper.sees("The teacher cancelled the session");
});

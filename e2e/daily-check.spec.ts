import { expect, test } from "./support/test";

const boxes = (teacher) =>
  teacher
    .seats()
    .evaluateAll((seats) => seats.map((seat) => seat.getBoundingClientRect().toJSON()));

test.use({ hasTouch: true, permissions: ["clipboard-read", "clipboard-write"] });

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass();
});

test("28 seats with 3 missing are saved in six touches", async ({ teacher, page }) => {
  expect(await teacher.touchesFor(() => teacher.saveCheck([4, 17, 23]))).toBe(6);
  await teacher.sees("Saved 7B · Math: 25/28 (89%)", "1 checked");
  await expect(teacher.button("Check 7B Math 25/28")).toBeVisible();

  await teacher.openCheck();
  await expect(teacher.seats("not submitted")).toHaveText(["4", "17", "23"]);
  await teacher.sees("Not submitted 4, 17, 23");
  await teacher.tap("Copy the list");
  await teacher.sees("Copied");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "7B · Math · 4 March 2025\nNot submitted: 4, 17, 23",
  );
});

test("Mark all keeps late and excused seats, and Undo goes back step by step", async ({
  teacher,
}) => {
  await teacher.openCheck();
  await teacher.tapSeats(1, 1);
  await teacher.holdSeats(2);
  await teacher.tap("Mark all submitted");
  await teacher.sees("Kept 1 late seat and 1 excused seat", "26/28");
  await teacher.tap("Undo");
  await teacher.sees("0/28", /^1 excused$/);
  await teacher.tap("Undo", "Undo");
  await expect(teacher.seat(1)).toHaveAccessibleName("Seat 1, submitted");
  await teacher.tap("Undo");
  await expect(teacher.button("Undo")).toBeDisabled();
  await teacher.tap("Back");
  await teacher.isHome();
});

test("60 seats fit without scrolling, and no mark moves one", async ({ teacher }) => {
  await teacher.addClass({ name: "10D", count: "60" });
  await teacher.openCheck("10D Math");
  await expect(teacher.seat(60)).toBeInViewport({ ratio: 1 });
  await expect(teacher.text("hold for the previous one")).toBeInViewport({ ratio: 1 });
  const before = await boxes(teacher);
  expect(
    Math.min(...before.flatMap(({ width, height }) => [width, height])),
  ).toBeGreaterThanOrEqual(44);
  await teacher.tap("Mark all submitted");
  await teacher.tapSeats(1, 60, 60);
  expect(await boxes(teacher)).toEqual(before);
});

test("unsaved marks survive a kill, are found the next day, and are no record", async ({
  teacher,
  page,
}) => {
  await teacher.openCheck();
  await teacher.tapSeats(1, 2, 2);
  await teacher.settle();
  await page.clock.setSystemTime("2025-03-05T08:00:00+08:00");
  await teacher.relaunch();
  await teacher.openClass("7B", "Edit class", "One more", "Save", "History");
  await teacher.sees("No records this month");
  await teacher.tap("Back", "Back", "Unfinished check 7B · Math · Tue, 4 March");
  await expect(teacher.seat(2)).toHaveAccessibleName("Seat 2, late");
  await expect(teacher.seats()).toHaveCount(30);
  await teacher.tap("Save");
  await teacher.isHome();
  await expect(teacher.text("Unfinished check")).toBeHidden();
});

test("leaving unsaved marks asks first, and Discard drops the draft", async ({ teacher }) => {
  await teacher.openCheck();
  await teacher.tapSeats(1);
  await teacher.tap("Back", "Keep editing");
  await teacher.sees("1/28");
  await teacher.tap("Back", "Discard");
  await teacher.openCheck();
  await teacher.sees("0/28");
});

test("a double tap on Save writes once and goes back one screen", async ({ teacher, page }) => {
  await teacher.openClass("7B", "Check", "Mark all submitted");
  await teacher.settle();
  await page.evaluate("commits = 0");
  await teacher.button("Save").evaluate((save) => [save.click(), save.click()]);
  await teacher.settle();
  expect(await page.evaluate("commits")).toBe(1);
  await teacher.tap("History");
  await expect(teacher.records()).toHaveCount(1);
});

test("the second half of a double tap does not land on the next screen", async ({ teacher }) => {
  await teacher.openClass();
  await teacher.button("Check").hover({ position: { x: 330, y: 25 } });
  await teacher.doubleTapInto("0/28");
  await teacher.tap("Back");
  await teacher.sees("Not checked yet");
});

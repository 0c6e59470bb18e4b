import { readFileSync } from "node:fs";
import { Teacher } from "./support/teacher";
import { expect, test } from "./support/test";

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test.beforeEach(({ teacher }) => teacher.open());

test("acceptance 1: a fresh install shows the empty Classes list", async ({ teacher }) => {
  await expect(teacher.heading("Add your first class")).toBeVisible();
});

test("acceptance 2: vacant seats keep their numbers, grey and untappable", async ({ teacher }) => {
  await teacher.addClass();
  await teacher.openClass("7B", "Check");
  await expect(teacher.seats()).toHaveCount(30);
  for (const number of [12, 27]) {
    await expect(teacher.seats().nth(number - 1)).toHaveAccessibleName(`Seat ${number}, vacant`);
    await expect(teacher.seat(number)).toBeDisabled();
    await expect(teacher.seat(number)).toHaveCSS("background-color", "rgb(226, 226, 226)");
    await teacher.seat(number).click({ force: true });
  }
  await teacher.sees("0/28");
});

test("acceptance 3: History shows a saved check as 20/28 (71%), after a reload", async ({
  teacher,
}) => {
  await teacher.addClass();
  await teacher.openClass("7B", "Check");
  await teacher.tapSeats(...upTo(21).filter((seat) => seat !== 12));
  await teacher.tap("Save");
  await teacher.sees("Saved 7B · Math");
  await teacher.relaunch();
  await teacher.openClass("7B", "History");
  await expect(teacher.record("Math, 4 March 2025")).toContainText("20/28 (71%)");
  await teacher.tap("Next month");
  await teacher.sees("No records this month");
});

test("acceptance 4: saving over a record asks first, and one record remains", async ({
  teacher,
}) => {
  await teacher.addClass();
  await teacher.saveCheck();
  await teacher.openClass("7B", "History", /^Math, 4 March/);
  await teacher.tapSeats(1, 2, 2);
  await teacher.tap("Save");
  await teacher.sees(
    "Overwrite the saved record?",
    "Seat 1: submitted → late",
    "Seat 2: submitted → excused",
  );
  await teacher.tap("Cancel", "Save", "Overwrite");
  await expect(teacher.record("Math")).toContainText("26/28 (93%)Late 1 · excused 2");
  await expect(teacher.records()).toHaveCount(1);
});

test("acceptance 5: a custom range exports only its dates, byte for byte", async ({ teacher }) => {
  const sample = JSON.parse(readFileSync("tests/fixtures/export-sample.json", "utf8"));
  const taps = { notSubmitted: 0, submitted: 1, late: 2, excused: 3 };
  await teacher.addClass({ name: sample.class, count: "3", vacant: [], subjects: sample.subjects });
  await teacher.openClass(sample.class);
  let vacant = [];
  for (const record of sample.records.toSorted((a, b) => a.date.localeCompare(b.date))) {
    await teacher.tap("Edit class");
    await teacher.field("Student count").fill(String(record.studentCount));
    await teacher.tapSeats(...record.vacantSeats.filter((seat) => !vacant.includes(seat)));
    vacant = record.vacantSeats;
    await teacher.tap("Save");
    await teacher.pickDay("Date", record.date);
    await teacher.radio(new RegExp(`^${record.subject}`)).click();
    await teacher.tap("Check");
    for (const [seat, status] of Object.entries(record.marks)) {
      await teacher.tapSeats(...Array(taps[status]).fill(seat));
    }
    await teacher.tap("Save");
  }
  await teacher.tap("History", "Export");
  await teacher.radio("Custom range").click();
  await teacher.pickDay("Start date", sample.range.start);
  await teacher.pickDay("End date", sample.range.end);
  await teacher.sees("The file will hold 4 records");
  const file = await teacher.exportCsv();
  // Here the teacher also saved the one record that the sample credits to a helper.
  const expected = readFileSync("tests/fixtures/export-sample.csv", "utf8").replace(
    "helper",
    "teacher",
  );
  expect(file.bytes).toEqual(Buffer.from(expected));
  expect(file.name).toBe("7-1_all-subjects_2025-03-15_to_2025-04-10.csv");
});

test("acceptance 6: a start after the end is an error, and makes no file", async ({
  teacher,
  page,
}) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await teacher.addClass();
  await teacher.saveCheck();
  await teacher.openClass("7B", "History", "Export");
  await teacher.radio("Custom range").click();
  for (const [start, message] of [
    ["2025-04-01", "The start date must be on or before the end date."],
    ["2024-03-30", "at most 366 days. This one has 367."],
    ["2025-03-05", "Nothing to export"],
  ]) {
    await teacher.pickDay("Start date", start);
    await teacher.tap("Export CSV");
    await teacher.sees(message);
  }
  expect(downloads).toEqual([]);
});

test("History scrolls through a whole month of the sample year", async ({ teacher, page }) => {
  await page.goto("/?sample=year");
  await teacher.openClass("7B", "History", "Previous month");
  await teacher.record("Math, 28 February").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(teacher.record("Science, 3 February")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test("a write that fails says so and keeps what was entered", async ({ teacher }) => {
  await teacher.tap("New class");
  await teacher.field("Class name").fill("7B");
  await teacher.field("Subject name").fill("Math");
  await teacher.fault("write");
  await teacher.tap("Save");
  await teacher.sees("Could not save", "disk is full");
  await teacher.fault("");
  await teacher.tap("Close", "Save");

  await teacher.openCheck();
  await teacher.tapSeats(1, 2);
  await teacher.fault("write");
  await teacher.tap("Save", "Close");
  await teacher.fault("");
  await teacher.tap("Save");
  await expect(teacher.button("Check 7B Math 2/30")).toBeVisible();
});

test("a database that cannot open or be read offers a retry, and is never reset", async ({
  teacher,
  page,
}) => {
  await teacher.addClass();
  await teacher.saveCheck();
  await teacher.fault("open");
  await page.reload();
  await teacher.sees("Could not open your records");
  await teacher.fault("");
  await teacher.tap("Try again");
  await teacher.openClass();
  await teacher.fault("read");
  await teacher.tap("History", "Previous month");
  await teacher.sees("Could not read your records");
  await teacher.fault("");
  await teacher.tap("Try again");
  await teacher.sees("No records this month");
  await teacher.tap("Next month");
  await expect(teacher.records()).toHaveCount(1);
});

test("a second tab says that the first holds the records", async ({ teacher, context, page }) => {
  await teacher.addClass();
  const second = new Teacher(await context.newPage());
  await second.page.goto("/");
  await second.sees("open in another tab");
  await page.close();
  await second.tap("Try again");
  await expect(second.classCard("7B")).toBeVisible();
});

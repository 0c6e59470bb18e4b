import { expect, test } from "./support/test";

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass({ subjects: ["Math", "Art"] });
  await teacher.saveCheck([4]);
  await teacher.saveCheck([], { name: "7B Art" });
  await teacher.openClass("7B", "History");
});

test("a record moves to another date", async ({ teacher }) => {
  await teacher.tap("Actions for Math, 4 March 2025", /^Move/, "Previous day", "Move");
  await expect(teacher.record("Math, 3 March")).toContainText("27/28");
  await expect(teacher.records()).toHaveCount(2);
});

test("unsaved marks do not bring back a deleted record unasked", async ({ teacher }) => {
  await teacher.tap(/^Math, 4 March/, /^Seat 4,/);
  await teacher.settle();
  await teacher.relaunch();
  await teacher.openClass("7B", "History", "Actions for Math, 4 March 2025", "Delete");
  await teacher.sees("Delete this record?");
  await teacher.tap("Delete");
  await teacher.tap("Back", "Back", /^Unfinished check/, "Decide later", "Save");
  await teacher.sees("It has been moved or deleted");
  await teacher.tap("Discard my marks");
  await teacher.sees("1 checked");
});

test("a move asks before it replaces another record", async ({ teacher }) => {
  await teacher.tap("Actions for Math, 4 March 2025", /^Move/);
  await teacher.sees("Move record");
  await teacher.radio("Art").click();
  await teacher.tap("Move");
  await teacher.sees("Art, 4 March 2025 already has a record with 28/28");
  await teacher.tap("Cancel", "Move", "Replace");
  await expect(teacher.record("Art, 4 March")).toContainText("27/28");
  await expect(teacher.records()).toHaveCount(1);
});

test("a record is deleted after a question", async ({ teacher }) => {
  await teacher.tap("Actions for Art, 4 March 2025", "Delete");
  await teacher.sees("Delete this record?");
  await teacher.tap("Delete");
  await expect(teacher.records()).toHaveCount(1);
  await expect(teacher.record("Math")).toBeVisible();
});

test("Export opens on the class, month and subject in view, and counts its records", async ({
  teacher,
}) => {
  await teacher.radio("Art").click();
  await expect(teacher.records()).toHaveCount(1);
  await teacher.tap("Previous month", "Export");
  await teacher.sees("February 2025", "No records in this period");
  await teacher.tap("Next month");
  await teacher.sees("The file will hold 1 record");
  expect((await teacher.exportCsv()).name).toBe("7B_Art_2025-03.csv");
});

test("a share sheet that fails or never answers leaves Export usable", async ({ teacher }) => {
  await teacher.fault("shareFails");
  await teacher.tap("Export", "Export CSV");
  await teacher.sees("Could not share the file");
  await teacher.fault("shareHangs");
  await teacher.tap("Close", "Export CSV");
  await teacher.settle();
  await teacher.fault("");
  expect((await teacher.exportCsv()).rows).toHaveLength(3);
});

test("Export is busy until its file is made", async ({ teacher }) => {
  await teacher.tap("Export");
  await teacher.sees("The file will hold 2 records");
  let exported;
  await teacher.whileStorageIsBusy(async () => {
    exported = teacher.exportCsv();
    await expect(teacher.button("Export CSV")).toHaveAttribute("aria-busy", "true");
    await expect(teacher.button("Export CSV")).toBeDisabled();
  });
  expect((await exported).rows).toHaveLength(3);
  await expect(teacher.button("Export CSV")).toBeEnabled();
});

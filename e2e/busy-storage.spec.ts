import { expect, test } from "./support/test";

// A tap made while an earlier one is still being stored counts, unless it is a double tap.

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass({ subjects: ["Math", "Art", "Music"] });
});

test("each suggestion that is tapped is added, once", async ({ teacher, page }) => {
  await teacher.addClass({ name: "8A", subjects: [] });
  await teacher.openClass("8A", "Add subject");
  await teacher.field("Subject name").fill("ART");
  await teacher.whileStorageIsBusy(() => teacher.tap("Add Art", "Add Art", "Add", "Add Math"));
  await teacher.field("Subject name").clear();
  await teacher.tap("Done");
  await expect(page.getByRole("radio")).toHaveText([/Art/, /Math/]);
});

test("every move counts, and one past the end does nothing", async ({ teacher, page }) => {
  await teacher.openClass("7B", "Actions for Math", "Reorder");
  await teacher.whileStorageIsBusy(() =>
    teacher.tap("Move Music up", "Move Music up", "Move Music up", "Move Math down"),
  );
  await teacher.tap("Close");
  await expect(page.getByRole("radio")).toHaveText([/Music/, /Art/, /Math/]);
});

test("Save counts straight after Keep my marks", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.openCheck();
  await teacher.tapSeats(1);
  await teacher.settle();
  await teacher.relaunch();
  await teacher.openClass("7B", "History", "Actions for Math, 4 March 2025", "Delete");
  await teacher.sees("Delete this record?");
  await teacher.tap("Delete", "Back", "Back", /^Unfinished check/);
  await teacher.sees("It has been moved or deleted");
  await teacher.whileStorageIsBusy(() => teacher.tap("Keep my marks", "Save"));
  await teacher.sees("Math 27/28");
});

test("a list copied straight after a hand-in leaves that item out", async ({
  teacher,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await teacher.saveCheck([3, 9]);
  await teacher.tap(/^Still owed in/);
  await teacher.whileStorageIsBusy(async () => {
    await teacher.item(/^Seat 9/).click();
    await teacher.tap("Copy the list");
  });
  await teacher.sees("Copied");
  expect((await teacher.clipboard()).split("\n").slice(1)).toEqual(["Seat 3: Math (4 Mar)"]);
});

import { expect, test } from "./support/test";

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass();
});

test("saving with no mark asks first, and the toast names a date that is not today", async ({
  teacher,
}) => {
  await teacher.openClass("7B", "Previous day", "Check", "Save");
  await teacher.sees("Save with no marks?");
  await teacher.tap("Cancel", "Back");
  await teacher.sees("Not checked yet");
  await teacher.tap("Check", "Save", "Save anyway");
  await teacher.sees("Saved 7B · Math · Mon, 3 March: 0/28 (0%)");
});

test("marks kept for later open as unsaved, and the saved ones are one tap away", async ({
  teacher,
}) => {
  await teacher.saveCheck([4, 5, 6]);
  await teacher.tap(/^Check 7B Math/, "Mark all submitted", "Back", "Keep for later");
  await teacher.sees("Unfinished check");
  await teacher.tap("Check 7B Math 25/28");
  await teacher.sees("28/28", "These marks are unsaved", "Saved: 25/28 (89%)");
  await teacher.tap("Use saved marks");
  await teacher.sees("These marks are saved", "Not submitted 4, 5, 6");
  await teacher.tap("Back");
  await teacher.isHome();
  await expect(teacher.text("Unfinished check")).toBeHidden();
});

test("the overwrite question names the change, and Back just after it leaves no question", async ({
  teacher,
  page,
}) => {
  await teacher.saveCheck([5]);
  await teacher.openClass("7B", "History", /^Math, 4 March/, /^Seat 5,/, /^Seat 5,/, "Save");
  await teacher.sees(/^Seat 5: not submitted → late$/);
  await teacher.whileStorageIsBusy(() => teacher.tap("Overwrite", /^Seat 1,/, "Back"));
  await expect(teacher.heading("History")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await teacher.tap("Back", "Back");
  await teacher.sees("Math 27/28");
  await expect(teacher.text("Unfinished check")).toBeHidden();
});

test("a seat tapped while the marks are being discarded does not bring them back", async ({
  teacher,
}) => {
  await teacher.tap(/^Check 7B Math/, /^Seat 1,/, "Back");
  await teacher.whileStorageIsBusy(() => teacher.tap("Discard", /^Seat 2,/));
  await teacher.relaunch();
  await teacher.settle();
  await expect(teacher.text("Unfinished check")).toBeHidden();
});

test("a moved record takes its draft along, and asks before that replaces another", async ({
  teacher,
}) => {
  await teacher.saveCheck([4]);
  await teacher.openClass("7B", "Check", /^Seat 4,/, "Back", "Keep for later");
  await teacher.tap("Previous day", "Check", /^Seat 1,/, "Back", "Keep for later");
  await teacher.tap("History", /^Actions for Math/, /^Move/);
  await teacher.sees("Math, 4 March 2025 · 27/28");
  await teacher.tap("Previous day", "Move");
  await teacher.sees("Math, 3 March 2025 already has an unfinished check");
  await teacher.tap("Replace", "Back", "Back");
  await expect(teacher.page.getByText("Unfinished check")).toHaveCount(1);
  await teacher.tap("Unfinished check 7B · Math · Mon, 3 March", "Save");
  await teacher.sees("Overwrite the saved record?", "Seat 4: not submitted → submitted");
});

test.describe("on a small phone with many subjects", () => {
  test.use({ viewport: { width: 360, height: 560 } });

  test("Move keeps its button in view, and Export starts from its month and scrolls to its error", async ({
    teacher,
  }) => {
    const subjects = [..."ABCDEFGHIJ"].map((letter) => `Studies of kind ${letter}WW`);
    await teacher.addClass({ name: "8A", subjects });
    await teacher.openClass(
      "8A",
      "Check",
      "Mark all submitted",
      "Save",
      "History",
      /^Actions for/,
      /^Move/,
    );
    await expect(teacher.button("Move")).toBeInViewport({ ratio: 1 });

    await teacher.tap("Close", "Export", "Previous month");
    await teacher.radio("Custom range").click();
    await teacher.sees(/^1 February 2025/, "28 February 2025");
    await teacher.pickDay("Start date", "2025-03-09");
    await teacher.radio(subjects.at(-1)).click();
    const error = teacher.text("The start date must be on or before");
    await expect(error).not.toBeInViewport();
    await teacher.tap("Export CSV");
    await expect(error).toBeInViewport({ ratio: 1 });
  });
});

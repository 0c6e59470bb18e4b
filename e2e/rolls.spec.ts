import { expect, test } from "./support/test";

test.beforeEach(({ teacher }) => teacher.open());

test("a roll with gaps is set in two touches and a line, and its empty rows fold when marking", async ({
  teacher,
  page,
}) => {
  await teacher.tap("New class");
  await teacher.field("Class name").fill("3-1");
  await teacher.field("Subject name").fill("Math");
  await teacher.tap("Type the roll");
  await expect(teacher.field("Seat numbers")).toHaveValue("1-30");
  await expect.poll(() => page.evaluate("getSelection().toString()")).toBe("1-30");
  await page.keyboard.type("1-12, 41-52");
  await teacher.tap("Apply");
  await expect(teacher.field("Student count")).toHaveValue("52");
  expect((await teacher.seat(15).boundingBox()).height).toBeGreaterThanOrEqual(44);

  await teacher.tap("Save");
  await expect(teacher.button("3-1 24 students · 52 seats")).toBeVisible();
  await teacher.openCheck("3-1 Math");
  const [first, folded, last] = await Promise.all(
    [1, 15, 50].map((seat) => teacher.seat(seat).boundingBox()),
  );
  expect([folded.height, folded.x, last.x]).toEqual([20, first.x, first.x]);
  await teacher.tapSeats(12, 41, 52);
  await expect(teacher.seats("submitted")).toHaveText([/12/, /41/, /52/]);
});

test("a roll that cannot be read says why and keeps its text", async ({ teacher }) => {
  await teacher.tap("New class");
  await teacher.field("Student count").fill("٢٥");
  await teacher.tap("Type the roll");
  await expect(teacher.field("Seat numbers")).toHaveValue("1-25");
  await teacher.field("Seat numbers").fill("1-13, 51-63");
  await teacher.tap("Apply");
  await teacher.sees("63 is above 60");
  await expect(teacher.field("Seat numbers")).toHaveValue("1-13, 51-63");
});

test("Save scrolls to the first error, and brings the saved class into view", async ({
  teacher,
  page,
}) => {
  await page.goto("/?sample=year");
  await teacher.tap("New class");
  await teacher.field("Student count").fill("60");
  await teacher.field("Subject name").fill("x".repeat(21));
  await teacher.radio("red").click();
  await teacher.tap("Save");
  await expect(teacher.text("Enter a class name")).toBeInViewport();
  await teacher.field("Class name").fill("13Z");
  await teacher.tap("Save");
  await expect(teacher.text("at most 20 characters")).toBeInViewport();
  await teacher.tap("Back", "Discard");

  await teacher.openClass("7B", "Edit class", "Class actions", /^Duplicate/);
  await teacher.field("Class name").fill("13Z");
  await teacher.tap("Save");
  await expect(teacher.classCard("13Z")).toBeInViewport({ ratio: 1 });
});

test("Start next year archives the class and puts a fresh one in its place, both or neither", async ({
  teacher,
  page,
}) => {
  await teacher.addClass({ subjects: ["Math", "Art"] });
  await teacher.addClass({ name: "8A" });
  await teacher.saveCheck([4]);
  await teacher.tap(/^Check 7B Math/, /^Seat 4,/, "Back", "Keep for later");
  await teacher.openClass("7B", "Edit class", "Class actions", /^Start next year/);
  await teacher.fault("write");
  await teacher.tap("Save", "Close");
  await teacher.fault("");
  await teacher.tap("Save");
  await expect(page.getByRole("button", { name: /\d+ students/ })).toHaveText([
    /7B30 students/,
    /8A28/,
  ]);
  await expect(teacher.button("Check 7B Math")).toBeVisible();
  await teacher.sees("Archived (1)");

  await teacher.tap(/^Unfinished check 7B \(archived\) · Math/, "Save");
  await expect(page.getByRole("dialog")).toContainText("7B (archived)Overwrite");
  await teacher.tap("Overwrite", "Archived (1)");
  await teacher.openClass("7B", "History");
  await teacher.sees(/^7B \(archived\)$/);
  await teacher.tap("Export");
  expect((await teacher.exportCsv()).name).toBe("7B-(archived)_all-subjects_2025-03.csv");
});

test("the editor's menu settles unsaved edits before it acts", async ({ teacher }) => {
  await teacher.addClass();
  await teacher.openClass(
    "7B",
    "Edit class",
    "One more",
    "Class actions",
    /^Archive/,
    "Keep editing",
  );
  await expect(teacher.text("archived")).toBeHidden();
  await teacher.tap("Class actions", /^Archive/, "Save changes", "Archived (1)");
  await teacher.openClass();
  await teacher.sees("29 students · 31 seats", "This class is archived");
});

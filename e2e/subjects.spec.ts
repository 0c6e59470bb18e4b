import { expect, test } from "./support/test";

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass({ subjects: ["Math", "Art"] });
});

test("a class without subjects leads to adding them, with suggestions", async ({
  teacher,
  page,
}) => {
  await teacher.addClass({ name: "8A", subjects: [] });
  await expect(teacher.button("Add subject to 8A")).toBeVisible();
  await teacher.openClass("8A", "Add subject", "Add Art");
  await teacher.sees("In this class: Art");
  await teacher.field("Subject name").fill("ＡＲＴ");
  await teacher.tap("Add");
  await teacher.sees("There is already a subject called “Art”.");
  await teacher.field("Subject name").fill(" World   History ");
  await teacher.tap("Add");
  await expect(teacher.field("Subject name")).toHaveValue("");
  await teacher.field("Subject name").fill("Music");
  await teacher.tap("Close", "Keep editing", "Done");
  await expect(page.getByRole("radio")).toHaveText([/Art/, /World History/, /Music/]);
});

test("a rename and a new order show through History and Export", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.saveCheck([], { name: "7B Art" });
  await teacher.openClass("7B", "Actions for Math", "Rename");
  await teacher.field("Subject name").fill("Algebra");
  await teacher.tap("Save", "Actions for Algebra", "Reorder", "Move Art up");
  await expect(teacher.button("Move Art up")).toBeDisabled();
  await teacher.tap("Close", "History");
  await expect(teacher.record("Algebra, 4 March")).toBeVisible();
  await teacher.tap("Export");
  expect((await teacher.exportCsv()).rows.map((row) => row[2])).toEqual([
    "Subject",
    "Art",
    "Algebra",
  ]);
});

test("an archived subject leaves the daily lists, stays in History, and comes back", async ({
  teacher,
}) => {
  await teacher.saveCheck();
  await teacher.openClass("7B", "Actions for Math", /^Archive/);
  await teacher.sees("Archived subjects");
  await expect(teacher.radio(/^Math/)).toBeHidden();
  await teacher.tap("Back");
  await teacher.sees(/^Tuesday 4 March$/);
  await teacher.openClass("7B", "History");
  await teacher.radio("Math (archived)").click();
  await teacher.tap("Export");
  expect((await teacher.exportCsv()).name).toBe("7B_Math_2025-03.csv");

  await teacher.tap("Back", "Back", "Actions for Art", "Rename");
  await teacher.field("Subject name").fill("math");
  await teacher.tap("Save", "Actions for Math", "Restore");
  await teacher.sees("There is already a subject called “math”");
  await teacher.tap("Close", "Actions for math", /^Archive/);
  await teacher.sees("Add a subject to start");
  await teacher.tap(/^Actions for Math/, "Restore");
  await expect(teacher.radio(/^Math 28\/28/)).toBeChecked();
});

test("deleting a subject counts its records and takes only those", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.saveCheck([], { name: "7B Art" });
  await teacher.openClass("7B", "Actions for Math", "Delete");
  await teacher.sees("This also deletes its 1 record");
  await teacher.tap("Delete", "History");
  await expect(teacher.records()).toHaveCount(1);
  await expect(teacher.record("Art")).toBeVisible();
});

import { expect, test } from "./support/test";

const cards = (teacher) => teacher.page.getByRole("button", { name: /\d+ students?/ });
const rowLength = (teacher) =>
  teacher
    .seats()
    .evaluateAll(
      (seats) =>
        seats.filter(
          (seat) => seat.getBoundingClientRect().y === seats[0].getBoundingClientRect().y,
        ).length,
    );

test.beforeEach(({ teacher }) => teacher.open());

test("six classes get the same three subjects, each typed once", async ({ teacher }) => {
  await teacher.addClass({ name: "1A", vacant: [], subjects: ["Math", "English", "Science"] });
  for (const name of ["2A", "3A", "4A", "5A", "6A"]) {
    await teacher.tap("New class");
    await teacher.field("Class name").fill(name);
    await teacher.tap("Add Math", "Add English", "Add Science", "Save");
  }
  await expect(teacher.page.getByRole("button", { name: /^Check / })).toHaveCount(18);
});

test("the editor steps the count, and keeps the layout and colour for every grid", async ({
  teacher,
}) => {
  await teacher.addClass();
  await teacher.openClass("7B", "Edit class");
  await teacher.sees("2/30", "28 students · 30 seats");
  await teacher.tap("One more", "One more", "One fewer");
  await teacher.sees("29 students · 31 seats");
  await teacher.radio("7").click();
  await teacher.radio("red").click();
  expect(await rowLength(teacher)).toBe(7);
  await teacher.tap("Save", "Check");
  await teacher.sees("0/29");
  expect(await rowLength(teacher)).toBe(7);
  await teacher.tap("Back", "Edit class");
  await expect(teacher.radio("red")).toBeChecked();
});

test("a duplicate has the count, layout and subjects, and no records or vacancies", async ({
  teacher,
}) => {
  await teacher.addClass({ count: "33", subjects: ["Math", "Art"] });
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class");
  await teacher.radio("5").click();
  await teacher.tap("Save", "Edit class", "Class actions", /^Duplicate/);
  await teacher.sees(/^33 students$/);
  await expect(teacher.radio("5")).toBeChecked();
  await teacher.field("Class name").fill("7C");
  await teacher.tap("Save");
  await expect(teacher.button("Check 7C Math")).toBeVisible();
  await teacher.sees("1 checked");
});

test("classes move up and down, and stay so", async ({ teacher }) => {
  for (const name of ["A", "B", "C"]) await teacher.addClass({ name, vacant: [], subjects: [] });
  await teacher.tap("Reorder", "Move C up");
  await expect(teacher.button("Move B down")).toBeDisabled();
  await teacher.tap("Move A down");
  await expect(teacher.button("Move C up")).toBeDisabled();
  await teacher.relaunch();
  await expect(cards(teacher)).toHaveText([/C30/, /A30/, /B30/]);
});

test("an archived class keeps its history, frees its name, and can be restored", async ({
  teacher,
}) => {
  await teacher.addClass();
  await teacher.saveCheck([4]);
  await teacher.openClass("7B", "Edit class", "Class actions", /^Archive/);
  await teacher.isHome();
  await expect(cards(teacher)).toHaveCount(0);
  await teacher.page.clock.setSystemTime("2025-09-01T08:00:00+08:00");
  await teacher.relaunch();
  await teacher.addClass({ name: "７ｂ", subjects: [] });

  await teacher.tap("Archived (1)");
  await teacher.openClass("7B", "History");
  await expect(teacher.record("Math, 4 March")).toContainText("27/28");
  await teacher.tap("Export");
  expect((await teacher.exportCsv()).rows).toHaveLength(2);

  await teacher.tap("Back", "Back", "Restore");
  await teacher.sees("There is already a class called “７ｂ”");
  await teacher.tap("Close", "Edit class");
  await teacher.field("Class name").fill("8B");
  await teacher.tap("Save", "Restore");
  await teacher.sees("Restored 8B");
  await teacher.relaunch();
  await expect(cards(teacher)).toHaveCount(2);
});

test("deleting a class counts what goes with it, and offers Archive instead", async ({
  teacher,
}) => {
  await teacher.addClass({ subjects: ["Math", "Art"] });
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class", "Class actions", "Delete");
  await teacher.sees("its 2 subjects and 1 record");
  await teacher.tap("Archive instead", "Archived (1)");
  await teacher.openClass("7B", "Edit class", "One more", "Class actions", "Delete");
  await teacher.sees("Delete 7B?");
  await teacher.tap("Delete");
  await teacher.sees("Add your first class");
});

test("leaving the editor with unsaved changes asks first", async ({ teacher }) => {
  await teacher.tap("New class", "Back", "New class");
  await teacher.field("Class name").fill("7B");
  await teacher.tap("Back", "Keep editing");
  await expect(teacher.field("Class name")).toHaveValue("7B");
  await teacher.tap("Back", "Discard");
  await teacher.sees("Add your first class");
});

test("the editor takes input as teachers type it", async ({ teacher }) => {
  await teacher.addClass({ name: "  7B ", count: "３０" });
  await expect(teacher.button("7B 28 students · 30 seats")).toBeVisible();
  await teacher.tap("New class");
  await teacher.field("Class name").fill("７Ｂ");
  await teacher.sees("There is already a class called “7B”.");
  await teacher.field("Class name").fill("👩‍🏫".repeat(30) + "𠮷");
  await teacher.sees("31/30", "at most 30 characters");
  await expect(teacher.field("Class name")).toHaveValue("👩‍🏫".repeat(30) + "𠮷");

  const name = "👩‍🏫".repeat(29) + "𠮷";
  await teacher.field("Class name").fill(name);
  await teacher.tapSeats(3);
  await teacher.field("Student count").fill("3e1");
  await teacher.tap("Save");
  await teacher.sees("Enter a whole number from 1 to 60.");
  await teacher.field("Student count").fill("030");
  await teacher.tap("Save");
  await expect(teacher.button(`${name} 29 students · 30 seats`)).toBeVisible();
});

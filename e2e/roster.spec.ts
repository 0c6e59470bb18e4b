import { expect, test } from "./support/test";

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass();
});

test("vacancies above the count are dropped on Save, not while typing", async ({ teacher }) => {
  await teacher.openClass("7B", "Edit class");
  await teacher.field("Student count").fill("3");
  await teacher.sees(/^3 students$/);
  await teacher.field("Student count").fill("35");
  await teacher.sees("33 students · 35 seats");
  await teacher.field("Student count").fill("20");
  await teacher.tap("Save", "Edit class");
  await teacher.field("Student count").fill("30");
  await expect(teacher.seats("vacant")).toHaveText(["12"]);
});

test("a lower count names the seats and records, and changes no record", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class");
  await teacher.field("Student count").fill("25");
  await teacher.tap("Save");
  await teacher.sees("seats 26, 28–30 in 1 saved record. Saved records are kept as they are");
  await teacher.tap("Change roster");
  await teacher.sees("24 students · 25 seats", "28/28 (100%) · Everyone");
});

test("a higher count adds no seat to a record until Use current roster", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class", "One more", "Save", "Check");
  await teacher.sees("differs from the class’s at seat 31");
  await expect(teacher.seats()).toHaveCount(30);
  await teacher.tap("Use current roster", "Save", "Overwrite");
  await teacher.sees("28/29 (97%) · Not submitted 31");
});

test("Use current roster names the marks that it drops, and can be undone", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class", "Seat 5, active", "Save", "Check");
  await teacher.tap("Use current roster");
  await teacher.sees("This drops the marks for seat 5 (submitted).");
  await teacher.tap("Drop marks");
  await teacher.sees("27/27");
  await teacher.tap("Undo");
  await expect(teacher.seat(5)).toHaveAccessibleName("Seat 5, submitted");
});

test("at least one seat stays active", async ({ teacher }) => {
  await teacher.openClass("7B", "Edit class");
  await teacher.field("Student count").fill("1");
  await teacher.tap("Seat 1, active", "Save");
  await teacher.sees("Keep at least one seat active.");
});

test("making a seat active again mentions the student who had it", async ({ teacher }) => {
  await teacher.saveCheck();
  await teacher.openClass("7B", "Edit class", "Seat 5, active", "Seat 12, vacant", "Save");
  await teacher.tap("Edit class", "Seat 5, vacant", "Save");
  await teacher.sees(
    "marks for seat 5. If someone new sits there, exports will show both students",
  );
});

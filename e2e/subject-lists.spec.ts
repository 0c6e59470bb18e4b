import { newId } from "@desktally/core/entities";
import { openAccount } from "../tests/support/account";
import { expect, test } from "./support/test";

const subjectsOn = (page) => page.getByRole("radio");

test.beforeEach(async ({ teacher }) => {
  await teacher.open();
  await teacher.addClass();
});

test("a pasted list adds each subject, and commas are asked about", async ({ teacher, page }) => {
  await teacher.tap("New class");
  await teacher.field("Class name").fill("8A");
  await teacher.field("Subject name").fill("Math\nEnglish\tArt\n");
  await teacher.tap("Add");
  await teacher.field("Subject name").fill("Math, set 2");
  await teacher.tap("Save", "Add one subject");

  await teacher.openClass("8A", "Add subject");
  await teacher.field("Subject name").fill("國語、數學、art");
  await teacher.tap("Add", "Cancel", "Done", "Add 3 subjects");
  await expect(subjectsOn(page)).toHaveText([
    /Math/,
    /English/,
    /Art/,
    /Math, set 2/,
    /國語/,
    /數學/,
  ]);
});

test("the name of an archived subject offers to restore it", async ({ teacher, page }) => {
  await teacher.saveCheck([4]);
  await teacher.openClass("7B", "Actions for Math", /^Archive/, "Add subject");
  await teacher.field("Subject name").fill("math");
  await teacher.tap("Done");
  await teacher.sees("Restore Math?");
  await teacher.tap("Restore");
  await expect(subjectsOn(page)).toHaveText([/Math27\/28/]);
});

test("a suggestion finishes what was being typed, and typing goes on through a slow write", async ({
  teacher,
  page,
}) => {
  await teacher.tap("New class");
  await teacher.field("Class name").fill("8A");
  await teacher.field("Subject name").fill("Ma");
  await teacher.tap("Add Math", "Remove Math", "Save");
  await teacher.openClass("8A", "Add subject");
  await teacher.field("Subject name").fill("Ma");
  await teacher.tap("Add Math");
  await teacher.whileStorageIsBusy(() => teacher.field("Subject name").pressSequentially("Art\nH"));
  await page.keyboard.type("istory\nMusic\n");
  await teacher.tap("Done");
  await expect(subjectsOn(page)).toHaveText([/Math/, /Art/, /History/, /Music/]);
});

test("a right-to-left name leaves the sentence around it in order, and its export clean", async ({
  teacher,
  page,
}) => {
  const name = "الرياضيات";
  await teacher.addClass({ name: "8A", subjects: [name] });
  await teacher.openClass("8A", "Check", "Mark all submitted", "Save");
  const leftEdges = (node, parts) =>
    parts.map((part) => {
      const range = new Range();
      const at = node.textContent.indexOf(part);
      range.setStart(node.firstChild, at);
      range.setEnd(node.firstChild, at + part.length);
      return range.getBoundingClientRect().left;
    });
  const edges = await page.getByText(/^Saved 8A/).evaluate(leftEdges, [name, "28/28", "100", "%"]);
  expect(edges).toEqual(edges.toSorted((a, b) => a - b));
  await teacher.tap("History", "Export");
  expect((await teacher.exportCsv()).rows[1][2]).toBe(name);
});

test.describe(() => {
  test.use({ withServer: true });

  test("twins from another device are told apart, and can be edited without renaming", async ({
    teacher,
    server,
    page,
  }) => {
    const account = await openAccount(server.url, await teacher.token());
    const [classRoom, subject] = await account.pullAll();
    await account.push(
      { ...classRoom, id: newId(), createdAt: "2025-03-05T00:00:00Z" },
      { ...subject, id: newId() },
    );
    await teacher.comeBack();
    await expect(teacher.button(/^7B \(2\) 28 students/)).toBeVisible();
    for (const name of ["Check 7B Math", "Check 7B Math (2)"])
      await teacher.tap(name, "Mark all submitted", "Save");

    await teacher.openClass(
      "7B",
      "Edit class",
      "One more",
      "Save",
      "Actions for Math (2)",
      "Rename",
      "Save",
    );
    await expect(page.getByRole("dialog")).toBeHidden();
    await teacher.tap("History", "Export");
    expect((await teacher.exportCsv()).rows.map((row) => row[2])).toEqual([
      "Subject",
      "Math",
      "Math (2)",
    ]);
  });
});

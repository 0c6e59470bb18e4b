import { openFingers } from "./support/fingers";
import { expect, test } from "./support/test";

test.use({ hasTouch: true });

const seatNames = (app) => app.seats().evaluateAll((seats) => seats.map((seat) => seat.ariaLabel));

for (const ms of [80, 400]) {
  /** Returns `twice(...names)`, and `overGrid(taps, answer)`, which also checks that no seat changes. */
  async function doubleTapper(app) {
    const fingers = await openFingers(app.page);
    async function twice(...names) {
      for (const name of names) await fingers.doubleTap(app.button(name), ms);
    }
    async function overGrid(taps, answer) {
      await expect(app.seat(1)).toBeVisible();
      const before = await seatNames(app);
      await twice(...taps, answer);
      await expect(app.page.getByRole("dialog")).toBeHidden();
      expect(await seatNames(app), String(answer)).toEqual(before);
    }
    return { twice, overGrid };
  }

  test.describe(`a second tap after ${ms} ms`, () => {
    test.beforeEach(async ({ teacher }) => {
      await teacher.open();
      await teacher.addClass({ count: "60", vacant: [], subjects: ["Math", "Art"] });
    });

    test("on any answer over Check changes no seat", async ({ teacher }) => {
      const { twice, overGrid } = await doubleTapper(teacher);
      const endsAtHome = async (score) => {
        await teacher.sees(`Math ${score}`);
        await teacher.settle();
        await expect(teacher.text("Unfinished check")).toBeHidden();
      };
      await twice(/^Check 7B Math/);
      await overGrid(["Save"], "Cancel");
      await twice("Save", "Save anyway");
      await endsAtHome("0/60");

      await teacher.tap(/^Check 7B Math/, /^Seat 1,/);
      await overGrid(["Save"], "Cancel");
      await overGrid(["Back"], "Keep editing");
      await overGrid([/^Not submitted/], "Close");
      await twice("Save", "Overwrite");
      await endsAtHome("1/60");

      await teacher.tap(/^Check 7B Math/, /^Seat 2,/);
      await twice("Back", "Keep for later", /^Unfinished check/);
      await expect(teacher.seats("not submitted")).toHaveCount(58);
      await twice("Back", "Discard");
      await endsAtHome("1/60");
    });

    test("on any answer about a changed record or roster changes no other seat", async ({
      teacher,
    }) => {
      const { twice, overGrid } = await doubleTapper(teacher);
      await teacher.saveCheck();
      await teacher.openClass("7B", "Edit class", "Seat 1, active", "Save", "Check");
      await overGrid(["Use current roster"], "Cancel");
      await twice("Use current roster", "Drop marks");
      await teacher.sees("59/59");
      await teacher.tap("Back", "Keep for later", "History", /^Actions for Math/, "Delete");
      await teacher.sees("Delete this record?");
      await teacher.tap("Delete", "Back", "Check");
      await twice("Decide later");
      await overGrid(["Save"], "Decide later");
      await teacher.tap("Back", "Keep for later", "Check");
      await twice("Keep my marks");
      await expect(teacher.seats("submitted")).toHaveCount(59);
    });

    test("on anything over the editor's grid changes no seat", async ({ teacher, page }) => {
      const { twice, overGrid } = await doubleTapper(teacher);
      await teacher.saveCheck();
      await teacher.openClass("7B", "Edit class", "One fewer");
      await overGrid(["Save"], "Cancel");
      await overGrid(["Back"], "Keep editing");
      await overGrid(["Class actions"], "Close");
      await overGrid(["Class actions", /^Archive/], "Keep editing");
      await overGrid(["Type the roll"], "Close");
      await overGrid(["Type the roll"], "Apply");
      await twice("Save", "Change roster");
      await teacher.sees(/^59 students$/);
      await teacher.tap("Edit class");
      await overGrid(["Class actions", "Delete"], "Cancel");
      await twice("Class actions", /^Duplicate/);
      await overGrid([], "Remove Math");
      await expect(page.getByRole("button", { name: /^Remove/ })).toHaveText([/Art/]);
      await overGrid([], "Add Math");
    });

    test("on Check, in History and on Export CSV does nothing more", async ({ teacher, page }) => {
      const { twice } = await doubleTapper(teacher);
      await teacher.saveCheck([], { name: "7B Art" });
      await teacher.openClass();
      await twice("Check");
      await teacher.sees("0/60");
      await teacher.tap("Mark all submitted", "Save", "History");
      await twice(/^Actions for Math/, /^Move/, /^Date:/);
      await page.locator("input[type=date]").fill("2025-03-03");
      await twice("Done");
      await teacher.sees("Move record");
      await twice("Close", "Actions for Math, 4 March 2025", "Delete", "Delete");
      await expect(teacher.records()).toHaveCount(1);

      const downloads = [];
      page.on("download", (download) => downloads.push(download));
      await twice("Export", "Export CSV");
      await teacher.settle();
      await teacher.tap("Back");
      expect(downloads).toHaveLength(1);
    });

    test.describe(() => {
      test.use({ withServer: true });

      test("in a helper session rejects one student, and changes no seat on either phone", async ({
        teacher,
        newHelper,
        page,
      }) => {
        const code = await teacher.startSession();
        const [first, helper] = [await newHelper("Red phone"), await newHelper()];
        await helper.page.clock.install();
        await helper.page.reload();
        for (const phone of [first, helper]) {
          await phone.join(code);
          await teacher.sees(await phone.safetyCode());
        }
        await (
          await openFingers(page)
        ).doubleTap(page.getByRole("button", { name: "Reject" }).first(), ms);
        await teacher.tap("Approve");

        const student = await doubleTapper(helper);
        await helper.tap("Mark all submitted");
        await student.overGrid(["Back"], "Keep counting");
        await student.overGrid(["Submit"], "Keep counting");
        await student.twice("Submit", "Submit count");
        await teacher.sees("Review helper result", "60/60");
        await (await doubleTapper(teacher)).overGrid(["Discard"], "Cancel");
      });
    });
  });
}

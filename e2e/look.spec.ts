import { deletionOf, openAccount } from "../tests/support/account";
import { expect, test } from "./support/test";
import { inEveryLook } from "./support/tour";

inEveryLook((inspect) => {
  /** Taps, waits for a text that only the next screen has, and inspects that screen. */
  const guide = (app) => async (name, taps, text) => {
    await app.tap(...taps);
    await app.sees(text);
    await inspect(app.page, name);
  };

  test("a new teacher's screens are accessible and fit", async ({ teacher }) => {
    const visit = guide(teacher);
    await teacher.open();
    await visit("new-home", [], "Add your first class");
    await visit("new-editor", ["New class", "Save"], "Enter a class name.");
    await teacher.field("Class name").fill("7B");
    await visit("new-discard", ["Back"], "Discard unsaved changes?");
    await visit("new-detail", ["Keep editing", "Save", /^7B \d/], "Add a subject to start");
    await visit("new-owed", [/^Still owed/], "Nothing is owed");
    await visit("new-history", ["Back", "History"], "No records this month");
    await teacher.radio("By seat").click();
    await visit("new-by-seat", [], "No records this month");
    await teacher.fault("read");
    await visit("new-unread", ["Previous month"], "Could not read your records");
    await teacher.fault("");
    await visit("new-subject", ["Back", "Add subject", "Add"], "Enter a subject name.");
    await visit("new-date", ["Close", /^Date:/], "Done");
    await visit(
      "new-archive",
      ["Close", "Edit class", "Class actions", /^Archive/, "Archived (1)"],
      "Archived classes",
    );
    await visit("new-archived", [/^7B Archived/], "This class is archived");
    await visit("new-settings", ["Back", "Back", "Settings"], "Sync off");
    await teacher.fault("open");
    await teacher.page.reload();
    await visit("new-unopened", [], "Could not open your records");
  });

  test("a school year's screens are accessible and fit", async ({ teacher }) => {
    const visit = guide(teacher);
    await teacher.open({ sample: "year" });
    await teacher.saveCheck([4, 17, 23]);
    await teacher.saveCheck([], { name: "8A Math" });
    await teacher.relaunch();
    await visit("year-home", [], "2 checked");
    await teacher.tap(/^Check 7B English/, "Mark all submitted");
    await teacher.tapSeats(9, 20, 20);
    await teacher.holdSeats(4, 17, 23);
    await visit("year-check", [], "23/28");
    await teacher.settle();
    await teacher.relaunch();
    await visit("year-unfinished", [], "Unfinished check");
    await visit("year-check-60", [/^Check 10D Math/, /^Seat 2,/], "1/60");
    await visit("year-detail", ["Undo", "Back", /^7B \d/], "Not checked yet");
    await visit("year-subject-menu", ["Actions for Math"], "Rename");
    await visit("year-reorder", ["Reorder"], "Reorder subjects");
    await visit("year-editor", ["Close", "Edit class"], "28 students · 30 seats");
    await visit("year-delete", ["Class actions", "Delete"], "Delete 7B?");
    await visit("year-history", ["Cancel", "One more", "Save", "History"], "March 2025");
    await visit("year-old-roster", [/^Math, 3 March/], "Use current roster");
    await visit("year-move", ["Back", /^Actions for Math, 4/, /^Move/], "Move record");
    await teacher.tap("Close", "Export");
    await teacher.radio("Custom range").click();
    await visit("year-export", [], "The file will hold");
  });

  test("chasing homework and typing a roll are accessible and fit", async ({ teacher }) => {
    const visit = guide(teacher);
    await teacher.open({ sample: "year", at: "2025-03-21T08:00:00+08:00" });
    await teacher.saveCheck([3, 24]);
    await teacher.relaunch();
    await teacher.tap(/^Still owed in 7B/);
    await teacher.item("Seat 3,").first().click();
    await expect(teacher.item("Seat 3,").first()).toBeChecked();
    await visit("owed", [], /^30 days \(\d/);
    await visit("owed-seat", ["Seat 9"], "handed in");
    await visit("owed-by-day", ["Close", "Back", /^7B \d/, "History"], "Thursday 20 March");
    await teacher.radio("By seat").click();
    await visit("owed-by-seat", [], "on time");
    await visit("roll-menu", ["Back", "Edit class", "Class actions"], "Start next year");
    await teacher.tap(/^Start next year/, "Type the roll");
    await teacher.field("Seat numbers").fill("1-12, 41-52");
    await visit("roll-typed", [], "24 students · 52 seats");
    await teacher.tap("Apply");
    await teacher.field("Subject name").fill("Art\nMusic, set 2");
    await visit("roll-editor", [], "2 subjects");
    await visit("roll-commas", ["Save"], "How many subjects?");
    await teacher.tap("Add 2 subjects", "Check 7B Math", "Mark all submitted");
    await teacher.tapSeats(7, 7, 50, 50);
    await teacher.tap(
      "Save",
      "Check 7B English",
      "Mark all submitted",
      "Save",
      /^Check 7B English/,
    );
    await teacher.holdSeats(4, 44);
    await visit("roll-leaving", ["Back"], "Keep for later");
    await teacher.relaunch();
    await visit("roll-check", [/^Unfinished check/], "These marks are unsaved");
  });

  test.describe(() => {
    test.use({ withServer: true });

    test("sync and a helper session are accessible and fit", async ({
      teacher,
      newHelper,
      server,
    }) => {
      const helper = await newHelper("The classroom’s spare tablet, number 12");
      const [visit, visitHelper] = [guide(teacher), guide(helper)];
      await teacher.open();
      await visit("sync-first", [], "Use a recovery key");
      await visit("sync-use-key", ["Use a recovery key", "Restore"], "That is not a recovery key");
      await teacher.tap("Close");
      await teacher.addClass();
      await teacher.saveCheck([4, 17]);
      await teacher.relaunch();
      await visit("sync-settings", ["Settings"], "Up to date");
      await visit("sync-key", [/^Show recovery key/], "Your recovery key");
      await server.stop();
      await visit(
        "session-unreachable",
        ["Close", "Back", /^7B \d/, "Helper session"],
        "cannot be reached",
      );
      await server.start();
      await visit("session-open", ["Try again", "Start"], "scan this or type the code");

      await visitHelper("helper-join", ["Join"], "Enter the six digits");
      await helper.join(await teacher.code());
      await visitHelper("helper-waiting", [], "Show your teacher this safety code");
      await visit("session-request", [], "Approve");
      await visit("session-counting", ["Approve"], "Counting…");
      helper.line.cut();
      await visit("session-gone", [], "has disconnected");
      helper.line.mend();
      await helper.sees(/^Connected$/);
      await visitHelper("helper-count", ["Mark all submitted", /^Seat 9,/], "27/28");
      await visitHelper("helper-submit", ["Submit"], "Submit this count?");
      await visitHelper("helper-done", ["Submit count"], "Your teacher has the count");
      await visit("session-review", [], "3 differences");
      await visit("session-waiting", ["Back", "Helper session"], "A count is waiting");
      await visit("sync-home", ["Back", "Back"], "Keep your recovery key");
      await visitHelper(
        "helper-no-camera",
        ["Disconnect", "Scan QR code"],
        "camera is not available",
      );

      // Another device deletes the class, and the app hears of it on returning to the front.
      const account = await openAccount(server.url, await teacher.token());
      const items = await account.pullAll();
      const classRoom = items.find(({ kind }) => kind === "class");
      await account.push(deletionOf(classRoom, []));
      await teacher.comeBack();
      server.switches.status = 401;
      await teacher.comeBack();
      await visit("sync-stopped", [], "The class 7B was kept");
      server.switches.status = null;
      await teacher.relaunch();
      await teacher.openClass();
      await account.push(deletionOf(classRoom, items, 2));
      await teacher.comeBack();
      await visit("sync-deleted", [], "This class has been deleted");
      await visit("session-deleted", ["Back", /^Review helper result/], "Math has been deleted");
    });
  });

  test("30 classes of 12 subjects with the longest names fit", async ({ teacher }) => {
    const visit = guide(teacher);
    await teacher.open({ sample: "crowded" });
    await visit("long-home", [], "still owed");
    await visit("long-reorder", ["Reorder"], "Reorder classes");
    await visit("long-detail", ["Close", /^1 International/, "Next day"], "Not checked yet");
    await visit("long-check", ["Check"], "0/60");
    await visit("long-history", ["Back", "History"], "March 2025");
    await visit("long-export", ["Export"], "The file will hold");
    await visit(
      "long-copy",
      ["Back", "Back", "Edit class", "Class actions", /^Duplicate/],
      "Subject name",
    );
  });
});

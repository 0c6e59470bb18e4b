import { openAccount } from "../tests/support/account";
import { expect, test } from "./support/test";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const morningOf = (day) => `2025-03-0${day}T08:00:00+08:00`;

test("a school week with an absence and late books takes few touches", async ({
  teacher,
  page,
}) => {
  test.slow();
  await teacher.open({ at: morningOf(3) });
  await teacher.addClass({ subjects: ["Math", "English", "Science"] });
  const missing = {
    "3 Math": [9],
    "4 English": [3],
    "5 Math": [9],
    "6 Science": [9],
    "7 Math": [3, 24],
  };
  for (const day of [3, 4, 5, 6, 7]) {
    await page.clock.setSystemTime(morningOf(day));
    await teacher.comeBack();
    for (const subject of ["Math", "English", "Science"]) {
      await teacher.tap(`Check 7B ${subject}`, "Mark all submitted");
      // Seat 22 is away on Wednesday and Thursday.
      if ((day === 5 || day === 6) && subject === "Math") await teacher.tapSeats(22, 22);
      else if (day === 5 || day === 6) await teacher.tap("Excuse 22, as in Math");
      await teacher.holdSeats(...(missing[`${day} ${subject}`] ?? []));
      await teacher.tap("Save");
      await teacher.isHome();
    }
  }
  await teacher.sees("Friday 7 March · 3 checked", "6 still owed · seats 3, 9, 24");

  const line = /^Still owed in 7B/;
  const jobs = {
    async see() {
      await teacher.tap(line);
      await expect(page.getByRole("radio")).toHaveText(["Today (2)", "7 days (6)", "30 days (6)"]);
      await expect(teacher.item(/^Seat 9,/)).toHaveText([
        /Math, Mon 3/,
        /Math, Wed 5/,
        /Science, Thu 6/,
      ]);
    },
    async copy() {
      await teacher.tap(line, "Copy the list");
      await teacher.sees("Copied");
      expect((await teacher.clipboard()).split("\n")).toEqual([
        "7B · Still owed · 1 March to 7 March 2025",
        "Seat 3: Math (7 Mar), English (4 Mar)",
        "Seat 9: Math (3 Mar, 5 Mar), Science (6 Mar)",
        "Seat 24: Math (7 Mar)",
      ]);
    },
    async threeBooks() {
      await teacher.tap(line);
      for (const name of ["Seat 3, English", "Seat 9, Math, Mon 3", "Seat 24, Math"])
        await teacher.item(name).click();
      await teacher.sees("7B · 3 items, 2 seats");
      await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(3);
    },
    async returningStudent() {
      await teacher.tap(line, "All in, seat 22");
      await expect(page.getByRole("checkbox", { name: "Seat 22,", checked: true })).toHaveCount(6);
    },
    async monthOfOneWhoOwes() {
      await teacher.tap(line, "Seat 9");
      await teacher.sees("7B · March 2025 · 15 checks", "80%", "87%", "2 not submitted · 1 late");
    },
    async monthOfAnyone() {
      await teacher.openClass("7B", "History");
      await teacher.radio("By seat").click();
      await teacher.tap(/^Seat 22 · All 15 on time/);
      await teacher.sees("handed in");
    },
    async totalsAsFile() {
      await teacher.openClass("7B", "History", "Export");
      await teacher.radio("By seat").click();
      const { name, rows } = await teacher.exportCsv();
      expect([name, rows.length]).toEqual(["7B_all-subjects_2025-03_by-seat.csv", 1 + 4 * 30]);
      expect(rows[9].slice(4).join()).toBe("9,active,15,12,1,0,2,80,87");
    },
  };
  const touches = {};
  for (const [name, job] of Object.entries(jobs)) touches[name] = await teacher.touchesFor(job);
  expect(touches).toEqual({
    see: 1,
    copy: 2,
    threeBooks: 4,
    returningStudent: 2,
    monthOfOneWhoOwes: 2,
    monthOfAnyone: 4,
    totalsAsFile: 5,
  });
});

test.describe(() => {
  test.beforeEach(async ({ teacher }) => {
    await teacher.open();
    await teacher.addClass({ subjects: ["Math", "Art"] });
  });

  test("a tick keeps its place and can be taken back, and Class detail always leads in", async ({
    teacher,
  }) => {
    await teacher.saveCheck([4]);
    await teacher.tap(/^Still owed in 7B/);
    const item = teacher.item("Seat 4, Math");
    const box = await item.boundingBox();
    for (const checked of [true, false, true]) {
      await item.click();
      await expect(item).toBeChecked({ checked });
      expect(await item.boundingBox()).toEqual(box);
    }
    await teacher.tap("Back");
    await expect(teacher.button(/^Still owed/)).toBeHidden();
    await teacher.openClass();
    await teacher.sees("27/28 (96%) · Late 4");
    await teacher.tap(/^Still owed/);
    await teacher.sees("Nothing is owed");
  });

  test("All in takes back only what it ticked itself", async ({ teacher, page }) => {
    for (const name of ["7B Math", "7B Art"]) await teacher.saveCheck([9], { name });
    await teacher.tap(/^Still owed in 7B/);
    const ticked = page.getByRole("checkbox", { checked: true });
    await teacher.item("Math").click();
    for (const subjects of [[/Math/], [/Math/, /Art/]]) {
      await expect(ticked).toHaveText(subjects);
      await teacher.tap("All in, seat 9");
    }
    await expect(ticked).toHaveText([/Math/]);
    await teacher.item("Art").click();
    await expect(teacher.button("All in, seat 9")).toBeDisabled();
  });

  test("a seat's sheet copies that seat alone, under a toast that shows, and opens its records", async ({
    teacher,
    page,
  }) => {
    await teacher.saveCheck([4, 5]);
    await teacher.tap(/^Still owed in 7B/, "Seat 4", "Copy");
    await expect(page.getByRole("dialog").getByRole("status")).toHaveText("Copied");
    expect(await teacher.clipboard()).toBe(
      "Seat 4 · 7B · March 2025 · 1 check\n0% on time · 0% handed in\n1 not submitted\nMath, 4 Mar: not submitted",
    );
    await teacher.tap("Math, 4 Mar: not submitted");
    await teacher.sees("Not submitted 4, 5");
  });

  test("an absence carries over in one undo step, and moves no seat", async ({ teacher }) => {
    await teacher.openCheck();
    await expect(teacher.text("Not submitted")).toBeHidden();
    await teacher.holdSeats(7, 22);
    await teacher.tap("Save", "Check 7B Art");
    const box = await teacher.seat(30).boundingBox();
    await teacher.tap("Excuse 7, 22, as in Math", "Undo");
    await expect(teacher.seats("excused")).toHaveCount(0);
    await teacher.tap(/^Excuse/, "Mark all submitted");
    await expect(teacher.seats("excused")).toHaveText([/7/, /22/]);
    expect(await teacher.seat(30).boundingBox()).toEqual(box);
  });

  test.describe(() => {
    test.use({ withServer: true });

    test("a hand-in that fails does not look done, and one that works survives a kill and syncs", async ({
      teacher,
      server,
    }) => {
      await teacher.saveCheck([4, 5]);
      const account = await openAccount(server.url, await teacher.token());
      await server.stop();
      await teacher.tap(/^Still owed in 7B/);
      const item = teacher.item("Seat 4, Math");
      await teacher.fault("write");
      await item.click();
      await teacher.sees("Could not save");
      await teacher.tap("Close");
      await expect(item).not.toBeChecked();

      await teacher.fault("");
      await item.click();
      await expect(item).toBeChecked();
      await teacher.settle();
      await server.start();
      await teacher.relaunch();
      await teacher.sees("1 still owed · seat 5");
      await teacher.token();
      expect((await account.pullAll()).at(-1).marks).toContainEqual({ seat: 4, status: "late" });
    });
  });
});

import { lastDays, shiftDay } from "@desktally/core/days";
import { makeRecord } from "@desktally/core/entities";
import { listBySeat, OWED_DAYS } from "@desktally/core/owed";
import { activeSeats } from "@desktally/core/roster";
import { totalsBySeat } from "@desktally/core/seat-totals";
import { blankSeats } from "@desktally/core/seats";
import { QueryObserver } from "@tanstack/react-query";
import Papa from "papaparse";
import { findDraft, putDraft } from "../src/db/drafts";
import { saveRecord } from "../src/db/records";
import { createClassActions } from "../src/state/classes";
import { createRecordActions } from "../src/state/records";
import { seedClass } from "./support/classes";
import { openPhone } from "./support/phone";
import { anyRoster, fc } from "./support/properties";

const TODAY = "2025-03-04";

async function openClass() {
  const phone = await openPhone("");
  const slot = await phone.write((db) => seedClass(db, "7B", ["Math", "Art"]));
  return {
    ...phone,
    slot,
    records: createRecordActions(phone.storage),
    classes: createClassActions(phone.storage),
  };
}

test("the home line, Still owed, By seat and both CSV files agree, whatever the teacher does", async () => {
  const where = { subject: fc.nat(1), day: fc.integer({ min: -8, max: 1 }) };
  const step = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        ...where,
        marks: fc.string({ unit: fc.constantFrom(..."nssle"), minLength: 60, maxLength: 60 }),
      }),
    },
    { weight: 2, arbitrary: fc.record({ handIn: fc.nat() }) },
    fc.record({ ...where, move: fc.nat() }),
    fc.record({ roster: anyRoster }),
  );

  const week = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
    const {
      slot: { classId },
      storage,
      queries,
      records,
      classes,
    } = await openClass();
    const filter = { classId, subjectId: null, range: lastDays(OWED_DAYS, TODAY) };
    // These stay open under every other screen, as the home screen's do.
    const closers = [lastDays(OWED_DAYS - 1, shiftDay(TODAY, -1)), lastDays(1, TODAY)].map(
      (range) =>
        new QueryObserver(queries, {
          queryKey: ["records", { range }],
          queryFn: () => records.list({ range }),
        }).subscribe(() => {}),
    );
    const owedIn = (list) =>
      listBySeat(storage.lists.getState().classes[0], storage.lists.getState().subjects, list);

    for (const { subject, day = 0, marks, handIn, move, roster } of steps) {
      const lists = storage.lists.getState();
      const slot = { classId, subjectId: lists.subjects[subject]?.id, date: shiftDay(TODAY, day) };
      const saved = await records.list({ classId });
      const owing = owedIn(saved);
      if (roster) await classes.edit(classId, roster);
      if (marks) {
        const check = await records.openCheck(slot, lists.classes[0]);
        await check.save(
          blankSeats(lists.classes[0]).replace(/n/g, (_, at) => marks[at]),
          { stored: check.record },
        );
      }
      if (handIn !== undefined && owing.length > 0) {
        const { seat, records: items } = owing[handIn % owing.length];
        await records.startHandIns()(seat, "notSubmitted", items.slice(handIn % 2), true);
      }
      if (move !== undefined && saved.length > 0) {
        const loss = await records.move(saved[move % saved.length], slot);
        if (loss) await records.move(saved[move % saved.length], slot, loss);
      }
    }

    const stored = await records.list(filter);
    const atHome = storage.held().records(filter);
    closers.forEach((close) => close());
    expect(atHome).toEqual(stored);

    const rowsOf = async (grouping) =>
      Papa.parse((await records.buildExport(filter, grouping))?.text ?? "", {
        header: true,
        dynamicTyping: true,
        skipEmptyLines: true,
      }).data;
    const byDay = await rowsOf("day");
    const bySeat = (await rowsOf("seat")).filter((row) => row.Subject === "All subjects");
    const cells = (seat, word) => byDay.filter((row) => row[`Seat ${seat}`] === word).length;
    const fromCells = bySeat.map(({ Seat }) =>
      ["submitted", "late", "excused", "not submitted"].map((word) => cells(Seat, word)),
    );

    expect(
      bySeat.map((row) => [row.Submitted, row.Late, row.Excused, row["Not submitted"]]),
    ).toEqual(fromCells);
    expect(
      totalsBySeat(stored).map((t) => [t.submitted, t.late, t.excused, t.notSubmitted]),
    ).toEqual(fromCells);
    expect(owedIn(atHome).map(({ seat, records }) => [seat, records.length])).toEqual(
      activeSeats(storage.lists.getState().classes[0])
        .map((seat) => [seat, cells(seat, "not submitted")])
        .filter(([, count]) => count > 0),
    );
  });
  await fc.assert(week, { numRuns: 25 });
});

test("a hand-in changes one seat of the stored record and of its draft, and no seat that has moved on", async () => {
  const { slot, write, read, records } = await openClass();
  await write(async (db) => {
    await saveRecord(db, makeRecord(slot, "nens", "helper"));
    await putDraft(db, { ...slot, seats: "ness", startedFrom: "nens" });
  });
  for (const seat of [1, 2]) await records.startHandIns()(seat, "notSubmitted", [slot], true);
  expect(await records.list({})).toMatchObject([{ seats: "lens", source: "teacher" }]);
  expect(await read((db) => findDraft(db, slot))).toMatchObject({
    seats: "less",
    startedFrom: "lens",
  });
});

test.each([
  ["a hand-in", [true, false]],
  ["a hand-in that was tapped again while it was stored", [true, true, false]],
])("taking back %s gives the draft its own mark again", async (_, taps) => {
  const { slot, write, read, records } = await openClass();
  const draft = { ...slot, seats: "esss", startedFrom: "nsss" };
  await write(async (db) => {
    await saveRecord(db, makeRecord(slot, "nsss", "teacher"));
    await putDraft(db, draft);
  });
  const setHandedIn = records.startHandIns();
  for (const handedIn of taps) await setHandedIn(1, "notSubmitted", [slot], handedIn);
  expect(await read((db) => findDraft(db, slot))).toMatchObject(draft);
});

test("nothing is owed in an archived subject or class", () => {
  const classRoom = { studentCount: 2, vacantSeats: [] };
  const records = [{ subjectId: "math", date: TODAY, seats: "ns" }];
  expect(listBySeat(classRoom, [{ id: "math" }], records)).toMatchObject([{ seat: 1 }]);
  expect(listBySeat(classRoom, [{ id: "math", archived: true }], records)).toEqual([]);
  expect(listBySeat({ ...classRoom, archived: true }, [{ id: "math" }], records)).toEqual([]);
});

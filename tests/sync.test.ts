import { moveEntry } from "../src/db/classes";
import { listDraftSlots, putDraft } from "../src/db/drafts";
import { patchEntity } from "../src/db/edits";
import { listRecords, listSyncStates } from "../src/db/records";
import { getSetting } from "../src/db/settings";
import { explainError } from "../src/wording/errors";
import { seedClass } from "./support/classes";
import { loseAnswer } from "./support/phone";
import { later, syncInTurn, withTwoPhones } from "./support/pair";

let server, a, b, slot, token, newPhone;
withTwoPhones((given) => ({ server, a, b, slot, token, newPhone } = given));

const recordsOf = (phone) =>
  phone.read(async (db) => {
    const states = await listSyncStates(db, {});
    return (await listRecords(db, {})).map((record) => ({
      ...record,
      syncState: states[record.id],
    }));
  });
const editClass = (phone, patch) =>
  phone.write((db) => patchEntity(db, "class", slot.classId, patch));

test("edits that take turns raise no notice, nor does an edit after a lost answer", async () => {
  await a.save(slot, "snnn");
  a.around = loseAnswer;
  expect(await a.run()).toEqual({ is: "offline" });
  expect(await recordsOf(a)).toMatchObject([{ syncState: "pending" }]);
  a.around = (send) => send();
  for (const [phone, other, seats] of [
    [a, b, "ssnn"],
    [b, a, "sssn"],
  ]) {
    await phone.save(slot, seats);
    await phone.run();
    await other.run();
    expect(await recordsOf(other)).toMatchObject([{ seats, syncState: "synced" }]);
  }
  expect([...(await a.notices()), ...(await b.notices())]).toEqual([]);
});

test.each(["older", "newer"])(
  "the %s of two offline saves arrives second, and the phones are told what differed",
  async (second) => {
    await a.save(slot, "snnn");
    await later(5000, () => b.save(slot, "ssss"));
    const [early, late] = second === "older" ? [b, a] : [a, b];
    for (const phone of [early, late, early]) await phone.run();
    expect([...(await recordsOf(a)), ...(await recordsOf(b))]).toMatchObject([
      { seats: "ssss" },
      { seats: "ssss" },
    ]);
    const notice = (whose) =>
      `7B · Math · 4 March 2025 was changed on two devices. ${whose} device’s version was kept. It has seats 2–4: submitted instead of not submitted.`;
    expect(await a.notices()).toEqual([notice("The other")]);
    expect(await b.notices()).toEqual(second === "newer" ? [notice("This")] : []);
  },
);

test("a conflict whose answer was lost is still told, once", async () => {
  await a.save(slot, "slle");
  await a.run();
  await later(5000, () => b.save(slot, "ssss"));
  for (b.around of [loseAnswer, (send) => send(), (send) => send()]) await b.run();
  expect(await b.notices()).toEqual([expect.stringContaining("This device’s version was kept")]);
});

test("a save whose answer was lost is no conflict with edits built on it", async () => {
  await a.save(slot, "snnn");
  a.around = loseAnswer;
  await a.run();
  await b.run();
  for (const seats of ["ssnn", "sssn"]) await b.save(slot, seats).then(b.run);
  a.around = (send) => send();
  await a.run();
  expect([await recordsOf(a), await a.notices()]).toMatchObject([[{ seats: "sssn" }], []]);
});

test("a later reorder on one phone does not undo a roster edit on another", async () => {
  const other = await b.write((db) => seedClass(db, "8A"));
  await later(5000, () =>
    a.write((db) => patchEntity(db, "class", slot.classId, { studentCount: 6 })),
  );
  await later(10_000, () => b.write((db) => moveEntry(db, other.classId, -1)));
  for (const phone of [a, b]) await phone.run();
  expect((await b.holdings()).classes).toContainEqual(
    expect.objectContaining({ name: "7B", studentCount: 6 }),
  );
});

test("a save made during a push stays pending", async () => {
  await a.save(slot, "snnn");
  a.around = (send, call) => (call === "push" ? a.save(slot, "ssnn").then(send) : loseAnswer(send));
  await a.run();
  expect(await recordsOf(a)).toMatchObject([{ seats: "ssnn", syncState: "pending" }]);
});

test.each([{ name: "7C" }, { archived: true }, { colour: "red" }, { seatsPerRow: 7 }])(
  "%j on one phone and a roster edit on the other both hold, with no notice",
  async (patch) => {
    await editClass(a, { studentCount: 6, vacantSeats: [2] });
    await later(5000, () => editClass(b, patch));
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) {
      expect((await phone.holdings()).classes).toMatchObject([
        { studentCount: 6, vacantSeats: [2], ...patch },
      ]);
      expect(await phone.notices()).toEqual([]);
    }
  },
);

test("the count and the vacancies are one field, and a conflict in it says what was lost", async () => {
  await editClass(a, { vacantSeats: [4] });
  await later(5000, () => editClass(b, { studentCount: 2 }));
  await syncInTurn(a, b, a);
  expect((await a.holdings()).classes).toMatchObject([{ studentCount: 2, vacantSeats: [] }]);
  for (const phone of [a, b])
    expect(await phone.notices()).toEqual([
      expect.stringMatching(/^7B was changed.*\(1-2\) instead of .*\(1-3\)/),
    ]);
});

test("rejoining a new cloud copy raises no notice on a phone that changed nothing", async () => {
  await b.save(slot, "snnn");
  await syncInTurn(b, a);
  await a.sync.deleteCloudCopy();
  await a.save(slot, "ssnn");
  await editClass(a, { name: "7C" });
  await a.sync.startNewCopy();
  await syncInTurn(a);
  await b.sync.join(await a.sync.token());
  await syncInTurn(b, a);
  expect(await b.holdings()).toMatchObject({
    classes: [{ name: "7C" }],
    records: [{ seats: "ssnn" }],
  });
  expect([await a.notices(), await b.notices()]).toEqual([[], []]);
});

test("edits go through once a server clock that ran eight hours ahead is corrected", async () => {
  server.advance(8 * 3_600_000);
  await syncInTurn(a);
  await a.save(slot, "snnn");
  await editClass(a, { name: "7C" });
  await syncInTurn(a, b);
  server.advance(-8 * 3_600_000);
  await b.save(slot, "ssnn");
  await editClass(b, { name: "7D" });
  await syncInTurn(b, a);
  expect(await a.holdings()).toMatchObject({
    classes: [{ name: "7D" }],
    records: [{ seats: "ssnn" }],
  });
  expect([await a.notices(), await b.notices()]).toEqual([[], []]);
});

test.each([
  [
    "status",
    (item) => ({ ...item, marks: item.marks.map((mark) => ({ ...mark, status: "sick" })) }),
  ],
  ["kind", (item) => ({ ...item, kind: "timetable" })],
  ["source", (item) => ({ ...item, source: "parent" })],
])(
  "a phone that meets an unknown %s keeps its cursor and says to update",
  async (_, fromLaterRelease) => {
    await a.save(slot, "nnnn");
    await syncInTurn(a);
    const cursorOf = () => b.read((db) => getSetting(db, "cursor"));
    const before = [await cursorOf(), await b.holdings()];
    const { stringify } = JSON;
    jest
      .spyOn(JSON, "stringify")
      .mockImplementation((value) =>
        stringify(
          value?.totals && value.records
            ? { ...value, records: value.records.map(fromLaterRelease) }
            : value,
        ),
      );
    expect(explainError((await b.run()).error)).toContain("Update DeskTally");
    expect([await cursorOf(), await b.holdings()]).toEqual(before);
  },
);

test("a rejected record is in error alone, with the server's reason", async () => {
  await a.save({ ...slot, date: "2025-02-30" }, "snnn");
  await a.save(slot, "snnn");
  expect(explainError((await a.run()).error)).toContain("real date");
  expect(await recordsOf(a)).toMatchObject([{ syncState: "synced" }, { syncState: "error" }]);
});

test("after a 5xx the retries wait longer each time, up to five minutes", async () => {
  server.switches.status = 500;
  const timers = jest.spyOn(globalThis, "setTimeout");
  for (let run = 0; run < 8; run++) await a.run();
  const waits = timers.mock.calls
    .filter(([task]) => task === a.sync.request)
    .map(([, ms]) => ms / 1000);
  expect(waits).toEqual([5, 10, 20, 40, 80, 160, 300, 300]);
});

test.each([
  ["gone", async () => null],
  ["unreadable", () => Promise.reject(new Error("Could not decrypt"))],
])("a token that is %s turns sync off and touches nothing", async (_, get) => {
  const before = [await a.holdings(), new Map(a.vault)];
  a.secrets.get = get;
  expect(await a.run()).toEqual({ is: "off", reason: "keyLost" });
  expect([await a.holdings(), a.vault]).toEqual(before);
});

test("a draft is never sent", async () => {
  await a.write((db) => putDraft(db, { ...slot, seats: "snnn", startedFrom: null }));
  for (const phone of [a, b]) await phone.run();
  expect([await recordsOf(b), await b.read(listDraftSlots)]).toEqual([[], []]);
});

test("a token that outlived a reinstall brings everything back", async () => {
  const reinstalled = await newPhone(token);
  await reinstalled.run();
  expect(await reinstalled.holdings()).toEqual(await a.holdings());
});

import { shiftDay } from "@desktally/core/days";
import { recordIdOf } from "@desktally/core/entities";
import { addSubject, moveEntry } from "../src/db/classes";
import { listDraftSlots, putDraft } from "../src/db/drafts";
import { removeEntity } from "../src/db/edits";
import { moveRecord } from "../src/db/records";
import { putSettings } from "../src/db/settings";
import { eraseDeletedChildren } from "../src/db/sync/deleted-children";
import { openAccount } from "./support/account";
import { dumpAccount } from "./support/backup";
import { seedClass } from "./support/classes";
import { later, recordsOf, syncInTurn, withTwoPhones } from "./support/pair";
import { loseAnswer } from "./support/phone";

let server, phone, tablet, slot, token, newPhone;
withTwoPhones((given) => ({ server, a: phone, b: tablet, slot, token, newPhone } = given));

const remove = (device, kind) =>
  device.write((db) =>
    removeEntity(db, kind, kind === "record" ? recordIdOf(slot) : slot[`${kind}Id`]),
  );
const keepDraft = (device) =>
  device.write((db) =>
    putDraft(db, { ...slot, date: "2025-01-01", seats: "snnn", startedFrom: null }),
  );
const liveOnServer = async () =>
  (await (await openAccount(server.url, token)).pullAll())
    .filter(({ deleted }) => !deleted)
    .map(({ kind }) => kind);

describe.each(["class", "subject"])("a %s", (kind) => {
  const survivors = kind === "class" ? [] : ["class"];

  test.each(["records", "deletion"])(
    "stays whole against a deletion that had not seen its records, the %s arriving first",
    async (first) => {
      await tablet.save(slot, "llll");
      await syncInTurn(tablet, phone);
      await remove(tablet, kind);
      for (let day = 1; day <= 35; day++)
        await phone.save({ ...slot, date: shiftDay(slot.date, day) }, "ssnn");
      await keepDraft(phone);
      const whole = await phone.holdings();

      await syncInTurn(...(first === "records" ? [phone, tablet, phone] : [tablet, phone, tablet]));
      for (const device of [phone, tablet]) {
        expect(await device.holdings()).toEqual(whole);
        expect(await device.noticeFacts()).toMatchObject([
          { about: "parentKept", kind, deleted: device === tablet ? "here" : "elsewhere" },
        ]);
      }
      expect(await phone.read(listDraftSlots)).toHaveLength(1);

      await remove(tablet, kind);
      await syncInTurn(tablet, phone, tablet);
      expect([await recordsOf(phone), await liveOnServer()]).toEqual([[], survivors]);
    },
  );

  test("is kept for an unfinished check in it, once", async () => {
    await keepDraft(phone);
    await remove(tablet, kind);
    await syncInTurn(tablet, phone, tablet);
    expect(await phone.read(listDraftSlots)).toHaveLength(1);
    await remove(tablet, kind);
    await syncInTurn(tablet, phone);
    expect([await phone.read(listDraftSlots), await liveOnServer()]).toEqual([[], survivors]);
  });

  test.each(["syncs", "joins a new cloud copy"])(
    "stays deleted when a device with old, unchanged copies %s",
    async (next) => {
      const nextDay = { ...slot, date: "2025-03-05" };
      for (const where of [slot, nextDay]) await tablet.save(where, "snnn");
      await syncInTurn(tablet, phone);
      await phone.save(nextDay, "ssnn");
      await remove(phone, "record");
      await remove(phone, kind);
      if (next !== "syncs") {
        token = await phone.sync.startNewCopy();
        await syncInTurn(phone);
        await tablet.sync.join(token);
      }
      await syncInTurn(phone, tablet, phone);
      expect([await recordsOf(tablet), await liveOnServer()]).toEqual([[], survivors]);
      expect([await phone.notices(), await tablet.notices()]).toEqual([[], []]);
    },
  );
});

test("a reorder is no reason to keep a deleted class", async () => {
  const other = await phone.write((db) => seedClass(db, "8A"));
  await phone.write((db) => moveEntry(db, other.classId, -1));
  await remove(tablet, "class");
  await syncInTurn(phone, tablet, phone);
  expect((await phone.holdings()).classes).toMatchObject([{ name: "8A" }]);
});

test("moving a record that was saved under the wrong subject leaves the real one there", async () => {
  await phone.save(slot, "ssss");
  await syncInTurn(phone);
  await later(5000, async () => {
    await tablet.write((db) => addSubject(db, slot.classId, "Art"));
    const art = (await tablet.holdings()).subjects.at(-1);
    await tablet.save(slot, "llnn");
    await tablet.write((db) => moveRecord(db, recordIdOf(slot), { ...slot, subjectId: art.id }));
  });
  await syncInTurn(tablet, phone);
  for (const device of [phone, tablet])
    expect(await recordsOf(device)).toMatchObject([{ seats: "ssss" }, { seats: "llnn" }]);
});

test.each(["correction", "deletion"])(
  "a correction outlasts a deletion that had not seen it, the %s arriving first",
  async (first) => {
    await phone.save(slot, "snnn");
    await syncInTurn(phone, tablet);
    await phone.save(slot, "slnn");
    if (first === "correction") await syncInTurn(phone);
    await later(5000, () => remove(tablet, "record"));
    tablet.around = loseAnswer;
    await tablet.run();
    await syncInTurn(phone, tablet, phone);
    for (const device of [phone, tablet])
      expect(await recordsOf(device)).toMatchObject([{ seats: "slnn" }]);
    expect(await tablet.notices()).toEqual([
      expect.stringContaining("4 March 2025 is still there"),
    ]);
  },
);

test("a deletion that saw one of two saves made in the same millisecond does not take the other", async () => {
  const nextDay = { ...slot, date: "2025-03-05" };
  await later(0, async () => {
    await phone.save(slot, "snnn");
    await syncInTurn(phone, tablet);
    await phone.write((db) => putSettings(db, { clockOffset: 0 }));
    await phone.save(slot, "ssnn");
    await syncInTurn(phone, tablet);
    await phone.write((db) => putSettings(db, { clockOffset: 0 }));
    await phone.save(nextDay, "llll");
  });
  await remove(tablet, "subject");
  await syncInTurn(phone, tablet);
  expect(await recordsOf(tablet)).toMatchObject([{ seats: "llll" }, { seats: "ssnn" }]);
});

test("a class that is kept has the records and corrections that only its deleter held", async () => {
  await phone.save(slot, "nnnn");
  await syncInTurn(phone, tablet);
  await tablet.save(slot, "ssss");
  await tablet.save({ ...slot, date: "2025-03-05" }, "llll");
  await syncInTurn(tablet);
  await remove(tablet, "class");
  await phone.save({ ...slot, date: "2025-03-06" }, "eeee");
  await syncInTurn(tablet, phone, tablet, phone);
  for (const device of [phone, tablet])
    expect((await recordsOf(device)).map(({ seats }) => seats)).toEqual(["eeee", "llll", "ssss"]);
});

test("a new phone's copy of an unseen record keeps its class, when the server has lost that record", async () => {
  const restore = await dumpAccount(server, token);
  await remove(tablet, "class");
  await phone.save(slot, "ssss");
  const successor = await newPhone(token);
  await syncInTurn(phone, successor);
  await restore();
  await syncInTurn(tablet, successor, tablet);
  expect(await recordsOf(tablet)).toMatchObject([{ seats: "ssss" }]);
});

test("a class that both devices delete goes, if one of them had seen everything", async () => {
  await remove(tablet, "class");
  await phone.save(slot, "ssss");
  await syncInTurn(phone);
  await remove(phone, "class");
  await syncInTurn(tablet, phone, tablet);
  expect([await recordsOf(tablet), await liveOnServer()]).toEqual([[], []]);
});

test("a copy from more edits ago than are remembered does not bring a record back", async () => {
  await tablet.save(slot, "nnnn");
  await syncInTurn(tablet, phone);
  for (let edit = 0; edit < 60; edit++) await phone.save(slot, edit % 2 ? "snnn" : "lnnn");
  await syncInTurn(phone);
  await remove(phone, "record");
  await syncInTurn(phone, tablet, phone);
  expect([await recordsOf(phone), await recordsOf(tablet), await tablet.notices()]).toEqual([
    [],
    [],
    [],
  ]);
});

test("what a deletion set aside on its device is erased after 30 days", async () => {
  await remove(phone, "class");
  for (const [days, rows] of [
    [29, 1],
    [31, 0],
  ]) {
    await later(days * 86_400_000, () => phone.write(eraseDeletedChildren));
    expect(phone.sqlite.raw.exec("select count(*) from deleted_children")[0].values).toEqual([
      [rows],
    ]);
  }
});

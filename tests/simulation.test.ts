import { recordIdOf } from "@desktally/core/entities";
import { moveEntry } from "../src/db/classes";
import { patchEntity, removeEntity } from "../src/db/edits";
import { moveRecord } from "../src/db/records";
import { dumpAccount } from "./support/backup";
import { seedClass } from "./support/classes";
import { deliver, loseAnswer, openPhone, stayOffline } from "./support/phone";
import { startTestServer } from "./support/server";

// Ids settle the order of lists, so random ones would keep a seed from repeating its run.
jest.mock("uuid", () => ({
  ...jest.requireActual("uuid"),
  v4: () => `00000000-0000-4000-8000-${String(++globalThis.lastId).padStart(12, "0")}`,
}));

const HOUR = 3_600_000;
const YEAR = 365 * 24 * HOUR;
const EVENTS = 120;
const DATES = ["2025-03-03", "2025-03-04"];
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 12) }, (_, index) => 1000 + index);
const weighted = (weights) =>
  Object.entries(weights).flatMap(([name, count]) => Array(count).fill(name));

let trueTime = 0;
let phoneSkew = 0;
let serverSkew = 0;
let server;

Date.now = () => trueTime + phoneSkew;
beforeEach(async () => (server = await startTestServer({ now: () => trueTime + serverSkew })));
afterEach(() => server.close());

/** Three phones on one account, a year behind, on time and a year ahead, living through `happenings`. */
async function simulate(seed, happenings) {
  globalThis.lastId = 0;
  trueTime = Date.parse("2025-03-04T00:00:00Z");
  serverSkew = 0;
  function pick(list) {
    seed = (seed * 48271) % 2147483647;
    return list[seed % list.length];
  }
  function pickUp(phone) {
    phoneSkew = phone.skew;
    return phone;
  }
  const tick = () => (trueTime += 1000);

  const phones = [];
  for (const skew of [0, -YEAR, YEAR]) {
    const phone = pickUp(Object.assign(await openPhone(server.url), { skew }));
    if (phones[0]) phone.vault.set("syncToken", await phones[0].sync.token());
    await phone.run();
    phones.push(phone);
  }
  const token = await phones[0].sync.token();

  /** Every save, in the order that they truly happened. */
  const saves = [];
  /** The saves that a phone held when it replaced or deleted them. */
  const givenUp = new Set();
  const keyOf = ({ id, seats }) => `${id} ${seats}`;

  async function edit(phone) {
    tick();
    const { classes, subjects: all, records } = await phone.holdings();
    const subjects = all.filter(({ classId }) => classes.some(({ id }) => id === classId));
    const actions = {
      save: 28,
      move: 4,
      record: 4,
      add: 1,
      rename: 2,
      roster: 1,
      reorder: 1,
      subject: 2,
      class: 2,
    };
    const action = subjects.length === 0 ? "add" : pick(weighted(actions));
    if (action === "add") return phone.write((db) => seedClass(db, "7B", ["Math", "Art"]));

    const { id: subjectId, classId } = pick(subjects);
    const slot = { classId, subjectId, date: pick(DATES) };
    const id = recordIdOf(slot);
    const other = pick(records.filter((record) => record.id !== id && record.classId === classId));
    function giveUp(matches) {
      for (const record of records.filter(matches)) givenUp.add(keyOf(record));
    }

    if (action === "rename" || action === "roster") {
      const patch =
        action === "rename" ? { name: `C${seed % 999}` } : { studentCount: 1 + (seed % 60) };
      await phone.write((db) => patchEntity(db, "class", classId, patch));
    }
    if (action === "reorder") await phone.write((db) => moveEntry(db, subjectId, pick([1, -1])));
    if (action === "class" || action === "subject") {
      const key = `${action}Id`;
      giveUp((record) => record[key] === slot[key]);
      await phone.write((db) => removeEntity(db, action, slot[key]));
    }
    if (action === "record" && other) {
      giveUp((record) => record === other);
      await phone.write((db) => removeEntity(db, "record", other.id));
    }
    if (action === "move" && other) {
      const replaced = records.find((record) => record.id === id);
      giveUp((record) => record === other || record === replaced);
      await phone.write((db) => moveRecord(db, other.id, slot, { saved: replaced?.seats }));
      saves.push({ id, seats: other.seats });
    }
    if (action === "save") {
      // Each save has marks of its own, by which it is known later.
      const seats = saves.length.toString(4).replace(/\d/g, (digit) => "nsle"[digit]);
      giveUp((record) => record.id === id);
      await phone.save(slot, seats);
      saves.push({ id, seats });
    }
  }

  function sync(phone, networks) {
    phone.around = (send) => {
      tick();
      return pick(networks)(send);
    };
    return pickUp(phone).run();
  }

  let restoreServer = await dumpAccount(server, token);
  for (let event = 0; event < EVENTS; event++) {
    const phone = pickUp(pick(phones));
    const happening = pick(weighted(happenings));
    const editMeanwhile = (send) => edit(phone).then(send);
    if (happening === "edit") await edit(phone);
    if (happening === "travel") phone.offline = !phone.offline;
    if (happening === "phoneClock") phone.skew = pick([0, -YEAR, YEAR]);
    if (happening === "serverClock") serverSkew = 8 * HOUR - serverSkew;
    if (happening === "dump") restoreServer = await dumpAccount(server, token);
    if (happening === "restore") await restoreServer();
    if (happening === "sync")
      await sync(
        phone,
        phone.offline ? [stayOffline] : [deliver, deliver, deliver, loseAnswer, editMeanwhile],
      );
  }

  for (const phone of [...phones, ...phones, ...phones, ...phones])
    expect(await sync(phone, [deliver])).toEqual({ is: "synced" });
  const newPhone = Object.assign(await openPhone(server.url), { skew: 0 });
  newPhone.vault.set("syncToken", token);
  await sync(newPhone, [deliver]);

  const held = await newPhone.holdings();
  for (const phone of phones)
    expect([await phone.holdings(), await phone.waiting()]).toEqual([held, 0]);
  const parentIds = [...held.subjects, ...held.records].flatMap((child) => [
    child.classId,
    child.subjectId ?? child.classId,
  ]);
  expect([...held.classes, ...held.subjects].map(({ id }) => id)).toEqual(
    expect.arrayContaining(parentIds),
  );

  const facts = (await Promise.all(phones.map((phone) => phone.noticeFacts()))).flat();
  const conflicts = facts
    .filter(({ about }) => about === "recordConflict")
    .map(({ slot, kept, lost }) => ({ id: recordIdOf(slot), kept, seats: lost }));
  const accountedFor = new Set([...givenUp, ...held.records.map(keyOf), ...conflicts.map(keyOf)]);
  expect(saves.length).toBeGreaterThan(10);
  expect(saves.filter((save) => !accountedFor.has(keyOf(save)))).toEqual([]);
  for (const phone of [...phones, newPhone]) phone.sqlite.raw.close();
  return { saves, facts };
}

const SCHOOL_DAYS = { edit: 16, sync: 12, travel: 4 };

test.each(SEEDS)(
  "with steady wrong clocks, no save is lost unseen, and the truly newer one wins (seed %i)",
  async (seed) => {
    const { saves, facts } = await simulate(seed, SCHOOL_DAYS);
    const timesOf = (slot, marks) =>
      saves.flatMap(({ id, seats }, time) =>
        id === recordIdOf(slot) && seats === marks ? time : [],
      );
    for (const { slot, kept, lost } of facts.filter(({ slot, keptHere }) => slot && keptHere))
      expect(timesOf(slot, kept).at(-1)).toBeGreaterThan(timesOf(slot, lost)[0]);
  },
);

test.each(SEEDS)(
  "with clocks that jump and a server restored from dumps, no save is lost unseen (seed %i)",
  (seed) =>
    simulate(seed, { ...SCHOOL_DAYS, phoneClock: 2, serverClock: 1, dump: 1, restore: 1 }).then(
      () => {},
    ),
);

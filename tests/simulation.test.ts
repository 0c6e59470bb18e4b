import { recordIdOf } from "@desktally/core/entities";
import { AxiosError } from "axios";
import { patchEntity, removeEntity } from "../src/db/edits";
import { versions } from "../src/db/schema";
import { seedClass } from "./support/markbook";
import { openPhone } from "./support/phone";
import { startTestServer } from "./support/server";

// Ids settle the order of lists, so random ones would keep a seed from repeating its run.
jest.mock("uuid", () => {
  let count = 0;
  return {
    ...jest.requireActual("uuid"),
    v4: () => `00000000-0000-4000-8000-${String(++count).padStart(12, "0")}`,
  };
});

const YEAR = 365 * 86_400_000;
let trueTime = Date.parse("2025-03-04T00:00:00Z");
let skew = 0;
let server;

beforeAll(async () => {
  server = await startTestServer({ now: () => trueTime });
  jest.spyOn(Date, "now").mockImplementation(() => trueTime + skew);
});
afterAll(() => server.close());

/** Three phones on one account, a year behind, on time and a year ahead, living through 120 events. */
async function simulate(seed, { clocksJump }) {
  const pick = (list) => list[(seed = (seed * 48271) % 2147483647) % list.length];
  const phones = [];
  const pickUp = (phone) => ((skew = phone.skew), phone);
  for (const offset of [0, -YEAR, YEAR]) {
    const phone = pickUp(Object.assign(await openPhone(server.url), { skew: offset }));
    if (phones[0]) phone.vault.set("syncToken", await phones[0].sync.token());
    await phone.run();
    phones.push(phone);
  }

  /** Every save and deletion, in the order that they truly happened. */
  const history = [];
  async function edit(phone) {
    trueTime += 1000;
    const { subjects, records } = await phone.holdings();
    const action =
      subjects.length === 0
        ? "add"
        : pick([
            ...Array(14).fill("save"),
            "add",
            "rename",
            "record",
            "record",
            "record",
            pick(["subject", "class"]),
          ]);
    if (action === "add") return phone.write((db) => seedClass(db, "7B", ["Math", "Art"]));
    const { id: subjectId, classId } = pick(subjects);
    if (action === "rename")
      return phone.write((db) => patchEntity(db, "class", classId, { name: `C${history.length}` }));

    const slot = { classId, subjectId, date: pick(["2025-03-03", "2025-03-04"]) };
    const id = {
      save: recordIdOf(slot),
      record: pick(records)?.id,
      subject: subjectId,
      class: classId,
    }[action];
    if (!id) return;
    // Each save has marks of its own, by which it is known later.
    const seats =
      action === "save"
        ? history.length.toString(4).replace(/\d/g, (digit) => "nsle"[digit])
        : undefined;
    await (seats ? phone.save(slot, seats) : phone.write((db) => removeEntity(db, action, id)));
    const { updatedAt } = (await phone.read((db) => db.select().from(versions))).find(
      (row) => row.id === id,
    );
    history.push({
      id,
      seats,
      slot: seats && slot,
      datedAtLeast: Math.min(updatedAt, trueTime),
      updatedAt,
    });
  }

  const fail = () => Promise.reject(new AxiosError("Network Error"));
  for (let event = 0; event < 120; event++) {
    const phone = pickUp(pick(phones));
    const happening = pick(["edit", "edit", "edit", "edit", "sync", "sync", "sync", "travel"]);
    if (happening === "edit") await edit(phone);
    if (happening === "travel") {
      phone.offline = !phone.offline;
      if (clocksJump) phone.skew = pick([0, -YEAR, YEAR]);
    }
    if (happening === "sync") {
      const networks = [
        (send) => send(),
        (send) => send(),
        (send) => send().then(fail),
        (send) => edit(phone).then(send),
      ];
      phone.around = (send) => (phone.offline ? fail() : pick(networks)(send));
      await phone.run();
    }
  }

  for (const phone of [...phones, ...phones]) {
    phone.around = (send) => send();
    expect(await pickUp(phone).run()).toEqual({ is: "synced" });
  }
  const [held, ...others] = await Promise.all(phones.map((phone) => phone.holdings()));
  expect(others).toEqual([held, held]);
  expect(await Promise.all(phones.map((phone) => phone.waiting()))).toEqual([0, 0, 0]);

  const wasDeleted = (id) => history.some((entry) => entry.id === id && !entry.seats);
  const orphaned = ({ classId, subjectId }) => wasDeleted(classId) || wasDeleted(subjectId);
  expect([...held.classes, ...held.subjects].filter(({ id }) => wasDeleted(id))).toEqual([]);
  expect([...held.subjects, ...held.records].filter(orphaned)).toEqual([]);

  const saves = history.filter(({ slot }) => slot && !orphaned(slot));
  return {
    history,
    saves,
    seatsOf: (id) => held.records.find((record) => record.id === id)?.seats,
  };
}

const SEEDS = Array.from({ length: 12 }, (_, index) => 1000 + index);

test.each(SEEDS)(
  "with steady wrong clocks, each day ends as it was truly last left (seed %i)",
  async (seed) => {
    const { history, saves, seatsOf } = await simulate(seed, { clocksJump: false });
    for (const { id } of saves)
      expect(seatsOf(id)).toBe(history.findLast((entry) => entry.id === id).seats);
  },
);

test.each(SEEDS)(
  "with clocks that jump, a save loses only to one dated later (seed %i)",
  async (seed) => {
    const { history, saves, seatsOf } = await simulate(seed, { clocksJump: true });
    for (const save of saves) {
      const winners = history.filter(({ id, seats }) => id === save.id && seats === seatsOf(id));
      expect(Math.max(...winners.map(({ updatedAt }) => updatedAt))).toBeGreaterThanOrEqual(
        save.datedAtLeast,
      );
    }
  },
);

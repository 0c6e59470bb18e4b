import { digestOf } from "@desktally/core/digest";
import { AxiosError } from "axios";
import { moveEntry } from "../src/db/classes";
import { listDrafts, putDraft } from "../src/db/drafts";
import { patchEntity, removeEntity } from "../src/db/edits";
import { listRecords } from "../src/db/records";
import { seedClass } from "./support/markbook";
import { openPhone } from "./support/phone";
import { startTestServer } from "./support/server";

let server, a, b, slot;
const loseAnswer = async (send) => (await send(), Promise.reject(new AxiosError("Network Error")));
const recordsOf = (phone) => phone.read((db) => listRecords(db, {}));

/** Does `work` as if `ms` from now. */
function later(ms, work) {
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + ms);
  return work().finally(() => clock.mockRestore());
}

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());
beforeEach(async () => {
  server.switches.status = null;
  [a, b] = [await openPhone(server.url), await openPhone(server.url)];
  slot = await a.write((db) => seedClass(db));
  await a.run();
  await b.sync.join(await a.sync.token());
  await b.run();
});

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

test.each([
  ["older", "The other"],
  ["newer", "This"],
])("the %s of two offline saves arrives second, and its phone is told", async (second, whose) => {
  await a.save(slot, "snnn");
  await later(5000, () => b.save(slot, "ssss"));
  const [early, late] = second === "older" ? [b, a] : [a, b];
  for (const phone of [early, late, early]) await phone.run();
  expect([...(await recordsOf(a)), ...(await recordsOf(b))]).toMatchObject([
    { seats: "ssss" },
    { seats: "ssss" },
  ]);
  expect(await late.notices()).toEqual([
    `7B · Math · 4 March 2025 was changed on two devices. ${whose} device’s version was kept.`,
  ]);
});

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
  a.around = async (send) => (await a.save(slot, "ssnn"), send());
  await a.run();
  expect(await recordsOf(a)).toMatchObject([{ seats: "ssnn", syncState: "pending" }]);
});

test("a phone that loses unsynced records to a deleted class says so", async () => {
  await b.save(slot, "snnn");
  await a.write((db) => removeEntity(db, "class", slot.classId));
  await a.run();
  await b.run();
  expect(await b.holdings()).toEqual({ classes: [], subjects: [], records: [] });
  expect(await b.notices()).toEqual([
    expect.stringMatching(/class 7B was deleted.* 1 record that/),
  ]);
});

test("a rejected record is in error alone, with the server's reason", async () => {
  await a.save({ ...slot, date: "2025-02-30" }, "snnn");
  await a.save(slot, "snnn");
  expect(await a.run()).toEqual({ is: "error", reason: expect.stringContaining("real date") });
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
  expect([await recordsOf(b), await b.read(listDrafts)]).toEqual([[], []]);
});

test("entering its own key refills a server that lost data, and no phone goes back a version", async () => {
  await a.save(slot, "snnn");
  for (const phone of [a, b]) await phone.run();
  await a.save(slot, "ssnn").then(a.run);
  const token = await a.sync.token();
  const accountId = await server.store.accountFor(digestOf(token));
  await server.store.eraseAccount(accountId);
  await server.store.addAccount(accountId, digestOf(token));
  server.advance(1000);

  await b.sync.join(token);
  for (const phone of [b, a, a, b]) await phone.run();
  expect([...(await recordsOf(a)), ...(await recordsOf(b))]).toMatchObject([
    { seats: "ssnn" },
    { seats: "ssnn" },
  ]);
});

test("a token that outlived a reinstall brings everything back", async () => {
  const reinstalled = await openPhone(server.url);
  reinstalled.vault.set("syncToken", await a.sync.token());
  await reinstalled.run();
  expect(await reinstalled.holdings()).toEqual(await a.holdings());
});

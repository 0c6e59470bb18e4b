import { shiftDay } from "@desktally/core/days";
import { makeRecord } from "@desktally/core/entities";
import { putEntity, removeEntity } from "../src/db/edits";
import { readSyncSummary } from "../src/db/sync/summary";
import { openAccount } from "./support/account";
import { dumpAccount } from "./support/backup";
import { seedClass } from "./support/classes";
import { recordsOf, syncInTurn, withTwoPhones } from "./support/pair";
import { loseAnswer, stayOffline } from "./support/phone";

let server, a, b, slot, token, newPhone;
withTwoPhones((given) => ({ server, a, b, slot, token, newPhone } = given));

const saveDays = (phone, where, count) =>
  phone.write(async (db) => {
    for (let day = 1; day <= count; day++)
      await putEntity(
        db,
        "record",
        makeRecord({ ...where, date: shiftDay(where.date, day) }, "ssnn", "teacher"),
      );
  });
const isRestoring = async (phone) => (await phone.read(readSyncSummary)).restoring;
const statusOfKey = async () =>
  (await (await openAccount(server.url, token)).send("/sync/pull")).status;

describe("a server restored from a dump", () => {
  test.each([false, true])(
    "is refilled unasked (another device wrote to it first: %s)",
    async (otherFirst) => {
      await a.save(slot, "snnn");
      await syncInTurn(a, b);
      const restore = await dumpAccount(server, token);
      await a.save(slot, "ssss");
      await saveDays(a, await a.write((db) => seedClass(db, "8A")), 25);
      await syncInTurn(a);
      await restore();
      if (otherFirst) {
        await saveDays(b, slot, 30);
        await syncInTurn(b);
      }

      const fresh = await newPhone(token);
      await syncInTurn(a, fresh);
      expect(await fresh.holdings()).toEqual(await a.holdings());
      expect(await recordsOf(fresh)).toHaveLength(otherFirst ? 56 : 26);
      expect([(await recordsOf(fresh)).at(-1).seats, await a.notices()]).toEqual(["ssss", []]);
    },
  );

  test("does not bring back what was deleted since", async () => {
    await saveDays(a, slot, 3);
    await syncInTurn(a, b);
    const restore = await dumpAccount(server, token);
    await b.write((db) => removeEntity(db, "class", slot.classId));
    await syncInTurn(b);
    await restore();
    await syncInTurn(b, a);
    for (const phone of [a, b])
      expect(await phone.holdings()).toEqual({ classes: [], subjects: [], records: [] });
  });
});

test("an everyday sync is one push and one pull, and scans no table that grows", async () => {
  await saveDays(a, slot, 50);
  await syncInTurn(a);
  await a.save(slot, "snnn");
  const calls = [];
  a.around = (send, call) => {
    calls.push(call);
    return send();
  };
  a.sqlite.executed.length = 0;
  await a.run();
  expect(calls).toEqual(["push", "pull"]);
  const plans = a.sqlite.executed.flatMap((query) =>
    a.sqlite.raw.exec(`explain query plan ${query}`),
  );
  expect(JSON.stringify(plans)).toMatch(/SEARCH versions/);
  expect(JSON.stringify(plans)).not.toMatch(/SCAN (versions|records)/);
});

describe("a restore that is cut off", () => {
  let fresh;
  beforeEach(async () => {
    await saveDays(a, slot, 570);
    await syncInTurn(a);
    fresh = await newPhone(token);
    fresh.around = (send, _, [, since]) => (since ? stayOffline() : send());
    await fresh.run();
  });

  test("says so until it is finished", async () => {
    expect(await isRestoring(fresh)).toBe(true);
    await syncInTurn(fresh);
    expect([await isRestoring(fresh), (await recordsOf(fresh)).length]).toEqual([false, 570]);
  });

  test("is finished before the cloud copy is deleted", async () => {
    await expect(fresh.sync.deleteCloudCopy()).rejects.toMatchObject({ problem: "unreachable" });
    expect(await statusOfKey()).toBe(200);
    fresh.around = (send) => send();
    expect(await fresh.sync.deleteCloudCopy()).toBe(true);
    expect([await statusOfKey(), (await recordsOf(fresh)).length]).toEqual([401, 570]);
  });
});

describe("deleting the cloud copy", () => {
  test("is reported as done when only its answer was lost", async () => {
    a.around = (send, call) => (call === "eraseAccount" ? loseAnswer(send) : send());
    expect(await a.sync.deleteCloudCopy()).toBe(true);
    expect([await a.sync.token(), await a.run()]).toEqual([null, { is: "off", reason: "stopped" }]);
  });

  test("is reported as unconfirmed while the server is silent, and finished later", async () => {
    a.around = (send, call) => (call === "eraseAccount" ? stayOffline() : send());
    expect([await a.sync.deleteCloudCopy(), await a.sync.token()]).toEqual([false, token]);
    a.around = (send) => send();
    expect([await a.run(), await statusOfKey()]).toEqual([{ is: "off", reason: "stopped" }, 401]);
  });

  test("fails, and keeps the key, when it is answered with 401", async () => {
    a.around = (send, call) => {
      if (call === "eraseAccount") server.switches.status = 401;
      return send();
    };
    await expect(a.sync.deleteCloudCopy()).rejects.toMatchObject({ problem: "unknownKey" });
    expect([await a.sync.token(), await a.run()]).toEqual([
      token,
      { is: "off", reason: "refused" },
    ]);
  });
});

test("joining names both sides' classes first, and tells of a doubled name once", async () => {
  const other = await newPhone();
  await other.write((db) => seedClass(db, "7b"));
  expect(await other.sync.previewJoin(token)).toEqual({ here: ["7b"], there: ["7B"] });
  await other.sync.join(token);
  await syncInTurn(other, other, a);
  expect(await other.notices()).toEqual([expect.stringMatching(/is called 7b/i)]);
});

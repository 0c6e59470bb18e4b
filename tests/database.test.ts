import { shiftDay } from "@desktally/core/days";
import { makeRecord } from "@desktally/core/entities";
import { blankSeats } from "@desktally/core/seats";
import { tally } from "@desktally/core/tally";
import { listClassesAndSubjects, moveEntry } from "../src/db/classes";
import { openDatabase } from "../src/db/database";
import { listDraftSlots, putDraft } from "../src/db/drafts";
import { patchEntity, removeEntity } from "../src/db/edits";
import { buildExport } from "../src/db/export";
import { listRecords, saveRecord } from "../src/db/records";
import { versions } from "../src/db/schema";
import { seedClass } from "./support/classes";
import { anyRoster, fc } from "./support/properties";
import { openTestSqlite } from "./support/sqlite";

const open = async () => openDatabase(await openTestSqlite());

test("no roster edit, rename, reorder or archive changes an earlier record", async () => {
  const subject = fc.nat(2);
  const step = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        subject,
        marks: fc.string({ unit: fc.constantFrom(..."nsle"), minLength: 60, maxLength: 60 }),
      }),
    },
    { weight: 2, arbitrary: fc.record({ classPatch: anyRoster }) },
    fc.record({
      classPatch: fc.record({ name: fc.constantFrom("8B", "九C"), archived: fc.boolean() }),
    }),
    fc.record({
      subject,
      subjectPatch: fc.record({ name: fc.constantFrom("X", "Y"), archived: fc.boolean() }),
    }),
    fc.record({ subject, move: fc.constantFrom(-1, 1) }),
  );
  const year = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) =>
    (await open()).write(async (db) => {
      const { classId, date: start } = await seedClass(db, "7B", ["A", "B", "C"]);
      const ids = (await listClassesAndSubjects(db)).subjects.map(({ id }) => id);
      const saved = [];
      for (const [index, { subject, marks, classPatch, subjectPatch, move }] of steps.entries()) {
        if (classPatch) await patchEntity(db, "class", classId, classPatch);
        if (subjectPatch) await patchEntity(db, "subject", ids[subject], subjectPatch);
        if (move) await moveEntry(db, ids[subject], move);
        if (marks) {
          const [roster] = (await listClassesAndSubjects(db)).classes;
          const slot = { classId, subjectId: ids[subject], date: shiftDay(start, index) };
          saved.push(
            makeRecord(
              slot,
              blankSeats(roster).replace(/n/g, (_, at) => marks[at]),
              "teacher",
            ),
          );
          await saveRecord(db, saved.at(-1));
        }
        expect((await listRecords(db, { classId })).reverse()).toMatchObject(saved);
      }
      const file = await buildExport(db, {
        classId,
        subjectId: null,
        range: { start, end: "2025-12-31" },
      });
      const figures = (file?.text.split("\r\n").slice(1, -1) ?? []).map((line) =>
        line.split(",").slice(3, 9).map(Number),
      );
      expect(figures).toEqual(
        saved
          .map(({ seats }) => tally(seats))
          .map((t) => [t.active, t.submitted, t.late, t.excused, t.notSubmitted, t.rate]),
      );
    }),
  );
  await fc.assert(year, { numRuns: 25 });
});

test("any name is stored as it is", async () => {
  const database = await open();
  const { classId } = await database.write((db) => seedClass(db));
  const stored = fc.asyncProperty(fc.string({ unit: "grapheme", minLength: 1 }), async (name) => {
    await database.write((db) => patchEntity(db, "class", classId, { name }));
    expect((await database.read(listClassesAndSubjects)).classes[0].name).toBe(name);
  });
  await fc.assert(stored, {
    examples: [["007"], ["null"], ['["x"]'], ["'); drop table classes; --"], ["\\u0041"]],
  });
});

test("a failed write stores nothing, and takes no other write with it", async () => {
  const database = await open();
  const failing = database.write(async (db) => {
    await seedClass(db, "lost");
    throw new Error("disk full");
  });
  const beside = database.write((db) => seedClass(db, "kept"));
  await expect(failing).rejects.toThrow("disk full");
  await beside;
  expect((await database.read(listClassesAndSubjects)).classes).toMatchObject([{ name: "kept" }]);
});

test.each(["class", "subject"])(
  "deleting a %s takes its records and drafts, and leaves one tombstone",
  async (kind) => {
    await (
      await open()
    ).write(async (db) => {
      const [doomed, other] = [await seedClass(db), await seedClass(db, "8A")];
      for (const slot of [doomed, other]) {
        await saveRecord(db, makeRecord(slot, "ssnn", "teacher"));
        await putDraft(db, { ...slot, seats: "sssn", startedFrom: "ssnn" });
      }
      await removeEntity(db, kind, doomed[`${kind}Id`]);
      expect(await listRecords(db, {})).toMatchObject([other]);
      expect(await listDraftSlots(db)).toMatchObject([other]);
      const ledger = await db.select().from(versions);
      expect(ledger.filter(({ deleted }) => deleted)).toMatchObject([{ kind }]);
      expect(ledger.filter((row) => row.kind === "record")).toHaveLength(1);
      await expect(saveRecord(db, makeRecord(doomed, "ssss", "teacher"))).rejects.toThrow(
        "deleted",
      );
    });
  },
);

test("a database from a newer release is refused, not touched", async () => {
  const sqlite = await openTestSqlite();
  sqlite.raw.exec("create table later (x); pragma user_version = 99");
  const before = sqlite.raw.export();
  await expect(openDatabase(sqlite)).rejects.toThrow("newer DeskTally");
  expect(sqlite.raw.export()).toEqual(before);
});

test("a full disk is reported as that, and not as a rollback that failed", async () => {
  const sqlite = await openTestSqlite();
  const database = await openDatabase(sqlite);
  const { execAsync } = sqlite;
  sqlite.execAsync = async (sql) => {
    if (sql !== "COMMIT") return execAsync(sql);
    await execAsync("ROLLBACK");
    throw new Error("database or disk is full");
  };
  await expect(database.write((db) => seedClass(db))).rejects.toThrow("disk is full");
});

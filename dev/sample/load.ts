import { dayOf } from "@desktally/core/days";
import { KINDS } from "@desktally/core/entities";
import { firstVersion } from "@desktally/core/sync/lineage";
import type { SQLiteDatabase } from "expo-sqlite";
import { listClassesAndSubjects } from "../../src/db/classes";
import { TABLES } from "../../src/db/contents";
import { openDatabase } from "../../src/db/database";
import { putRows } from "../../src/db/rows";
import { versions } from "../../src/db/schema";
import { PLANS } from "./plans";
import { makeSchool } from "./school";

/** Fills a database that has no classes yet. One that has any is left alone. */
export async function loadSample(sqlite: SQLiteDatabase, name: string) {
  const plan = PLANS[name];
  if (!plan)
    throw new Error(`There is no sample “${name}”. Choose from ${Object.keys(PLANS).join(", ")}.`);

  const database = await openDatabase(sqlite);
  await database.write(async (db) => {
    if ((await listClassesAndSubjects(db)).classes.length > 0) return;
    const school = makeSchool(plan, dayOf(new Date()));
    const fresh = {
      deleted: false,
      ...firstVersion(Date.now()),
      madeHere: true,
      serverUpdatedAt: null,
      waitingSince: Date.now(),
      syncState: "pending" as const,
    };
    for (const kind of KINDS) {
      await putRows(db, TABLES[kind], school[kind]);
      await putRows(
        db,
        versions,
        school[kind].map(({ id }) => ({ id, kind, ...fresh })),
      );
    }
  });
}

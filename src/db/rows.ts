import { eq, getTableColumns, inArray, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Db } from "./database";

type Keyed = SQLiteTable & { id: SQLiteColumn };

/** A list bound as one JSON value, which is quick to pass to SQLite and has no length limit. */
const each = (values: readonly unknown[]) => sql`json_each(${JSON.stringify(values)})`;

const isAmong = (column: SQLiteColumn, ids: readonly string[]) =>
  inArray(column, sql`(select value from ${each(ids)})`);

export async function findRow<T extends Keyed>(db: Db, table: T, id: string) {
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row as T["$inferSelect"] | undefined;
}

export async function findRows<T extends Keyed>(db: Db, table: T, ids: readonly string[]) {
  const rows = ids.length > 0 ? await db.select().from(table).where(isAmong(table.id, ids)) : [];
  return new Map(rows.map((row) => [row.id as string, row as T["$inferSelect"]]));
}

/** Inserts whole rows, or updates those with the same ids. SQLite's REPLACE would skip triggers. */
export async function putRows<T extends Keyed>(
  db: Db,
  table: T,
  rows: readonly T["$inferSelect"][],
) {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const list = (itemOf: (name: string, index: number) => string) =>
    sql.raw(columns.map(([, column], index) => itemOf(`"${column.name}"`, index)).join(", "));
  const names = list((name) => name);
  const cells = list((_, index) => `value ->> ${index}`);
  const values = rows.map((row) => columns.map(([key]) => row[key]));
  // Without a WHERE, SQLite would read ON as the start of a join.
  await db.run(
    sql`insert into ${table} (${names}) select ${cells} from ${each(values)} where true
      on conflict (id) do update set (${names}) = (${list((name) => `excluded.${name}`)})`,
  );
}

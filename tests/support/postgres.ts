import { randomUUID } from "node:crypto";
import { Client } from "pg";

export const hasPostgres = !!process.env.DATABASE_URL;

if (process.env.CI && !hasPostgres) throw new Error("Under CI the tests need DATABASE_URL.");

export async function query(connectionString, text, values) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database beside the one that DATABASE_URL names, which itself is never changed. */
export async function throwawayDatabase(options = "") {
  const name = `desktally_test_${randomUUID().replaceAll("-", "")}`;
  await query(process.env.DATABASE_URL, `create database ${name} ${options}`);
  const url = new URL(process.env.DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => query(process.env.DATABASE_URL, `drop database ${name} with (force)`),
  };
}

/** Every row of every table, as text. */
export async function everythingStored(url) {
  const tables = await query(url, "select tablename from pg_tables where schemaname = 'public'");
  const rows = await Promise.all(
    tables.map(({ tablename }) => query(url, `select * from ${tablename}`)),
  );
  return JSON.stringify(rows.flat());
}

import { isParentTombstone } from "@desktally/core/sync/items";
import type { StoredItem } from "@desktally/core/sync/merge";
import { and, eq, gt, sql } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Change, LockedAccount, SyncStore } from "../store";
import type { Connection } from "./connection";
import { accounts, items } from "./schema";

/** A class's tombstone can be large, so a page also ends once it is this big. */
const PAGE_BYTES = 2 * 1024 * 1024;

function rowOf({ cursor, item }: Change) {
  const { id, seen, outranked } = item;
  if (!isParentTombstone(item)) return { id, cursor, item, memory: "" };
  return {
    id,
    cursor,
    item: { ...item, seen: [], outranked: [] },
    memory: JSON.stringify({ seen, outranked }),
  };
}

export const postgresSync = ({ db, transaction }: Connection): SyncStore => ({
  async addAccount(id, tokenDigest) {
    await db.insert(accounts).values({ id, tokenDigest });
  },

  async accountFor(tokenDigest) {
    const [account] = await db
      .select({ id: accounts.id })
      .from(accounts)
      .where(eq(accounts.tokenDigest, tokenDigest));
    return account?.id;
  },

  async eraseAccount(id) {
    await db.delete(accounts).where(eq(accounts.id, id));
  },

  lockAccount: (id, work) =>
    transaction(async (tx) => {
      const [account] = await tx
        .select()
        .from(accounts)
        .where(eq(accounts.id, id))
        .for("no key update");
      return account && work(locked(tx, account));
    }),

  async readPage(accountId, { since, limit, kind }) {
    const size = sql`octet_length(${items.memory})`;
    const bytesBefore = sql`sum(${size}) over (order by ${items.cursor}) - ${size}`;
    const page = db
      .select({
        cursor: items.cursor,
        item: items.item,
        memory: sql<
          string | null
        >`case when ${bytesBefore} < ${PAGE_BYTES} then ${items.memory} end`.as("memory"),
      })
      .from(items)
      .where(
        and(
          eq(items.accountId, accountId),
          gt(items.cursor, since),
          kind && sql`${items.item} ->> 'kind' = ${kind}`,
        ),
      )
      .orderBy(items.cursor)
      .limit(limit + 1)
      .as("page");
    // One statement sees one state of the account, so the totals are those of the items beside them.
    const rows = await db
      .select({
        totals: { count: accounts.count, checksum: accounts.checksum },
        cursor: page.cursor,
        item: page.item,
        memory: page.memory,
      })
      .from(accounts)
      .leftJoin(page, sql`true`)
      .where(eq(accounts.id, accountId))
      .orderBy(page.cursor);
    if (!rows[0]) return undefined;

    const changes = rows.slice(0, limit).flatMap(({ cursor, item, memory }) => {
      if (cursor === null || item === null || memory === null) return [];
      return { cursor, item: memory ? ({ ...item, ...JSON.parse(memory) } as StoredItem) : item };
    });
    const more = changes.length > 0 && rows.length > changes.length;
    return { changes, more, totals: rows[0].totals };
  },
});

const locked = (
  tx: NodePgDatabase,
  { id, lastCursor, count, checksum }: typeof accounts.$inferSelect,
): LockedAccount => ({
  lastCursor,
  totals: { count, checksum },

  async find(ids) {
    // One index probe per id. Given a list, the planner scans all of an account too new for its statistics.
    const one = tx
      .select({ item: items.item })
      .from(items)
      .where(and(eq(items.accountId, id), eq(items.id, sql`wanted`)));
    const rows = await tx
      .select({ item: sql`${one}`.mapWith(items.item) })
      .from(sql`unnest(${sql.param(ids)}::uuid[]) wanted`);
    return rows.flatMap(({ item }) => item ?? []);
  },

  async childrenOf(ids) {
    const parents = sql`array[${items.item} #>> '{content,classId}', ${items.item} #>> '{content,subjectId}']`;
    const rows = await tx
      .select({ item: items.item })
      .from(items)
      .where(and(eq(items.accountId, id), sql`${parents} && ${sql.param(ids)}::text[]`));
    return rows.map(({ item }) => item);
  },

  async write(changes, removedIds, totals) {
    const rows = JSON.stringify(changes.map(rowOf));
    await tx
      .insert(items)
      .select(
        sql`select ${id}::uuid, * from json_to_recordset(${rows}::json) as change(id uuid, cursor bigint, item json, memory text)`,
      )
      .onConflictDoUpdate({
        target: [items.accountId, items.id],
        set: {
          cursor: sql`excluded.stamp`,
          item: sql`excluded.item`,
          memory: sql`excluded.memory`,
        },
      });

    if (removedIds.length > 0) {
      await tx
        .delete(items)
        .where(
          and(eq(items.accountId, id), sql`${items.id} = any(${sql.param(removedIds)}::uuid[])`),
        );
    }
    await tx
      .update(accounts)
      .set({ lastCursor: changes.at(-1)!.cursor, ...totals })
      .where(eq(accounts.id, id));
  },
});

import { and, eq, gt, sql } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import type { LockedAccount, SyncStore } from "../store";
import type { Connection } from "./connection";
import { accounts, items } from "./schema";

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

  changesSince: (accountId, stamp, limit) =>
    db
      .select({ stamp: items.stamp, item: items.item })
      .from(items)
      .where(and(eq(items.accountId, accountId), gt(items.stamp, stamp)))
      .orderBy(items.stamp)
      .limit(limit),
});

const locked = (
  tx: NodePgDatabase,
  { id, lastStamp, itemCount }: typeof accounts.$inferSelect,
): LockedAccount => ({
  lastStamp,
  itemCount,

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

  async write(changes, added, deletedParents) {
    const rows = JSON.stringify(changes.map((change) => ({ id: change.item.id, ...change })));
    await tx
      .insert(items)
      .select(
        sql`select ${id}::uuid, * from json_to_recordset(${rows}::json) as change(id uuid, stamp bigint, item json)`,
      )
      .onConflictDoUpdate({
        target: [items.accountId, items.id],
        set: { stamp: sql`excluded.stamp`, item: sql`excluded.item` },
      });

    let removed = 0;
    if (deletedParents.length > 0) {
      const parents = sql`array[${items.item} #>> '{content,classId}', ${items.item} #>> '{content,subjectId}']`;
      const result = await tx
        .delete(items)
        .where(
          and(eq(items.accountId, id), sql`${parents} && ${sql.param(deletedParents)}::text[]`),
        );
      removed = result.rowCount ?? 0;
    }
    await tx
      .update(accounts)
      .set({ lastStamp: changes.at(-1)!.stamp, itemCount: itemCount + added - removed })
      .where(eq(accounts.id, id));
  },
});

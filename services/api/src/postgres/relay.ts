import { and, desc, eq, gt, lte, or } from "drizzle-orm";
import type { RelayStore } from "../store";
import type { Connection } from "./connection";
import { failures, issuedCodes, rooms } from "./schema";

export const postgresRelay = ({ db }: Connection): RelayStore => ({
  addRoom: async (room) =>
    (await db.insert(rooms).values(room).onConflictDoNothing()).rowCount === 1,

  findRoom: async (key, value) => (await db.select().from(rooms).where(eq(rooms[key], value)))[0],

  newestRoom: async () =>
    (await db.select().from(rooms).orderBy(desc(rooms.expiresAt)).limit(1))[0],

  async removeRoom(id) {
    await db.delete(rooms).where(eq(rooms.id, id));
  },

  async addIssuedCode(code, expiresAt) {
    await db
      .insert(issuedCodes)
      .values({ code, expiresAt })
      .onConflictDoUpdate({ target: issuedCodes.code, set: { expiresAt } });
  },

  wasIssued: async (code, now) =>
    (await db.$count(
      issuedCodes,
      and(eq(issuedCodes.code, code), gt(issuedCodes.expiresAt, now)),
    )) > 0,

  async addFailure(failure) {
    await db.insert(failures).values(failure);
  },

  failuresOf: (device, address, now) =>
    db
      .select()
      .from(failures)
      .where(
        and(
          or(eq(failures.device, device), eq(failures.address, address)),
          gt(failures.expiresAt, now),
        ),
      ),

  async removeExpired(now) {
    for (const table of [rooms, failures, issuedCodes])
      await db.delete(table).where(lte(table.expiresAt, now));
  },
});

import { parentIds } from "@desktally/core/sync/items";
import { eq, lt } from "drizzle-orm";
import { putContents, type OwnItem } from "../contents";
import type { Db } from "../database";
import { findRow, findRows, putRows } from "../rows";
import { deletedChildren, versions } from "../schema";
import { getSetting } from "../settings";

// A deletion empties the server, and a device that overrules it later may lack the latest records.

const KEPT_MS = 30 * 24 * 3_600_000;

export async function setChildrenAside(db: Db, id: string, family: OwnItem[]) {
  if (!(await getSetting(db, "account"))) return;
  const items = family.filter((item) => item.id !== id);
  await putRows(db, deletedChildren, [{ id, items, deletedAt: Date.now() }]);
}

/** Each waits to be sent, so the server settles it against whatever the other device brought back. */
export async function bringChildrenBack(db: Db, id: string) {
  const { items = [] } = (await findRow(db, deletedChildren, id)) ?? {};
  const own = await findRows(
    db,
    versions,
    items.map((item) => item.id),
  );
  const wanted = items.filter(
    (item) => ![item.id, ...parentIds(item)].some((part) => own.get(part)?.deleted),
  );

  await putContents(db, wanted);
  await putRows(
    db,
    versions,
    wanted.map((item) => ({
      ...item,
      deleted: false,
      serverUpdatedAt: own.get(item.id)?.serverUpdatedAt ?? null,
      syncState: "pending" as const,
      waitingSince: Date.now(),
    })),
  );
  await db.delete(deletedChildren).where(eq(deletedChildren.id, id));
}

export async function eraseDeletedChildren(db: Db) {
  await db.delete(deletedChildren).where(lt(deletedChildren.deletedAt, Date.now() - KEPT_MS));
}

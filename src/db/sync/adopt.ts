import { KINDS } from "@desktally/core/entities";
import { parentIds, type Item } from "@desktally/core/sync/items";
import { dropContent, TABLES } from "../contents";
import type { Db } from "../database";
import { findRows, putRows } from "../rows";
import { versions } from "../schema";
import { noteLostRecords } from "./notices";

/** Takes the server's versions as this device's own, except under a class or subject that it has deleted. */
export async function adoptItems(db: Db, offered: Item[]) {
  const lineOf = (item: Item) =>
    item.content ? [...parentIds(item), ...(item.kind === "record" ? [] : [item.id])] : [];
  const known = await findRows(db, versions, [...new Set(offered.flatMap(lineOf))]);
  const items = offered.filter((item) => !lineOf(item).some((id) => known.get(id)?.deleted));

  for (const kind of KINDS) {
    await putRows(
      db,
      TABLES[kind],
      items.flatMap((item) => (item.kind === kind && item.content) || []),
    );
  }
  await putRows(
    db,
    versions,
    items.map(({ id, kind, updatedAt, content }) => ({
      id,
      kind,
      deleted: !content,
      updatedAt,
      baseUpdatedAt: updatedAt,
      superseded: [],
      syncState: "synced" as const,
    })),
  );
  for (const { kind, id, content } of items) {
    if (content) continue;
    if (kind !== "record") await noteLostRecords(db, kind, id);
    await dropContent(db, kind, id);
  }
}

import { isListed, type Item } from "@desktally/core/sync/items";
import { lineageOf } from "@desktally/core/sync/lineage";
import { dropContent, putContents, withContents, type Version } from "../contents";
import type { Db } from "../database";
import { putRows } from "../rows";
import { versions } from "../schema";
import { bringChildrenBack } from "./deleted-children";
import { noteLoss } from "./notices";
import { hearOfOverruling } from "./overruling";

function copyOf(item: Item, ours: Version | undefined): Version {
  const { id, kind, updatedAt } = item;
  return {
    ...lineageOf(item),
    id,
    kind,
    deleted: !item.content,
    baseUpdatedAt: updatedAt,
    madeHere: ours?.updatedAt === updatedAt && ours.madeHere,
    serverUpdatedAt: updatedAt,
    syncState: "synced",
    waitingSince: null,
  };
}

/** Takes the server's versions in place of this device's, which are in `own`. */
export async function adoptItems(db: Db, items: Item[], own: Map<string, Version>) {
  const byId = new Map(items.map((item) => [item.id, item]));
  const replaced = items.flatMap(({ id }) => own.get(id) ?? []);
  for (const ours of await withContents(db, replaced)) {
    const theirs = byId.get(ours.id)!;
    await noteLoss(db, ours, theirs);
    if (isListed(theirs)) await hearOfOverruling(db, ours, theirs);
  }

  await putContents(db, items);
  await putRows(
    db,
    versions,
    items.map((item) => copyOf(item, own.get(item.id))),
  );
  for (const { kind, id, content } of items) {
    if (!content) await dropContent(db, kind, id);
    else if (kind !== "record" && own.get(id)?.deleted) await bringChildrenBack(db, id);
  }
}

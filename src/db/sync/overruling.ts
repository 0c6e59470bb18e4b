import type { ListedKind } from "@desktally/core/entities";
import { missesWork, overrule } from "@desktally/core/sync/deletion";
import { isListed, type Item, type ListedItem } from "@desktally/core/sync/items";
import { accountsFor, lineageOf, supersedes } from "@desktally/core/sync/lineage";
import { isDraftUnder, isInFamily, loadFamily, type OwnItem } from "../contents";
import type { Db } from "../database";
import { putRows } from "../rows";
import { drafts, versions } from "../schema";
import { newVersionTime } from "../clock";
import { noteKept, noteLoss } from "./notices";
import { sendAgain } from "./outbox";

// A class's or subject's deletion is overruled if it would take work that its device had not seen.

/** The teacher is being told, so these drafts will not hold up a second deletion. */
async function spareDrafts(db: Db, { kind, id }: ListedItem) {
  await db.update(drafts).set({ spared: true }).where(isDraftUnder(kind, id));
}

/** A tombstone from 1.0.0 does not say what was under it. */
const listsChildren = (tombstone: Item) => tombstone.editedAt.deleted !== undefined;

async function wouldTakeUnseenWork(db: Db, tombstone: Item, parent: ListedItem, family: OwnItem[]) {
  const work = listsChildren(tombstone) ? family : family.filter(({ madeHere }) => madeHere);
  if (missesWork(tombstone, work)) return true;
  const overruledAt = parent.editedAt.deleted;
  const wasTold = overruledAt === undefined || accountsFor(tombstone, overruledAt);
  const unsaved = await db.select().from(drafts).where(isDraftUnder(parent.kind, parent.id));
  return unsaved.some(({ spared }) => !spared || !wasTold);
}

/** Keeps a class or subject against the server's tombstone if there is cause, and says whether it did. */
export async function keepAgainst(db: Db, kind: ListedKind, tombstone: Item): Promise<boolean> {
  const { id } = tombstone;
  const family = await loadFamily(db, kind, id);
  const parent = family.find((item) => item.id === id);
  if (!parent) return false;

  let version = { ...parent, serverUpdatedAt: tombstone.updatedAt };
  if (!supersedes(parent, tombstone)) {
    if (!isListed(parent) || !(await wouldTakeUnseenWork(db, tombstone, parent, family))) {
      for (const item of family) await noteLoss(db, item, tombstone);
      return false;
    }
    const overruling = lineageOf(overrule(tombstone, parent, await newVersionTime(db)));
    version = { ...version, ...overruling, madeHere: true };
    await spareDrafts(db, parent);
    await noteKept(db, parent, "elsewhere");
  }

  // The server has dropped the children, so they all go to it again.
  await db
    .update(versions)
    .set({ serverUpdatedAt: null })
    .where(isInFamily(db, kind, id));
  await putRows(db, versions, [version]);
  await sendAgain(db, isInFamily(db, kind, id));
  return true;
}

/** Tells a device that had a part in it, if `theirs` brings news of an overruled deletion. */
export async function hearOfOverruling(db: Db, ours: OwnItem, theirs: ListedItem) {
  const overruledAt = theirs.editedAt.deleted;
  if (
    overruledAt === undefined ||
    overruledAt === ours.editedAt.deleted ||
    accountsFor(ours, overruledAt)
  )
    return;
  await spareDrafts(db, theirs);
  const family = await loadFamily(db, theirs.kind, theirs.id);
  if (!family.some(({ madeHere }) => madeHere)) return;
  const ownDeletion = listsChildren(ours) ? "here" : "beforeUpdate";
  await noteKept(db, theirs, ours.deleted ? ownDeletion : "elsewhere");
}

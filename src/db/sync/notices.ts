import { isActive, slotOf } from "@desktally/core/entities";
import { repeatedNames } from "@desktally/core/names";
import { compareFields, differingFields, editTimeOf, valuesOf } from "@desktally/core/sync/fields";
import { isListed, type FieldName, type Item, type ListedItem } from "@desktally/core/sync/items";
import { knowinglyReplaces } from "@desktally/core/sync/lineage";
import { eq } from "drizzle-orm";
import type { DeletedWhere, NoticeFacts } from "../../types/notices";
import { listClassesAndSubjects } from "../classes";
import type { OwnItem } from "../contents";
import type { Db } from "../database";
import { findRow } from "../rows";
import { classes, notices, subjects } from "../schema";

export const listNotices = (db: Db) => db.select().from(notices).orderBy(notices.id);

export async function dismissNotice(db: Db, id: number) {
  await db.delete(notices).where(eq(notices.id, id));
}

async function addNotice(db: Db, facts: NoticeFacts) {
  const same = await db.select().from(notices).where(eq(notices.facts, facts));
  if (same.length === 0) await db.insert(notices).values({ facts });
}

async function namesOf(db: Db, content: NonNullable<Item["content"]>) {
  const classRoom = "classId" in content ? await findRow(db, classes, content.classId) : undefined;
  const entry = "subjectId" in content ? await findRow(db, subjects, content.subjectId) : content;
  return [classRoom, entry].flatMap((named) => named?.name ?? []);
}

async function noteFields(
  db: Db,
  fields: FieldName[],
  winner: ListedItem,
  loser: ListedItem,
  keptHere: boolean,
) {
  for (const field of fields) {
    // Two orders of a list are not worth the teacher's attention.
    if (field === "order") continue;
    await addNotice(db, {
      about: "fieldConflict",
      names: await namesOf(db, winner.content),
      keptHere,
      kept: valuesOf(winner.content, field),
      lost: valuesOf(loser.content, field),
    });
  }
}

/** Tells of any work of this device's that `theirs` replaces unseen. It may be a parent's tombstone. */
export async function noteLoss(db: Db, ours: OwnItem, theirs: Item) {
  if (!ours.madeHere) return;
  if (isListed(ours) && isListed(theirs)) {
    const lost = differingFields(ours.content, theirs.content).filter((field) =>
      theirs.outranked.includes(editTimeOf(ours, field)),
    );
    await noteFields(db, lost, theirs, ours, false);
  }
  if (ours.kind !== "record") return;
  if (knowinglyReplaces(theirs, ours)) return;

  const kept = theirs.kind === "record" ? theirs.content : null;
  const record = ours.content ?? kept;
  if (!record || ours.content?.seats === kept?.seats) return;
  const place = { names: await namesOf(db, record), slot: slotOf(record) };
  if (!ours.content) return addNotice(db, { about: "recordKept", ...place });
  await addNotice(db, {
    about: "recordConflict",
    ...place,
    keptHere: false,
    kept: kept?.seats ?? null,
    lost: record.seats,
  });
}

/** Tells of another device's work that `ours` replaced unseen. */
export async function noteWin(db: Db, ours: OwnItem, theirs: Item) {
  if (!ours.madeHere) return;
  if (isListed(ours) && isListed(theirs)) {
    const won = compareFields(theirs, ours).filter(
      ({ conflict, pushedWins }) => conflict && pushedWins,
    );
    await noteFields(
      db,
      won.map(({ field }) => field),
      ours,
      theirs,
      true,
    );
  }
  if (ours.kind !== "record" || theirs.kind !== "record" || !ours.content || !theirs.content)
    return;
  await addNotice(db, {
    about: "recordConflict",
    names: await namesOf(db, ours.content),
    slot: slotOf(ours.content),
    keptHere: true,
    kept: ours.content.seats,
    lost: theirs.content.seats,
  });
}

export async function noteKept(db: Db, { kind, content }: ListedItem, deleted: DeletedWhere) {
  await addNotice(db, {
    about: "parentKept",
    names: await namesOf(db, content),
    kind,
    deleted,
  });
}

export async function noteTwins(db: Db) {
  const lists = await listClassesAndSubjects(db);
  const active = lists.classes.filter(isActive);
  const groups = [
    active,
    ...active.map(({ id }) =>
      lists.subjects.filter((subject) => subject.classId === id && isActive(subject)),
    ),
  ];
  const names = groups.flatMap((group) => repeatedNames(group.map(({ name }) => name)));
  if (names.length > 0) await addNotice(db, { about: "twins", names });
}

import { isActive, type ClassFields, type ListedKind } from "@desktally/core/entities";
import { findClash } from "@desktally/core/names";
import { addClass, ensureSubjects, listSiblings, moveEntry, replaceClass } from "../db/classes";
import { patchEntity, removeEntity, requireEntity } from "../db/edits";
import type { Effects, Storage } from "./storage";

const EDIT: Effects = { syncs: true, outdates: ["classes"] };

/** What the teacher does to classes and subjects. */
export const createClassActions = ({ lists, write }: Storage) => ({
  store: lists,

  add: (fields: ClassFields, subjectNames: readonly string[]) =>
    write((db) => addClass(db, fields, subjectNames), EDIT),

  edit: (id: string, fields: Partial<ClassFields>) =>
    write((db) => patchEntity(db, "class", id, fields), EDIT),

  startNextYear: (oldId: string, fields: ClassFields, subjectNames: readonly string[]) =>
    write((db) => replaceClass(db, oldId, fields, subjectNames), EDIT),

  addSubjects: (classId: string, names: readonly string[]) =>
    write((db) => ensureSubjects(db, classId, names), EDIT),

  renameSubject: (id: string, name: string) =>
    write((db) => patchEntity(db, "subject", id, { name }), EDIT),

  move: (id: string, step: 1 | -1) =>
    // Records are listed in the order of their subjects.
    write((db) => moveEntry(db, id, step), { syncs: true, outdates: ["classes", "records"] }),

  archive: (kind: ListedKind, id: string) =>
    write((db) => patchEntity(db, kind, id, { archived: true }), EDIT),

  /** If another has taken its name, nothing changes and that name is returned. */
  restore: (kind: ListedKind, id: string) =>
    write(async (db) => {
      const { name } = await requireEntity(db, kind, id);
      const others = (await listSiblings(db, id)).filter(
        (other) => other.id !== id && isActive(other),
      );
      const clash = findClash(
        name,
        others.map((other) => other.name),
      );
      if (!clash) await patchEntity(db, kind, id, { archived: false });
      return clash;
    }, EDIT),

  remove: (kind: ListedKind, id: string) =>
    write((db) => removeEntity(db, kind, id), {
      syncs: true,
      outdates: ["classes", "records", "drafts"],
    }),
});

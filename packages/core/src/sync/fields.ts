import type { ClassRoom, Subject } from "../entities";
import { FIELD_NAMES, type FieldName, type Lineage, type ListedItem } from "./items";
import { accountsFor, mayHaveForgotten } from "./lineage";

type Listed = ClassRoom | Subject;
/** The properties of a class or subject that the teacher can change. */
export type EditableValues = Partial<Omit<ClassRoom & Subject, "id" | "classId" | "createdAt">>;

/** The field that each property merges as. */
const FIELD_OF: Record<keyof EditableValues, FieldName> = {
  name: "name",
  order: "order",
  archived: "archived",
  studentCount: "roster",
  vacantSeats: "roster",
  seatsPerRow: "seatsPerRow",
  colour: "colour",
};

export function valuesOf(content: EditableValues, field: FieldName): EditableValues {
  const properties = Object.keys(FIELD_OF) as (keyof EditableValues)[];
  return Object.fromEntries(
    properties
      .filter((property) => FIELD_OF[property] === field && property in content)
      .map((property) => [property, content[property]]),
  );
}

export const fieldsOf = (content: Listed) =>
  FIELD_NAMES.filter((field) => Object.keys(valuesOf(content, field)).length > 0);

export const differingFields = (a: EditableValues, b: EditableValues) =>
  FIELD_NAMES.filter(
    (field) => JSON.stringify(valuesOf(a, field)) !== JSON.stringify(valuesOf(b, field)),
  );

export const editTimeOf = (item: Lineage, field: FieldName) =>
  item.editedAt[field] ?? item.updatedAt;

/** The edit times that carry over from `before` to a version that holds `after`. */
export function unchangedEditTimes(before: ListedItem, after: Listed = before.content) {
  const times = { ...before.editedAt };
  for (const field of fieldsOf(before.content)) times[field] = editTimeOf(before, field);
  for (const field of differingFields(before.content, after)) delete times[field];
  return times;
}

const isNewsTo = (version: Lineage, time: number) =>
  !accountsFor(version, time) && !mayHaveForgotten(version, time);

/** For each field that differs: whether `pushed` has the value to keep, and whether both changed it. */
export function compareFields(stored: ListedItem, pushed: ListedItem) {
  return differingFields(stored.content, pushed.content).map((field) => {
    const storedTime = editTimeOf(stored, field);
    const pushedTime = editTimeOf(pushed, field);
    const serverChanged = isNewsTo(pushed, storedTime);
    const deviceChanged = isNewsTo(stored, pushedTime);
    const pushedWins = serverChanged === deviceChanged ? pushedTime > storedTime : deviceChanged;
    return { field, pushedWins, conflict: serverChanged && deviceChanged };
  });
}

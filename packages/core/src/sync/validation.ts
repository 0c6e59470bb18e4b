import { isDay } from "../days";
import { CLASS_COLOURS, KINDS, recordIdOf, ROW_WIDTHS, SOURCES, type Kind } from "../entities";
import { marksProblem, rosterProblem } from "../marks";
import { lengthProblem, tidyName } from "../names";
import type { Roster } from "../roster";
import { isId } from "../text-schemas";
import { isInstant } from "./clock";
import { REMEMBERED_BY_DELETION, REMEMBERED_VERSIONS } from "./lineage";
import type { WireContents, WireItem, WireVersion } from "./wire";

// No rule here quotes a value or walks into one, so a value's size and depth cost nothing.

const MAX_ORDER = 1_000_000_000;
/** Above the longest valid name, in code units. */
const MAX_TEXT = 500;
const MAX_EDITED_FIELDS = 20;
const MAX_FIELD_NAME = 30;

type Rule = [mustBe: string, passes: (value: unknown) => boolean];

const text = (mustBe: string, passes: (value: string) => boolean): Rule => [
  mustBe,
  (value) => typeof value === "string" && value.length <= MAX_TEXT && passes(value),
];
const oneOf = (values: readonly unknown[]): Rule => [
  `one of ${values.map(String).join(", ")}`,
  (value) => values.includes(value),
];
const optional = ([mustBe, passes]: Rule): Rule => [
  mustBe,
  (value) => value === undefined || value === null || passes(value),
];

const id = text("a lower-case UUID", isId);
const instant = text("an ISO 8601 time with a zone", isInstant);
const flag = oneOf([true, false]);
const times = (limit: number) =>
  optional([
    `a list of up to ${limit} times in milliseconds`,
    (value) => Array.isArray(value) && value.length <= limit && value.every(Number.isSafeInteger),
  ]);

function isTimesByField(value: unknown) {
  if (typeof value !== "object" || Array.isArray(value)) return false;
  const entries = Object.entries(value!);
  return (
    entries.length <= MAX_EDITED_FIELDS &&
    entries.every(
      ([field, time]) =>
        field.length <= MAX_FIELD_NAME && /^[a-z]+$/i.test(field) && Number.isSafeInteger(time),
    )
  );
}

const VERSION: Record<keyof WireVersion | "kind" | "deleted", Rule> = {
  kind: oneOf(KINDS),
  id,
  deleted: flag,
  updatedAt: instant,
  baseUpdatedAt: optional(instant),
  seen: times(REMEMBERED_VERSIONS),
  outranked: times(REMEMBERED_VERSIONS),
  editedAt: optional(["an object of times in milliseconds", isTimesByField]),
};

const PARENT_TOMBSTONE = {
  ...VERSION,
  seen: times(REMEMBERED_BY_DELETION),
  outranked: times(REMEMBERED_BY_DELETION),
};

const LISTED = {
  name: text("a short text", () => true),
  order: [
    `a whole number from 0 to ${MAX_ORDER}`,
    (value) => Number.isInteger(value) && Number(value) >= 0 && Number(value) <= MAX_ORDER,
  ],
  archived: flag,
} satisfies Record<string, Rule>;

/** The roster and the marks depend on each other, and are checked after these. */
const CONTENTS: {
  [K in Kind]: Record<Exclude<keyof WireContents[K], keyof Roster | "marks">, Rule>;
} = {
  class: {
    ...LISTED,
    seatsPerRow: oneOf([...ROW_WIDTHS, null]),
    colour: oneOf(CLASS_COLOURS),
    createdAt: instant,
  },
  subject: { ...LISTED, classId: id },
  record: {
    classId: id,
    subjectId: id,
    date: text("a real date, as YYYY-MM-DD", isDay),
    source: oneOf(SOURCES),
  },
};

function brokenRule(rules: Record<string, Rule>, item: object) {
  for (const [field, [mustBe, passes]] of Object.entries(rules)) {
    if (!passes((item as Record<string, unknown>)[field])) return `${field} must be ${mustBe}`;
  }
  return null;
}

/** Why this version of DeskTally cannot hold a value as an item, or null if it can. */
export function shapeProblem(value: unknown): string | null {
  if (typeof value !== "object" || !value || Array.isArray(value)) return "item must be an object";
  const item = value as WireItem;
  if (item.deleted) return brokenRule(item.kind === "record" ? VERSION : PARENT_TOMBSTONE, item);

  const problem = brokenRule(VERSION, item) ?? brokenRule(CONTENTS[item.kind], item);
  if (problem || item.kind === "subject") return problem;
  if (item.kind === "class") return rosterProblem(item);
  return rosterProblem(item) ?? marksProblem(item, item.marks);
}

/** Why the server does not take a pushed value, or null if it does. */
export function itemProblem(value: unknown): string | null {
  const problem = shapeProblem(value);
  const item = value as WireItem;
  if (problem || item.deleted) return problem;
  if (item.kind === "record") {
    const rightId = recordIdOf(item);
    return item.id === rightId
      ? null
      : `id must be ${rightId}, which its class, subject and date give`;
  }
  if (item.name !== tidyName(item.name))
    return "name must have no control characters or loose white space";
  return lengthProblem(item.kind, item.name);
}

import { boolean, mixed, number, object, ValidationError } from "yup";

import { CLASS_COLOURS, KINDS, recordIdOf, ROW_WIDTHS, SOURCES } from "../entities";
import { nameRule } from "../forms";
import { marksProblem, rosterProblem } from "../marks";
import { tidyName } from "../names";
import { dayRule, idRule, textRule } from "../rules";
import { isInstant } from "./clock";
import type { WireItem } from "./wire";

const MAX_ORDER = 1_000_000_000;
/** Yup quotes a value of the wrong type, which can be as long as the body. */
const MAX_REASON = 200;

const instant = textRule("an ISO 8601 time with a zone", isInstant);

const tombstone = object({
  kind: mixed().required().oneOf(KINDS),
  id: idRule,
  deleted: boolean().required(),
  updatedAt: instant,
  baseUpdatedAt: instant.nullable(),
})
  .required()
  .label("item");

const listed = (kind: "class" | "subject") =>
  tombstone.shape({
    name: nameRule(kind).test(
      "tidy",
      "name must have no control characters or loose white space",
      (name = "") => name === tidyName(name),
    ),
    order: number().required().integer().min(0).max(MAX_ORDER),
    archived: boolean().required(),
  });

type WireRecord = Extract<WireItem, { kind: "record" }>;

// The marks are checked in one pass, because a schema for each mark is many times slower.
function recordProblem(record: WireRecord) {
  const id = recordIdOf(record);
  const misnamed =
    record.id === id ? null : `id must be ${id}, which its class, subject and date give`;
  return rosterProblem(record) ?? marksProblem(record, record.marks) ?? misnamed;
}

const SCHEMAS = {
  class: listed("class").shape({
    seatsPerRow: mixed().nullable().defined().oneOf(ROW_WIDTHS),
    colour: mixed().required().oneOf(CLASS_COLOURS),
    createdAt: instant,
  }),
  subject: listed("subject").shape({ classId: idRule }),
  record: tombstone.shape({
    classId: idRule,
    subjectId: idRule,
    date: dayRule,
    source: mixed().required().oneOf(SOURCES),
  }),
};

/** Why a pushed value is not a valid item, or null if it is one. */
export function itemProblem(value: unknown): string | null {
  const item = value as WireItem | null;
  const live = item?.deleted === false && KINDS.includes(item.kind) ? item : null;
  try {
    (live ? SCHEMAS[live.kind] : tombstone).validateSync(value, {
      strict: true,
      disableStackTrace: true,
    });
  } catch (error) {
    return error instanceof ValidationError
      ? error.message.slice(0, MAX_REASON)
      : "item is nested too deeply to be read";
  }
  if (live?.kind === "class") return rosterProblem(live);
  return live?.kind === "record" ? recordProblem(live) : null;
}

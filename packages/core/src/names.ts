import { countGraphemes } from "unicode-segmenter/grapheme";
import type { ListedKind } from "./entities";
import { MAX_CLASS_NAME, MAX_SUBJECT_NAME } from "./limits";
import { isolate } from "./phrases";

const NAME_LIMITS = { class: MAX_CLASS_NAME, subject: MAX_SUBJECT_NAME };

/** What pasting drags along unseen: zero-width spaces, direction overrides, half characters. */
const STRAY = /[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const GAPS = /[\s\x00-\x1f\x7f-\x9f]+/g;
/** Joiners and selectors shape their neighbours, so names keep them and comparisons skip them. */
const SHAPING = /[\u00ad\u200c-\u200f\ufe00-\ufe0f]/g;
/** Letters that draw nothing. */
const FILLERS = /[\u115f\u1160\u2800\u3164\uffa0]/g;
/** The longest emoji take 15 code units; more than this is a pile of combining marks. */
const UNITS_PER_CHARACTER = 16;

/** A name as it is stored: trimmed, with each run of white space folded to one space. */
export const tidyName = (typed: string) =>
  typed
    .replace(SURROGATES, (units) => (units.length === 2 ? units : ""))
    .replace(STRAY, "")
    .replace(GAPS, " ")
    .trim();

/** Equal for names that a teacher would call the same: 7B, 7b and ７Ｂ. */
export const nameKey = (name: string) =>
  tidyName(name.replace(FILLERS, " ").normalize("NFKC").replace(SHAPING, ""))
    .toUpperCase()
    .toLowerCase();

export function visibleLength(typed: string): number {
  const name = tidyName(typed);
  if (name.replace(SHAPING, "").trim() === "") return 0;
  return Math.max(countGraphemes(name), Math.ceil(name.length / UNITS_PER_CHARACTER));
}

export function findClash(name: string, taken: readonly string[]): string | undefined {
  const key = nameKey(name);
  return taken.find((other) => nameKey(other) === key);
}

/** Each of `names` once, in order, without those already `taken`. */
export function freshNames(names: readonly string[], taken: readonly string[]): string[] {
  const seen = new Set(taken.map(nameKey));
  const fresh = [];
  for (const name of names) {
    const key = nameKey(name);
    if (!seen.has(key)) fresh.push(name);
    seen.add(key);
  }
  return fresh;
}

/** The rule for a name on the wire. Names that released versions stored must go on passing it. */
export function lengthProblem(kind: ListedKind, typed: string) {
  const length = visibleLength(typed);
  const limit = NAME_LIMITS[kind];
  if (length === 0) return `Enter a ${kind} name.`;
  return length > limit
    ? `A ${kind} name has at most ${limit} characters. This has ${length}.`
    : null;
}

/** The rule for a name in a form. */
export function nameProblem(kind: ListedKind, typed: string, taken: readonly string[] = []) {
  const problem = lengthProblem(kind, typed);
  if (problem) return problem;
  if (/^[\p{Default_Ignorable_Code_Point}\s]*$/u.test(nameKey(typed)))
    return `Enter a ${kind} name.`;
  const clash = findClash(typed, taken);
  return clash === undefined ? null : `There is already a ${kind} called “${isolate(clash)}”.`;
}

/** Each name that stands in `names` more than once. */
export function repeatedNames(names: readonly string[]): string[] {
  const keys = names.map(nameKey);
  return freshNames(
    names.filter((_, index) => keys.lastIndexOf(keys[index]!) > index),
    [],
  );
}

/** The names that an entry may not take. Its own stays open to it, even if a twin has that too. */
export function takenNames(
  entries: readonly { name: string; archived: boolean }[],
  ownName?: string,
) {
  const inUse = entries.filter(({ archived }) => !archived).map(({ name }) => name);
  return freshNames(inUse, ownName === undefined ? [] : [ownName]);
}

import { freshNames, nameProblem, tidyName } from "./names";

const MAX_LISTED = 50;

const splitNames = (typed: string, between: RegExp) =>
  typed.split(between).map(tidyName).filter(Boolean);

/** The subjects in typed or pasted text. Lines and tabs part them, while a comma may be part of a name. */
export const readSubjects = (typed: string) => ({
  withCommas: splitNames(typed, /[\r\n\t\u2028]/),
  splitAtCommas: splitNames(typed, /[\r\n\t\u2028,;，；、،؛]/),
});

/** A list may repeat names that are `taken`, as long as it adds any. */
export function subjectsProblem(names: readonly string[], taken: readonly string[]): string | null {
  if (names.length <= 1) return nameProblem("subject", names[0] ?? "", taken);
  if (names.length > MAX_LISTED)
    return `A list has at most ${MAX_LISTED} subjects. This has ${names.length}.`;
  for (const [index, name] of names.entries()) {
    const problem = nameProblem("subject", name);
    if (problem) return `Subject ${index + 1} in the list: ${problem}`;
  }
  return freshNames(names, taken).length > 0
    ? null
    : "The class already has all of these subjects.";
}

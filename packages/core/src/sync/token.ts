import { randomBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import { withPlainDigits } from "../digits";

const TOKEN_BYTES = 16;
export const TOKEN_LENGTH = Math.ceil((TOKEN_BYTES * 8) / 5);

/** An account's token, which the teacher knows as the recovery key. */
export const newToken = () => base32crockford.encode(randomBytes(TOKEN_BYTES));

export const formatRecoveryKey = (token: string) => token.match(/.{1,4}/g)!.join("-");

function decodeToken(letters: string): string[] {
  if (letters.length !== TOKEN_LENGTH) return [];
  try {
    return [base32crockford.encode(base32crockford.decode(letters))];
  } catch {
    return [];
  }
}

/** The words from `first` on, until they are as long as a token. */
function wordsFrom(words: string[], first: number) {
  const taken = words.slice(first, first + TOKEN_LENGTH);
  while (taken.join("").length > TOKEN_LENGTH) taken.pop();
  return taken;
}

const isGroupedAsShown = (words: string[]) => words.slice(0, -1).every((word) => word.length === 4);

/**
 * The token in a typed key, whatever its case, spacing, dashes and O for 0, and with any words around
 * it. Null unless there is exactly one.
 */
export function parseRecoveryKey(typed: string): string | null {
  const words = withPlainDigits(typed).match(/[a-z\d]+/gi) ?? [];
  const runs = words.map((_, first) => wordsFrom(words, first));
  const tokensIn = (candidates: string[][]) =>
    candidates.flatMap((run) => decodeToken(run.join("")));
  // A short word and most of a key can spell another, but not in the key's own groups.
  const asShown = tokensIn(runs.filter(isGroupedAsShown));
  const tokens = asShown.length > 0 ? asShown : tokensIn(runs);
  return new Set(tokens).size === 1 ? tokens[0]! : null;
}

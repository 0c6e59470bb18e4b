import { randomBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import { DASHES, withPlainDigits } from "../digits";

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

/** The words from `first` on, joined until they are as long as a token. */
function joinFrom(words: string[], first: number) {
  let letters = "";
  for (let at = first; at < words.length && letters.length < TOKEN_LENGTH; at++)
    letters += words[at];
  return letters;
}

/**
 * The token in a typed key, whatever its case, spacing, dashes and O for 0, and with any words around
 * it. Null unless there is exactly one.
 */
export function parseRecoveryKey(typed: string): string | null {
  const words =
    withPlainDigits(typed)
      .replace(DASHES, "")
      .match(/[a-z\d]+/gi) ?? [];
  let tokens = words.flatMap(decodeToken);
  if (tokens.length === 0)
    tokens = words.flatMap((_, first) => decodeToken(joinFrom(words, first)));
  return new Set(tokens).size === 1 ? tokens[0]! : null;
}

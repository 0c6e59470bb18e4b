import { randomBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";

const TOKEN_BYTES = 16;
export const TOKEN_LENGTH = Math.ceil((TOKEN_BYTES * 8) / 5);

/** An account's token, which the teacher knows as the recovery key. */
export const newToken = () => base32crockford.encode(randomBytes(TOKEN_BYTES));

export const formatRecoveryKey = (token: string) => token.match(/.{1,4}/g)!.join("-");

/** The token in a typed key, whatever its case, spacing, dashes and O for 0. Null if it is none. */
export function parseRecoveryKey(typed: string): string | null {
  try {
    const bytes = base32crockford.decode(typed.normalize("NFKC").replace(/[^\p{L}\d]|ー/gu, ""));
    return bytes.length === TOKEN_BYTES ? base32crockford.encode(bytes) : null;
  } catch {
    return null;
  }
}

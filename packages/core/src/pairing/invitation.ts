import { createView, randomBytes } from "@noble/hashes/utils.js";
import { DASHES, withPlainDigits } from "../digits";
import { isId } from "../text-schemas";

const CODES = 1_000_000;
/** The next power of two. Drawing again above `CODES` keeps every code equally likely. */
const DRAWS = 2 ** 20;

export function newCode(): string {
  const draw = createView(randomBytes(4)).getUint32(0) % DRAWS;
  return draw < CODES ? String(draw).padStart(6, "0") : newCode();
}

export const formatCode = (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`;

/** The six digits of a typed code, in any script, with any spacing, and with any words around them. */
export function parseCode(typed: string): string | null {
  const codes = withPlainDigits(typed)
    .replace(DASHES, "")
    .split(/[\p{L}():]+/u)
    .map((part) => part.replace(/\D/g, ""))
    .filter((digits) => digits.length === 6);
  return codes.length === 1 ? codes[0]! : null;
}

/** What the QR code holds. */
export interface Invitation {
  sessionId: string;
  code: string;
  /** The teacher's one-time public key, in base64. */
  teacherKey: string;
}

export const invitationText = ({ sessionId, code, teacherKey }: Invitation) =>
  `desktally:1:${sessionId}:${code}:${teacherKey}`;

export function parseInvitation(text: string): Invitation | null {
  const [, sessionId, code, teacherKey] =
    /^desktally:1:(.{36}):(\d{6}):([A-Za-z\d+/]{43}=)$/.exec(text) ?? [];
  return sessionId && code && teacherKey && isId(sessionId)
    ? { sessionId, code, teacherKey }
    : null;
}

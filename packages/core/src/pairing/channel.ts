import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { x25519 } from "@noble/curves/ed25519.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base32crockford, base64, utf8 } from "@scure/base";
import { MESSAGES, type Message } from "./messages";
import type { Sealed } from "./packets";
import { readTagged } from "./tagged";

const KEY_BYTES = 32;
const SAFETY_CODE_BYTES = 3;
const SAFETY_CODE_LENGTH = 4;
/** A key for each direction, then the safety code. */
const MATERIAL_BYTES = 2 * KEY_BYTES + SAFETY_CODE_BYTES;

/** One side's public key and nonce, in base64. */
export interface Share {
  key: string;
  nonce: string;
}

export function newKeyPair() {
  const secretKey = x25519.utils.randomSecretKey();
  // The same key as `keygen` gives, without the tables that it first builds and a phone hardly uses.
  const publicKey = x25519.scalarMult(secretKey, x25519.GuBytes);
  return { secretKey, key: base64.encode(publicKey) };
}

export const newNonce = () => base64.encode(randomBytes(32));

const hashOf = (text: string, ...encoded: string[]) =>
  sha256(concatBytes(utf8ToBytes(text), ...encoded.map((part) => base64.decode(part))));

export const commitmentTo = (sessionId: string, { key, nonce }: Share) =>
  base64.encode(hashOf(`desktally/1 commit${sessionId}`, key, nonce));

interface Handshake {
  sessionId: string;
  side: "teacher" | "helper";
  secretKey: Uint8Array;
  teacher: Share;
  helper: Share;
}

function keyMaterial({ sessionId, side, secretKey, teacher, helper }: Handshake) {
  const salt = hashOf(sessionId, teacher.key, helper.key, teacher.nonce, helper.nonce);
  try {
    const shared = x25519.getSharedSecret(
      secretKey,
      base64.decode((side === "teacher" ? helper : teacher).key),
    );
    return hkdf(sha256, shared, salt, utf8ToBytes("desktally/1 keys"), MATERIAL_BYTES);
  } catch {
    return null;
  }
}

/** The encrypted link that a handshake yields, or null if the other side's key is not a usable one. */
export function openChannel(handshake: Handshake) {
  const material = keyMaterial(handshake);
  if (!material) return null;
  const { sessionId, side } = handshake;
  const toTeacher = material.slice(0, KEY_BYTES);
  const toHelper = material.slice(KEY_BYTES, 2 * KEY_BYTES);
  const [sendKey, receiveKey] = side === "teacher" ? [toHelper, toTeacher] : [toTeacher, toHelper];
  const cipher = (key: Uint8Array, nonce: Uint8Array, counter: number) =>
    xchacha20poly1305(key, nonce, utf8ToBytes(`${sessionId}:${counter}`));
  let sent = 0;
  let received = 0;

  return {
    /** The same on both screens only if nobody is in the middle. */
    safetyCode: base32crockford.encode(material.slice(2 * KEY_BYTES)).slice(0, SAFETY_CODE_LENGTH),

    seal(message: Message): Sealed {
      const nonce = randomBytes(24);
      const box = cipher(sendKey, nonce, ++sent).encrypt(
        utf8ToBytes(JSON.stringify({ ...message, sessionId })),
      );
      return { counter: sent, nonce: base64.encode(nonce), box: base64.encode(box) };
    },

    /** Null for a repeated, reflected or altered message. */
    open({ counter, nonce, box }: Sealed): Message | null {
      if (counter <= received) return null;
      const message = readTagged(MESSAGES, () =>
        utf8.encode(cipher(receiveKey, base64.decode(nonce), counter).decrypt(base64.decode(box))),
      );
      if (message) received = counter;
      return message;
    },
  };
}

export type Channel = NonNullable<ReturnType<typeof openChannel>>;

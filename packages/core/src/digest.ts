import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Stands for a secret wherever the secret itself must not be stored. */
export const digestOf = (secret: string) => bytesToHex(sha256(utf8ToBytes(secret)));

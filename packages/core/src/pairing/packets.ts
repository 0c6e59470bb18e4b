import { base64, utf8 } from "@scure/base";
import { number, object, string, type InferType } from "yup";
import { readTagged, type Tagged } from "./tagged";

// What the two apps put in a data frame, which the relay passes on unread.

const bytes32 = string()
  .required()
  .matches(/^[A-Za-z\d+/]{42}[AEIMQUYcgkosw048]=$/);
const sealed = object({
  counter: number().required().integer(),
  nonce: string().required(),
  box: string().required(),
}).required();

const PACKETS = {
  commit: object({ commitment: bytes32 }),
  answer: object({ commitment: bytes32, key: bytes32, nonce: bytes32 }),
  reveal: object({ key: bytes32, nonce: bytes32, sealed }),
  message: object({ sealed }),
  /** The teacher holds no keys for this helper. */
  unknown: object({}),
  /** The teacher answers no more commitments. */
  full: object({}),
};

export type Sealed = InferType<typeof sealed>;
export type Packet = Tagged<typeof PACKETS>;

export const writePacket = (packet: Packet) => base64.encode(utf8.decode(JSON.stringify(packet)));

export const readPacket = (data: string) =>
  readTagged(PACKETS, () => utf8.encode(base64.decode(data)));

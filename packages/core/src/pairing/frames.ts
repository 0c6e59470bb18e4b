import { boolean, object, string } from "yup";
import { idRule } from "../text-schemas";
import { readTagged, type Tagged } from "./tagged";

// What the apps and the relay say to each other. See docs/protocol.md.

export const SESSION_MS = 10 * 60_000;
export const MAX_WRONG_CODES = 5;
/** How often the apps ping the relay, and the relay tells the teacher who is there. */
export const HEARTBEAT_MS = 3000;
/** A phone that changes network leaves a socket that looks open. Silence gives it away. */
export const MISSED_HEARTBEATS = 3;
/** 4 KiB in base64. */
export const MAX_DATA_LENGTH = 5464;

const short = string().max(100);
const code = string()
  .required()
  .matches(/^\d{6}$/);

const CLIENT_FRAMES = {
  host: object({ token: short.required(), code, resume: boolean() }),
  enter: object({ deviceId: short.required(), code, sessionId: idRule.optional() }),
  resume: object({ sessionId: idRule, resumeToken: short.required() }),
  data: object({
    peer: short.matches(/^[\w-]*$/),
    data: string()
      .required()
      .max(MAX_DATA_LENGTH)
      .matches(/^[A-Za-z\d+/]+=*$/),
  }),
  ping: object({}),
  end: object({}),
};

export type ClientFrame = Tagged<typeof CLIENT_FRAMES>;

export const readClientFrame = (text: string) => readTagged(CLIENT_FRAMES, () => text);

export type ByeReason =
  | "unknownAccount"
  | "codeTaken"
  | "notYours"
  | "wrongCode"
  | "refused"
  | "tooManyCodes"
  | "closed"
  | "expired"
  | "malformed";

export type RelayFrame =
  | { type: "ready"; sessionId: string; msLeft: number; resumeToken?: string }
  | { type: "data"; data: string; peer?: string }
  | { type: "pong" }
  | { type: "teacherBack" }
  | { type: "presence"; peer: string; here: boolean }
  | { type: "bye"; reason: ByeReason };

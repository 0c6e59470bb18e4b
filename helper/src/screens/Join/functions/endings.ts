import type { Ending } from "../../../state/session";

const START_ANEW = "Ask your teacher to start a new session.";
const NOT_APPROVED =
  "The teacher rejected this request, so you cannot count. Ask them before you try again.";
const MISUNDERSTOOD = "The two apps did not understand each other. Update both, then try again.";

/** What happened, and what to do next. */
export const ENDINGS: Record<Ending, string> = {
  wrongCode: "Wrong code. Check the six digits on your teacher’s screen and try again.",
  refused: `After five wrong codes, this device is refused for the rest of the session. ${START_ANEW}`,
  tooManyCodes:
    "Too many wrong codes came from this network. Scan the QR code, or wait ten minutes.",
  rejected: NOT_APPROVED,
  "not approved": NOT_APPROVED,
  "already submitted":
    "Already submitted: this session has its count, and takes no other. Your teacher can correct it.",
  cancelled: `The teacher cancelled the session. ${START_ANEW}`,
  closed: "That session has ended. Ask your teacher whether they still need a count.",
  expired: `The session expired, and any marks were dropped. ${START_ANEW}`,
  unanswered: "Your count was sent, but no answer came back. Ask your teacher whether it arrived.",
  arrivedEarlier:
    "Already submitted: your teacher has the count that you sent. Thank you for helping.",
  full: `This session has had too many requests to take another from this device. ${START_ANEW}`,
  unknown: "Your teacher’s app restarted. Join again, and they will approve you once more.",
  wrongKey: "The answer did not match the QR code. Scan the one on your teacher’s screen now.",
  unreachable:
    "The server cannot be reached. Check your connection, allow local network access in the system settings, and try again.",
  noServer: "This build has no server address. Ask your school for the right one.",
  noStorage: "This device cannot store your marks. Free some space and try again.",
  "invalid marks": MISUNDERSTOOD,
  malformed: MISUNDERSTOOD,
  notYours: MISUNDERSTOOD,
  codeTaken: MISUNDERSTOOD,
  unknownAccount: MISUNDERSTOOD,
};

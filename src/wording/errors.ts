import { causeOf } from "@desktally/core/errors";
import { ServerError, type ServerProblem } from "../types/errors";

const SERVER_PROBLEMS: Record<ServerProblem, string> = {
  unreachable: "The server cannot be reached. Check your connection.",
  unknownKey: "The server does not accept this device’s recovery key.",
  refused: "The server turned the request down.",
  failed: "The server has a problem just now.",
  foreign: "This network answered in place of the server. It may want you to sign in to its Wi-Fi.",
  appOutdated:
    "Your cloud copy holds something from a newer version. Update DeskTally to go on syncing.",
  serverOutdated: "The server is older than this app. Ask whoever runs it to update it.",
};

/** Any failure in words for the teacher. */
export function explainError(error: unknown): string {
  if (!(error instanceof ServerError)) return causeOf(error);
  const words = SERVER_PROBLEMS[error.problem];
  return error.problem === "refused" && error.message
    ? `${words} It says: ${error.message}`
    : words;
}

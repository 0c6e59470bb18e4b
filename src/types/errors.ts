export type ServerProblem =
  /** No network, or no answer in time. */
  | "unreachable"
  /** A 401. */
  | "unknownKey"
  /** Any other 4xx, or an item that was rejected. The message is the server's reason. */
  | "refused"
  /** A 5xx. */
  | "failed"
  /** The answer was not DeskTally's, as from a Wi-Fi sign-in page. */
  | "foreign"
  /** The server sent something that this version of the app cannot hold. */
  | "appOutdated"
  /** The server is too old to say what it holds. */
  | "serverOutdated";

export class ServerError extends Error {
  constructor(
    readonly problem: ServerProblem,
    reason = "",
  ) {
    super(reason);
  }
}

export const problemOf = (error: unknown) => (error instanceof ServerError ? error.problem : null);

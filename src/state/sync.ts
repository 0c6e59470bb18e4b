import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { createAccountKeeper, type OffReason, type SyncParts } from "../api/account";
import { explain, isUnknownAccount, isUnreachable } from "../api/client";
import { runSync, type Progress } from "../api/sync";
import { getSetting, putSettings } from "../db/settings";
import { markFailed } from "../db/sync/outbox";

const FIRST_RETRY_MS = 5_000;
const LONGEST_RETRY_MS = 300_000;

type SyncOutcome =
  { is: "synced" | "offline" } | { is: "error"; reason: string } | { is: "off"; reason: OffReason };

/** Runs sync in the background, one run at a time, and tries again after a failure. */
export function createSync(parts: SyncParts) {
  const account = createAccountKeeper(parts);
  const store = createStore(() => ({
    /** How the last run ended. */
    outcome: null as SyncOutcome | null,
    /** Null between runs. */
    progress: null as Progress | null,
  }));
  const turn = new Mutex();
  let queued: Promise<SyncOutcome> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function outcomeOf(error: unknown): Promise<SyncOutcome> {
    if (isUnreachable(error)) return { is: "offline" };
    const refused = isUnknownAccount(error);
    // The failure may be the database's own, and is reported all the same.
    await parts
      .write((db) => (refused ? putSettings(db, { syncOff: "refused" }) : markFailed(db)))
      .catch(() => {});
    return refused ? { is: "off", reason: "refused" } : { is: "error", reason: explain(error) };
  }

  async function exchange(): Promise<SyncOutcome> {
    const current = await account.current();
    if ("off" in current) return { is: "off", reason: current.off };
    const reason = await runSync(parts, current.token, (progress) => store.setState({ progress }));
    return reason ? { is: "error", reason } : { is: "synced" };
  }

  async function run() {
    queued = null;
    clearTimeout(retry);
    store.setState({ progress: { sent: 0, received: 0 } });
    const outcome = await exchange().catch(outcomeOf);
    store.setState({ outcome, progress: null });

    const settled =
      outcome.is === "synced" || (outcome.is === "off" && outcome.reason !== "noAccount");
    if (settled) failures = 0;
    else retry = setTimeout(request, Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
    return outcome;
  }

  /** Any number of requests during a run lead to one more run after it. */
  const request = () => (queued ??= turn.runExclusive(run));

  async function changeAccount<T>(change: () => Promise<T>) {
    const result = await turn.runExclusive(change);
    void request();
    return result;
  }

  return {
    store,
    request,
    /** Cancels the next retry, after any run under way has scheduled its own. */
    stop: () => turn.runExclusive(() => clearTimeout(retry)),
    /** The teacher's own request, which gives a token that was refused one more try. */
    async insist() {
      await parts.write(
        async (db) =>
          (await getSetting(db, "syncOff")) === "refused" && putSettings(db, { syncOff: null }),
      );
      return request();
    },
    token: account.storedToken,
    eraseLeftBehind: account.erase,
    join: (token: string) => changeAccount(() => account.join(token)),
    startAnew: () => changeAccount(account.create),
    deleteCloudCopy: () => changeAccount(account.deleteCloudCopy),
  };
}

export type Sync = ReturnType<typeof createSync>;

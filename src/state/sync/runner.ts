import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { markFailed } from "../../db/sync/outbox";
import { problemOf, ServerError } from "../../types/errors";
import type { Account, OffReason } from "./account";
import { exchange, type Progress } from "./exchange";
import { SYNC_STATE, type SyncParts } from "./parts";

const FIRST_RETRY_MS = 5_000;
/** Also how often an app that is left open fetches. */
const LONGEST_WAIT_MS = 300_000;

export type SyncOutcome =
  { is: "synced" | "offline" } | { is: "error"; error: unknown } | { is: "off"; reason: OffReason };

export type SyncActivity = "starting" | "joining" | "deleting";

/** Runs sync in the background, one run at a time, and tries again after a failure. */
export function createRunner(parts: SyncParts, account: Account) {
  const store = createStore(() => ({
    /** How the last run ended. */
    outcome: null as SyncOutcome | null,
    endedAt: 0,
    /** Null between runs. */
    progress: null as Progress | null,
    /** What the teacher is waiting for the server to do with the cloud copy. */
    activity: null as SyncActivity | null,
  }));
  const turn = new Mutex();
  let queued: Promise<SyncOutcome> | null = null;
  let nextRun: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  /** True at each launch, and when the teacher asks. */
  let triesRefusedKey = true;

  async function exchangeWith(token: string) {
    store.setState({ progress: { sent: 0, received: 0 } });
    try {
      return await exchange(parts, token, (progress) => store.setState({ progress }));
    } finally {
      store.setState({ progress: null });
    }
  }

  /** The server never answered a deletion. Once it no longer knows the key, that deletion is done. */
  async function finishDeleting(token: string): Promise<SyncOutcome> {
    try {
      await exchangeWith(token);
      await parts.client.eraseAccount(token);
    } catch (error) {
      if (problemOf(error) !== "unknownKey") return { is: "off", reason: "deleting" };
    }
    await account.forget();
    return { is: "off", reason: "stopped" };
  }

  async function isAcceptedAgain(token: string) {
    if (!triesRefusedKey) return false;
    const problem = await parts.client.pull(token, null, "class").then(() => null, problemOf);
    // A try that never reached the server does not count.
    triesRefusedKey = problem !== "unknownKey";
    if (problem === null) await account.setOff(null);
    return problem === null;
  }

  async function syncOnce(): Promise<SyncOutcome> {
    const off = await account.whyOff();
    if (off === "stopped") return { is: "off", reason: off };
    const current = await account.current();
    if ("off" in current) return { is: "off", reason: current.off };
    if (off === "deleting") return finishDeleting(current.token);
    if (off === "refused" && !(await isAcceptedAgain(current.token)))
      return { is: "off", reason: off };
    const rejection = await exchangeWith(current.token);
    return rejection
      ? { is: "error", error: new ServerError("refused", rejection) }
      : { is: "synced" };
  }

  async function outcomeOf(error: unknown): Promise<SyncOutcome> {
    const problem = problemOf(error);
    if (problem === "unreachable") return { is: "offline" };
    // The database may be what failed, and the outcome is reported all the same.
    if (problem === "unknownKey") {
      triesRefusedKey = false;
      await account.setOff("refused").catch(() => {});
      return { is: "off", reason: "refused" };
    }
    await parts.storage.write(markFailed, SYNC_STATE).catch(() => {});
    return { is: "error", error };
  }

  async function run() {
    queued = null;
    clearTimeout(nextRun);
    const outcome = await syncOnce().catch(outcomeOf);
    store.setState({ outcome, endedAt: Date.now() });

    const reason = outcome.is === "off" ? outcome.reason : outcome.is;
    const failed = ["offline", "error", "noAccount", "deleting"].includes(reason);
    const wait = failed
      ? Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_WAIT_MS)
      : LONGEST_WAIT_MS;
    failures = failed ? failures + 1 : 0;
    nextRun = setTimeout(request, wait);
    return outcome;
  }

  /** Any number of requests during a run lead to one more run after it. */
  function request() {
    queued ??= turn.runExclusive(run);
    return queued;
  }

  return {
    store,
    request,
    exchangeWith,
    /** Does `work` between runs. */
    inTurn: <T>(work: () => Promise<T>) => turn.runExclusive(work),
    /** Cancels the next run, after any run under way has scheduled it. */
    stop: () => turn.runExclusive(() => clearTimeout(nextRun)),
    syncNow() {
      triesRefusedKey = true;
      return request();
    },
  };
}

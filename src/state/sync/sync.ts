import { dismissNotice } from "../../db/sync/notices";
import { problemOf } from "../../types/errors";
import { createAccount } from "./account";
import { SYNC_STATE, type SyncParts } from "./parts";
import { createRunner, type SyncActivity } from "./runner";

/** Sync, and what the teacher can do with the cloud copy. */
export function createSync(parts: SyncParts) {
  const { client, storage } = parts;
  const account = createAccount(parts);
  const { exchangeWith, inTurn, ...runner } = createRunner(parts, account);
  async function changeAccount<T>(activity: SyncActivity, change: () => Promise<T>) {
    runner.store.setState({ activity });
    try {
      return await inTurn(async () => {
        const result = await change();
        // The last run's outcome was another account's.
        runner.store.setState({ outcome: null });
        return result;
      });
    } finally {
      runner.store.setState({ activity: null });
      void runner.request();
    }
  }

  /** Resolves to the key that it leaves, if that has a copy which this device now holds in full. */
  async function join(token: string, cancelled: AbortSignal | undefined) {
    const previous = await account.storedToken();
    let leftBehind: string | null = null;
    if (previous && previous !== token) {
      const fetched = await exchangeWith(previous).then(
        () => true,
        () => false,
      );
      if (fetched && storage.lists.getState().classes.length > 0) leftBehind = previous;
    }
    if (cancelled?.aborted) return null;
    await account.join(token);
    return { leftBehind };
  }

  /** Leaves sync "stopped", or "deleting" if it is not known whether the server did it. */
  async function deleteCopy() {
    const token = await account.storedToken();
    if (!token) throw new Error("This device no longer has the recovery key.");
    await exchangeWith(token);
    await account.setOff("deleting");
    try {
      await client.eraseAccount(token);
    } catch (error) {
      if (isUnanswered(error)) return;
      await account.setOff(null);
      throw error;
    }
    await account.forget();
  }

  return {
    ...runner,
    token: account.storedToken,
    noteKeyAdvised: account.noteKeyAdvised,
    dismissNotice: (id: number) => storage.write((db) => dismissNotice(db, id), SYNC_STATE),
    previewJoin: account.previewJoin,
    join: (token: string, cancelled?: AbortSignal) =>
      changeAccount("joining", () => join(token, cancelled)),
    startNewCopy: () => changeAccount("starting", account.startNew),

    /** Fetches everything first. Resolves to false if the server has yet to confirm the deletion. */
    async deleteCloudCopy() {
      await changeAccount("deleting", deleteCopy);
      await runner.request();
      return (await account.whyOff()) === "stopped";
    },

    /** Resolves to false if the server did not confirm it. */
    async deleteEarlierCopy(token: string) {
      for (let tries = 0; tries < 2; tries++) {
        try {
          await client.eraseAccount(token);
          return true;
        } catch (error) {
          // After a try that went unanswered, an unknown key means that it worked.
          if (tries > 0 && problemOf(error) === "unknownKey") return true;
          if (!isUnanswered(error)) throw error;
        }
      }
      return false;
    },
  };
}

/** A proxy's 5xx, like a time-out, does not say what the server did. */
const isUnanswered = (error: unknown) =>
  problemOf(error) === "unreachable" || problemOf(error) === "failed";

export type Sync = ReturnType<typeof createSync>;

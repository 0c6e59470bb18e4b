import { digestOf } from "@desktally/core/digest";
import type { Work } from "../db/database";
import { getSetting, putSettings, type Settings } from "../db/settings";
import { startOver } from "../db/sync/outbox";
import type { Secrets } from "../types/device";
import { isUnknownAccount, type Client } from "./client";

export interface SyncParts {
  client: Client;
  secrets: Secrets;
  read<T>(work: Work<T>): Promise<T>;
  write<T>(work: Work<T>): Promise<T>;
}

export type OffReason = NonNullable<Settings["syncOff"]> | "keyLost" | "noAccount";

/** The anonymous account that this device syncs with. */
export function createAccountKeeper({ client, secrets, read, write }: SyncParts) {
  const storedToken = () => secrets.get("syncToken").catch(() => undefined);

  async function adopt(token: string, { keyAdvised }: { keyAdvised: boolean }) {
    await secrets.set("syncToken", token);
    await write(async (db) => {
      await startOver(db, digestOf(token));
      await putSettings(db, { syncOff: null, keyAdvised });
    });
  }

  async function create() {
    const { token } = await client.createAccount();
    await adopt(token, { keyAdvised: false });
    return token;
  }

  const erase = (token: string) =>
    client.eraseAccount(token).catch((error: unknown) => {
      if (!isUnknownAccount(error)) throw error;
    });

  return {
    storedToken,
    create,
    erase,

    /** The token to sync with, or why there is none. A first launch gets its account here. */
    async current(): Promise<{ token: string } | { off: OffReason }> {
      const [off, account] = await read(
        async (db) => [await getSetting(db, "syncOff"), await getSetting(db, "account")] as const,
      );
      if (off) return { off };
      const token = await storedToken();
      if (token) {
        // On iOS the token outlives a reinstall, and so brings the records back by itself.
        if (digestOf(token) !== account) await adopt(token, { keyAdvised: false });
        return { token };
      }
      if (token === undefined || account) return { off: "keyLost" };
      return create().then(
        (token) => ({ token }),
        () => ({ off: "noAccount" }),
      );
    },

    /** Joins the account of a recovery key. Returns the token left behind, if its account holds anything. */
    async join(token: string) {
      await client.pull(token, null);
      const previous = await storedToken();
      const holdsAnything = async (other: string) =>
        client.pull(other, null).then(
          ({ records, more }) => more || records.some(({ deleted }) => !deleted),
          (error: unknown) => !isUnknownAccount(error),
        );
      const leftBehind =
        previous && previous !== token && (await holdsAnything(previous)) ? previous : null;
      await adopt(token, { keyAdvised: true });
      return leftBehind;
    },

    async deleteCloudCopy() {
      const token = await storedToken();
      if (!token) throw new Error("This device no longer has the recovery key.");
      await erase(token);
      await write(async (db) => {
        await startOver(db, null);
        await putSettings(db, { syncOff: "stopped" });
      });
      await secrets.remove("syncToken");
    },
  };
}

import { digestOf } from "@desktally/core/digest";
import { getSetting, putSettings, type Settings } from "../../db/settings";
import { leaveAccount } from "../../db/sync/restore";
import { SYNC_STATE, type SyncParts } from "./parts";

export type OffReason = NonNullable<Settings["syncOff"]> | "keyLost" | "noAccount";

/** The anonymous account that this device syncs with. */
export function createAccount({ client, secrets, storage }: SyncParts) {
  /** Null if there is none, and undefined if it cannot be read. */
  const storedToken = () => secrets.get("syncToken").catch(() => undefined);

  async function switchTo(token: string, settings: Partial<Settings>) {
    const account = digestOf(token);
    await secrets.set("syncToken", token);
    await storage.write(async (db) => {
      if (account !== (await getSetting(db, "account"))) await leaveAccount(db);
      await putSettings(db, { account, syncOff: null, ...settings });
    }, SYNC_STATE);
  }

  async function startNew() {
    const { token } = await client.createAccount();
    await switchTo(token, { keyAdvised: false });
    return token;
  }

  return {
    storedToken,
    startNew,
    join: (token: string) =>
      switchTo(token, { keyAdvised: true, restoring: true, justJoined: true }),
    whyOff: () => storage.read((db) => getSetting(db, "syncOff")),
    setOff: (syncOff: Settings["syncOff"]) =>
      storage.write((db) => putSettings(db, { syncOff }), SYNC_STATE),
    noteKeyAdvised: () => storage.write((db) => putSettings(db, { keyAdvised: true }), SYNC_STATE),

    /** The token to sync with, or why there is none. A first launch gets its account here. */
    async current(): Promise<{ token: string } | { off: OffReason }> {
      const account = await storage.read((db) => getSetting(db, "account"));
      const token = await storedToken();
      if (token) {
        // On iOS the token outlives a reinstall, and so brings the records back by itself.
        if (digestOf(token) !== account)
          await switchTo(token, { keyAdvised: false, restoring: true });
        return { token };
      }
      if (token === undefined || account) return { off: "keyLost" };
      return startNew().then(
        (token) => ({ token }),
        () => ({ off: "noAccount" }),
      );
    },

    /** The classes that joining a key's account would bring together. This changes nothing. */
    async previewJoin(token: string) {
      const theirs = new Map<string, string>();
      let page = { more: true, next: null as string | null };
      while (page.more) {
        const { records, ...rest } = await client.pull(token, page.next, "class");
        for (const item of records) {
          if (item.kind === "class" && !item.deleted) theirs.set(item.id, item.name);
        }
        page = rest;
      }
      const isOwnKey = digestOf(token) === (await storage.read((db) => getSetting(db, "account")));
      const here = isOwnKey ? [] : storage.lists.getState().classes.map(({ name }) => name);
      return { here, there: [...theirs.values()] };
    },

    /** For an account that the server has erased. */
    async forget() {
      await storage.write(async (db) => {
        await leaveAccount(db);
        await putSettings(db, { syncOff: "stopped" });
      }, SYNC_STATE);
      await secrets.remove("syncToken");
    },
  };
}

export type Account = ReturnType<typeof createAccount>;

import type { Item } from "@desktally/core/sync/items";

export interface Stamped {
  /** The server's own time for the change: unique in the account, and rising in commit order. */
  stamp: number;
  item: Item;
}

/** An account that no other push can touch until the work on it ends. */
export interface LockedAccount {
  lastStamp: number;
  itemCount: number;
  find(ids: string[]): Promise<Item[]>;
  /** Stores `changes`, `added` of them new, then removes the children of `deletedParents`. */
  write(changes: Stamped[], added: number, deletedParents: string[]): Promise<void>;
}

export interface SyncStore {
  addAccount(id: string, tokenDigest: string): Promise<void>;
  accountFor(tokenDigest: string): Promise<string | undefined>;
  eraseAccount(id: string): Promise<void>;
  /** Resolves to undefined if the account is gone. */
  lockAccount<T>(id: string, work: (account: LockedAccount) => Promise<T>): Promise<T | undefined>;
  changesSince(accountId: string, stamp: number, limit: number): Promise<Stamped[]>;
}

/** What the server is handed. A store only keeps things; every rule is outside it. */
export interface Store extends SyncStore {
  ping(): Promise<void>;
  close(): Promise<void>;
}

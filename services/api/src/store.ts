import type { RelayFrame } from "@desktally/core/pairing/frames";
import type { Kind } from "@desktally/core/entities";
import type { Totals } from "@desktally/core/sync/checksum";
import type { StoredItem } from "@desktally/core/sync/merge";

export interface Change {
  /** The server's own time for the change: unique in the account, and rising in commit order. */
  cursor: number;
  item: StoredItem;
}

/** An account that no other push can touch until the work on it ends. */
export interface LockedAccount {
  lastCursor: number;
  totals: Totals;
  /** A parent's tombstone may come without its `seen` and `outranked`. */
  find(ids: string[]): Promise<StoredItem[]>;
  /** The subjects and records under any of these classes and subjects. */
  childrenOf(ids: string[]): Promise<StoredItem[]>;
  write(changes: Change[], removedIds: string[], totals: Totals): Promise<void>;
}

export interface PageRequest {
  since: number;
  limit: number;
  kind?: Kind;
}

/** The changes and the totals are of one moment. */
export interface Page {
  changes: Change[];
  more: boolean;
  totals: Totals;
}

export interface SyncStore {
  addAccount(id: string, tokenDigest: string): Promise<void>;
  accountFor(tokenDigest: string): Promise<string | undefined>;
  eraseAccount(id: string): Promise<void>;
  /** Resolves to undefined if the account is gone. */
  lockAccount<T>(id: string, work: (account: LockedAccount) => Promise<T>): Promise<T | undefined>;
  /** Resolves to undefined if the account is gone. */
  readPage(accountId: string, request: PageRequest): Promise<Page | undefined>;
}

/** A helper session, as far as the relay knows it. */
export interface Room {
  id: string;
  accountId: string;
  code: string;
  /** Signs the helpers' resume tokens. */
  secret: string;
  expiresAt: number;
}

/** One wrong code. The device id and the address are SHA-256 digests. An empty address is not counted. */
export interface Failure {
  device: string;
  address: string;
  expiresAt: number;
}

export interface RelayStore {
  /** False if another room has its id, account or code. */
  addRoom(room: Room): Promise<boolean>;
  findRoom(key: "id" | "accountId" | "code", value: string): Promise<Room | undefined>;
  newestRoom(): Promise<Room | undefined>;
  removeRoom(id: string): Promise<void>;
  /** Remembers a room's code beyond the room's own life. */
  addIssuedCode(code: string, expiresAt: number): Promise<void>;
  wasIssued(code: string, now: number): Promise<boolean>;
  addFailure(failure: Failure): Promise<void>;
  /** Those of either the device or the address that have not expired. */
  failuresOf(device: string, address: string, now: number): Promise<Failure[]>;
  removeExpired(now: number): Promise<void>;
}

/** A frame for one member of a room, or without `to` for all of them. */
export interface Delivery {
  sessionId: string;
  to?: string;
  frame: RelayFrame;
}

/** Reaches every server process, this one included. Nothing is kept for one that is not listening. */
export interface Bus {
  publish(delivery: Delivery): Promise<void>;
  /** Resolves to the way to unsubscribe. */
  subscribe(deliver: (delivery: Delivery) => void): Promise<() => Promise<void>>;
}

/** What the server is handed. A store only keeps things; every rule is outside it. */
export interface Store extends SyncStore, RelayStore, Bus {
  /** Rejects unless it can both answer queries and deliver to its subscribers. */
  ping(): Promise<void>;
  close(): Promise<void>;
}

import type { Slot } from "@desktally/core/entities";
import type { Grant } from "@desktally/core/pairing/messages";
import type { Seats } from "@desktally/core/seats";

export interface Submission {
  /** As the helper sent them. */
  seats: Seats;
  /** With the teacher's edits in Review. */
  reviewed: Seats;
  helperDeviceName: string;
  submittedAt: number;
}

/** All of a helper session that outlives the app. Its keys do not. */
export interface HelperSession {
  id: string;
  code: string;
  slot: Slot;
  grant: Grant;
  /** Who is asking or counting now is the link's to say. "granted" is only that somebody was approved. */
  state:
    | "open"
    | "awaitingApproval"
    | "granted"
    | "submitted"
    | "confirmed"
    | "discarded"
    | "expired"
    | "cancelled";
  /** On this device's clock. */
  expiresAt: number;
  /** How many commitments have been answered. */
  answered: number;
  /** It ended with no count and without the teacher, who has yet to dismiss that news. */
  endedUnnoticed?: boolean;
  /** Held from its arrival until Confirm or Discard. */
  submission: Submission | null;
}

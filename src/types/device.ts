import type { Day } from "@desktally/core/days";
import type { Overlays } from "@desktally/ui/overlays/useOverlays";
import type { SQLiteDatabase } from "expo-sqlite";

type SecretName = "syncToken" | "relayToken";

export interface Secrets {
  /** Resolves to null if there is none, and rejects if it cannot be read. */
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

/** What an entry point hands to the app. */
export interface Device {
  /** Null in a build with no server. */
  apiUrl: string | null;
  secrets: Secrets;
  openSqlite(): Promise<SQLiteDatabase>;
  /** Resolves to undefined if the teacher backs out. */
  pickDay(
    title: string,
    day: Day,
    screen: Pick<Overlays, "sheet"> & { coverScreen(): void },
  ): Promise<Day | undefined>;
  /** Writes an export in place of earlier ones, and returns its address. */
  writeCsv(fileName: string, text: string): string;
  /** Opens the share sheet. The promise may never settle. */
  shareCsv(uri: string): Promise<void>;
  openSystemSettings(): void;
}

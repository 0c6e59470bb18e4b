import type { Day } from "@desktally/core/days";
import type { Overlays } from "@desktally/ui/useOverlays";
import type { SQLiteDatabase } from "expo-sqlite";

/** What an entry point hands to the app. */
export interface Device {
  openSqlite(): Promise<SQLiteDatabase>;
  /** Resolves to undefined if the teacher backs out. */
  pickDay(title: string, day: Day, overlays: Overlays): Promise<Day | undefined>;
  /** Writes an export in place of earlier ones, and returns its address. */
  writeCsv(fileName: string, text: string): string;
  /** Opens the share sheet. The promise may never settle. */
  shareCsv(uri: string): Promise<void>;
}

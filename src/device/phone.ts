import { openDatabaseAsync } from "expo-sqlite";
import type { Device } from "../types/device";
import { shareCsv, writeCsv } from "./csvFiles";
import { pickDay } from "./pickDay";

export const phone: Device = {
  openSqlite: () => openDatabaseAsync("desktally.db"),
  pickDay,
  writeCsv,
  shareCsv,
};

import { serverAddress } from "@desktally/core/server-address";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";
import type { Device } from "../types/device";
import { shareCsv, writeCsv } from "./csvFiles";
import { pickDay } from "./pickDay";
import { secrets } from "./secrets";

export const phone: Device = {
  apiUrl: serverAddress(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ }),
  secrets,
  // Android remounts the app when the text size changes, and would close a shared connection under it.
  openSqlite: () => openDatabaseAsync("desktally.db", { useNewConnection: true }),
  pickDay,
  writeCsv,
  shareCsv,
  openSystemSettings: () => void Linking.openSettings(),
};

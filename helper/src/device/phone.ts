import { serverAddress } from "@desktally/core/server-address";
import { deviceName, modelName } from "expo-device";
import { Storage } from "expo-sqlite/kv-store";
import type { Device } from "../types/device";

export const phone: Device = {
  apiUrl: serverAddress(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ }),
  name: deviceName ?? modelName ?? "",
  storage: Storage,
};

import { serverAddress } from "@desktally/core/server-address";
import { Mutex } from "async-mutex";
import { deviceName, modelName } from "expo-device";
import { Storage } from "expo-sqlite/kv-store";
import { Platform } from "react-native";
import type { Device } from "../types/device";

const writing = new Mutex();

export const phone: Device = {
  apiUrl: serverAddress(process.env.EXPO_PUBLIC_API_URL, { allowHttp: __DEV__ }),
  // iOS calls every phone just "iPhone", so there the model says more.
  name: (Platform.OS === "android" && deviceName) || (modelName ?? ""),
  storage: {
    getItem: (key) => Storage.getItem(key),
    // Native writes run side by side, so an older one could otherwise land last.
    setItem: (key, value) => writing.runExclusive(() => Storage.setItem(key, value)),
  },
};

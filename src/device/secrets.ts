import {
  AFTER_FIRST_UNLOCK,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { Secrets } from "../types/device";

const ENTRIES = {
  // A sync may still be running when the teacher locks the phone.
  syncToken: { key: "syncToken", options: { keychainAccessible: AFTER_FIRST_UNLOCK } },
  // Two phones with one relay token would end each other's sessions. The keychain does not change an
  // existing entry's protection, so this has another key than the entry that 1.0.0 let into backups.
  relayToken: {
    key: "deviceRelayToken",
    options: { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  },
};

export const secrets: Secrets = {
  get: (name) => getItemAsync(ENTRIES[name].key, ENTRIES[name].options),
  set: (name, value) => setItemAsync(ENTRIES[name].key, value, ENTRIES[name].options),
  remove: (name) => deleteItemAsync(ENTRIES[name].key, ENTRIES[name].options),
};

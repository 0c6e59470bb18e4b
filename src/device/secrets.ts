import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { Secrets } from "../types/device";

// A sync may still be running when the teacher locks the phone.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secrets: Secrets = {
  get: (name) => getItemAsync(name, options),
  set: (name, value) => setItemAsync(name, value, options),
  remove: (name) => deleteItemAsync(name, options),
};

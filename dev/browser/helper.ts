import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import scannerModule from "zxing-wasm/reader/zxing_reader.wasm";
import type { Device } from "../../helper/src/types/device";
import { apiUrl } from "./server";

// expo-camera's browser scanner would otherwise fetch its decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(scannerModule).uri } });

export const helperBrowser: Device = {
  apiUrl,
  name: localStorage.getItem("deviceName") ?? "Student’s browser",
  // SQLite is taken by the teacher's tab.
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
  },
};

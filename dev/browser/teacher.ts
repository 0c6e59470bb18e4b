import type { Device } from "../../src/types/device";
import { shareCsv, writeCsv } from "./downloads";
import { pickDay } from "./pickDay";
import { apiUrl } from "./server";
import { openSqlite } from "./sqlite";

export const teacherBrowser: Device = {
  apiUrl,
  secrets: {
    get: async (name) => localStorage.getItem(name),
    set: async (name, value) => localStorage.setItem(name, value),
    remove: async (name) => localStorage.removeItem(name),
  },
  openSqlite,
  pickDay,
  writeCsv,
  shareCsv,
  openSystemSettings: () =>
    alert("On a phone, this opens DeskTally’s page in the system settings."),
};

import type { Device } from "../../src/types/device";
import { shareCsv, writeCsv } from "./downloads";
import { pickDay } from "./pickDay";
import { openSqlite } from "./sqlite";

export const teacherBrowser: Device = {
  openSqlite,
  pickDay,
  writeCsv,
  shareCsv,
};

import { AppState } from "react-native";
import { openDatabase } from "../db/database";
import type { Device } from "../types/device";
import { createMarkbook } from "./markbook";
import { createToday } from "./today";

/** Opens the database and builds every store on it. */
export async function openTeacher(device: Device) {
  const database = await openDatabase(await device.openSqlite());
  const markbook = await createMarkbook(database);
  const today = createToday();

  /** Starts the work that goes on in the background, and returns the way to stop it. */
  function start() {
    const wake = () => {
      today.follow();
    };
    wake();
    const foreground = AppState.addEventListener("change", (state) => state === "active" && wake());
    return () => {
      foreground.remove();
      today.stop();
    };
  }

  return { device, database, markbook, today, start };
}

export type Teacher = Awaited<ReturnType<typeof openTeacher>>;

import type { Db } from "./database";
import { getSetting } from "./settings";

/** A clock that is further behind the last version than this has been set back, and is believed. */
const SET_BACK_MS = 1000;

let lastTime = 0;

/** Now on the server's clock. A version is known by its time, so no two get the same one. */
export async function newVersionTime(db: Db) {
  const now = Date.now() + (await getSetting(db, "clockOffset"));
  lastTime = now > lastTime || now < lastTime - SET_BACK_MS ? now : lastTime + 1;
  return lastTime;
}

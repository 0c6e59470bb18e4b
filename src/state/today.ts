import { dayOf } from "@desktally/core/days";
import { createStore } from "zustand";

const MINUTE = 60_000;

let distantTime = Date.UTC(2037, 0);

/**
 * Hermes notices a new time zone only when it converts a time that is not in its cache. Each time
 * read here is before the last, and so outside what that one left there.
 */
function refreshTimeZone() {
  distantTime -= MINUTE;
  new Date(distantTime).getHours();
}

export function createToday() {
  const store = createStore(() => dayOf(new Date()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Looks at the calendar now and on every minute, which catches midnight and a new time zone. */
  function follow() {
    refreshTimeZone();
    store.setState(dayOf(new Date()));
    clearTimeout(timer);
    timer = setTimeout(follow, MINUTE - (Date.now() % MINUTE));
  }

  return { store, follow, stop: () => clearTimeout(timer) };
}

import { dayOf } from "@desktally/core/days";
import { createStore } from "zustand";

const MINUTE = 60_000;

export function createToday() {
  const store = createStore(() => dayOf(new Date()));
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Looks at the calendar now and on every minute, which catches midnight and a new time zone. */
  function follow() {
    store.setState(dayOf(new Date()));
    clearTimeout(timer);
    timer = setTimeout(follow, MINUTE - (Date.now() % MINUTE));
  }

  return { store, follow, stop: () => clearTimeout(timer) };
}

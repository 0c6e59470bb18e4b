import { isDay } from "../days";

/** The server rejects a version dated further ahead of its own clock. */
export const MAX_AHEAD_MS = 5 * 60_000;

export const isoOf = (time: number) => new Date(time).toISOString();

export const isInstant = (text: string) =>
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/.test(text) &&
  isDay(text.slice(0, 10)) &&
  !Number.isNaN(Date.parse(text));

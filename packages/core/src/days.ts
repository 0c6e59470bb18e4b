import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isExists } from "date-fns/isExists";

/** A day on the teacher's own calendar, as YYYY-MM-DD. Days sort and compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const dayOf = (moment: Date): Day => format(moment, "yyyy-MM-dd");

/** Local noon, which every day has whatever daylight saving does. */
export function noonOf(day: Day): Date {
  const [year, month, date] = day.split("-");
  return new Date(Number(year), Number(month) - 1, Number(date), 12);
}

export function isDay(text: string): boolean {
  const [, year, month, day] = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text) ?? [];
  return isExists(Number(year), Number(month) - 1, Number(day));
}

export const shiftDay = (day: Day, days: number) => dayOf(addDays(noonOf(day), days));

export const shiftMonth = (day: Day, months: number) => dayOf(addMonths(noonOf(day), months));

export const monthAround = (day: Day): DayRange => ({
  start: `${day.slice(0, 7)}-01`,
  end: dayOf(endOfMonth(noonOf(day))),
});

export const countDays = ({ start, end }: DayRange) =>
  differenceInCalendarDays(noonOf(end), noonOf(start)) + 1;

/** Today and the days before it. */
export const lastDays = (count: number, today: Day): DayRange => ({
  start: shiftDay(today, 1 - count),
  end: today,
});

const PATTERNS = {
  full: "d MMMM yyyy",
  heading: "EEEE d MMMM",
  month: "MMMM yyyy",
  dayAndMonth: "d MMMM",
  short: "d MMM",
  weekday: "EEE",
  dayOfMonth: "d",
};

/** A list names the same few days again and again, and formatting one is slow. */
const formatted: Record<string, string> = {};

export function formatDay(day: Day, style: keyof typeof PATTERNS = "full") {
  const key = `${day} ${style}`;
  formatted[key] ??= format(noonOf(day), PATTERNS[style]);
  return formatted[key];
}

/** "Mon 3" in the month of `near`, and otherwise "Mon 24 Feb". */
export function nameDayNear(day: Day, near: Day) {
  const style = day.slice(0, 7) === near.slice(0, 7) ? "dayOfMonth" : "short";
  return `${formatDay(day, "weekday")} ${formatDay(day, style)}`;
}

/** "Today, 4 March", "Mon, 3 March", or "3 March 2024" in another year. */
export function describeDay(day: Day, today: Day): string {
  if (day.slice(0, 4) !== today.slice(0, 4)) return formatDay(day);
  return `${day === today ? "Today" : formatDay(day, "weekday")}, ${formatDay(day, "dayAndMonth")}`;
}

/** "Today, 4 March, 08:05" */
export const describeMoment = (time: number, today: Day) =>
  `${describeDay(dayOf(new Date(time)), today)}, ${format(time, "HH:mm")}`;

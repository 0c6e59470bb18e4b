import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isExists } from "date-fns/isExists";
import { parseISO } from "date-fns/parseISO";

/** A day on the teacher's own calendar, as YYYY-MM-DD. Days sort and compare as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  start: Day;
  end: Day;
}

export const dayOf = (moment: Date): Day => format(moment, "yyyy-MM-dd");

/** Local noon, which every day has whatever daylight saving does. */
export const noonOf = (day: Day): Date => parseISO(`${day}T12:00`);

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

const PATTERNS = {
  full: "d MMMM yyyy",
  heading: "EEEE d MMMM",
  month: "MMMM yyyy",
  number: "d",
  weekday: "EEE",
};

export const formatDay = (day: Day, style: keyof typeof PATTERNS = "full") =>
  format(noonOf(day), PATTERNS[style]);

/** "Today, 4 March", "Mon, 3 March", or "3 March 2024" in another year. */
export function describeDay(day: Day, today: Day): string {
  if (day.slice(0, 4) !== today.slice(0, 4)) return formatDay(day);
  return format(noonOf(day), day === today ? "'Today', d MMMM" : "EEE, d MMMM");
}

/** "Today, 4 March, 08:05" */
export const describeMoment = (time: number, today: Day) =>
  `${describeDay(dayOf(new Date(time)), today)}, ${format(time, "HH:mm")}`;

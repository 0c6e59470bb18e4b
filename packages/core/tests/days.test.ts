import { fc } from "../../../tests/support/properties";
import {
  countDays,
  dayOf,
  describeDay,
  isDay,
  monthAround,
  shiftDay,
  shiftMonth,
} from "../src/days";
import { exportForm } from "../src/forms";

test.each([
  ["Asia/Taipei", "2025-10-01T07:30:00+08:00"],
  ["America/Los_Angeles", "2025-10-01T23:30:00-07:00"],
])("a date is the local calendar day in %s", (zone, moment) => {
  setTimeZone(zone);
  expect(dayOf(new Date(moment))).toBe("2025-10-01");
});

describe.each(["Asia/Taipei", "America/Los_Angeles", "America/Santiago"])("in %s", (zone) => {
  beforeEach(() => void setTimeZone(zone));

  test("days are counted on the calendar, whatever daylight saving does", () => {
    const utcDay = (days) => new Date(Date.UTC(2024, 0, 1 + days)).toISOString().slice(0, 10);
    fc.assert(
      fc.property(fc.nat(1500), fc.nat(400), (from, length) => {
        expect(shiftDay(utcDay(from), length)).toBe(utcDay(from + length));
        expect(countDays({ start: utcDay(from), end: utcDay(from + length) })).toBe(length + 1);
      }),
    );
  });

  test("a range holds 1 to 366 days, both ends counted", () => {
    const check = (start, end) => () => exportForm.validateSync({ mode: "range", start, end });
    expect(check("2025-03-09", "2025-03-09")).not.toThrow();
    expect(check("2025-03-08", "2026-03-08")).not.toThrow();
    expect(check("2025-03-08", "2026-03-09")).toThrow("at most 366 days. This one has 367");
    expect(check("2025-03-10", "2025-03-09")).toThrow("on or before");
  });
});

test("months keep to their own length", () => {
  expect(monthAround(shiftMonth("2024-01-31", 1))).toEqual({
    start: "2024-02-01",
    end: "2024-02-29",
  });
});

test.each(["2025-02-30", "2025-13-01", "2025-3-4", "2025-03-04T00:00", ""])(
  "%p is no day",
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test("a day is described from today", () => {
  expect(describeDay("2025-03-04", "2025-03-04")).toBe("Today, 4 March");
  expect(describeDay("2025-03-03", "2025-03-04")).toBe("Mon, 3 March");
  expect(describeDay("2024-03-04", "2025-03-04")).toBe("4 March 2024");
});

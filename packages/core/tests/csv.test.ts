import { readFileSync } from "node:fs";
import Papa from "papaparse";
import { anySeats, fc } from "../../../tests/support/properties";
import names from "../../../tests/fixtures/export-names.json";
import sample from "../../../tests/fixtures/export-sample.json";
import { seatTotalsToCsv } from "../src/export/by-seat";
import { recordsToCsv } from "../src/export/csv";
import { csvFileName } from "../src/export/file-name";
import { tidyName } from "../src/names";
import { seatNumbers } from "../src/roster";
import { packSeats } from "../src/seats";
import { keepAsText } from "../src/export/spreadsheet";

const anyName = fc
  .oneof(fc.string({ maxLength: 30 }), fc.string({ unit: "grapheme", maxLength: 30, size: "max" }))
  .map(tidyName)
  .filter(Boolean);

test.each([
  ["export-sample.csv", recordsToCsv],
  ["export-sample-by-seat.csv", seatTotalsToCsv],
])("the sample gives %s byte for byte", (file, toCsv) => {
  const records = sample.records
    .filter(({ date }) => date >= sample.range.start && date <= sample.range.end)
    .map((record) => ({
      ...record,
      subjectId: record.subject,
      seats: packSeats(
        seatNumbers(record.studentCount).map((seat) => record.marks[seat] ?? "vacant"),
      ),
    }));
  const subjects = sample.subjects.map((name) => ({ id: name, name }));
  const csv = toCsv(sample.class, subjects, records, { range: sample.range, overall: true });
  expect(Buffer.from(csv)).toEqual(readFileSync(`tests/fixtures/${file}`));
});

test.each([
  ...names.unchanged,
  ...[
    "7A",
    "7E",
    "7P",
    "3-1A",
    "7(1)",
    "May",
    "Marketing 1",
    "P5",
    "1st",
    "3年2班",
    "C++",
    "#1",
    "0",
  ],
])("%s is left as it is", (name) => expect(keepAsText(name)).toBe(name));

test.each([
  ...names.apostrophe,
  ...["SEPT2", "1-Mar", "March 2025", "9:30", "7 A", "7pm", "$5", "(7)", "1,000", ".5", "1 1/2"],
  ...["false", "#N/A", "123456789012", "3月1日", "2025-03-04", "1.2.3", "＠x", "7 - 1", "7e-1"],
  ...["7+", "Tue Mar 4 2025", "1 May 2025 9:00 AM"],
])("%s gets an apostrophe", (name) => expect(keepAsText(name)).toBe(`'${name}`));

test("any name stays in its own cell, and no cell starts a formula", () => {
  fc.assert(
    fc.property(anyName, anyName, anySeats, (className, name, seats) => {
      const record = { date: "2025-03-04", subjectId: "s", source: "teacher", seats };
      const csv = recordsToCsv(className, [{ id: "s", name }], [record]);
      const { data } = Papa.parse(csv, { delimiter: ",", skipEmptyLines: true });
      expect(data.map((row) => row.length)).toEqual([10 + seats.length, 10 + seats.length]);
      expect([className, `'${className}`]).toContain(data[1][1]);
      expect([name, `'${name}`]).toContain(data[1][2]);
      expect(data[1].filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    }),
  );
});

test("the file is named for its class, subject and range", () => {
  expect(csvFileName("7/B", "Math", { start: "2025-03-01", end: "2025-03-31" })).toBe(
    "7-B_Math_2025-03.csv",
  );
  expect(csvFileName("三年二班", null, sample.range)).toBe(
    "三年二班_all-subjects_2025-03-15_to_2025-04-10.csv",
  );
  expect(csvFileName("../..", "50% [b]", sample.range)).toMatch(/^class_50-b_/);
});

test("any name gives one safe path segment", () => {
  fc.assert(
    fc.property(anyName, anyName, (className, subject) => {
      const name = csvFileName(className, subject, sample.range);
      expect(name).toMatch(/^[^.][^/\\:*?"<>|#%\s]*_2025-03-15_to_2025-04-10\.csv$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      expect(name.isWellFormed()).toBe(true);
    }),
    { examples: [["👩‍🏫".repeat(30), "語".repeat(20)]] },
  );
});

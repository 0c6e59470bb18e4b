import fc from "fast-check";

fc.configureGlobal({ seed: 20250304, numRuns: 200 });

export const anyRoster = fc
  .integer({ min: 1, max: 60 })
  .chain((studentCount) =>
    fc
      .uniqueArray(fc.integer({ min: 1, max: studentCount }), { maxLength: studentCount - 1 })
      .map((vacant) => ({ studentCount, vacantSeats: vacant.sort((a, b) => a - b) })),
  );

export const anySeats = fc
  .string({ unit: fc.constantFrom(..."nsslev"), minLength: 1, maxLength: 60, size: "max" })
  .filter((seats) => /[^v]/.test(seats));

export { fc };

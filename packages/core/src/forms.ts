import { array, lazy, number, object, string } from "yup";
import { countDays, type DayRange } from "./days";
import type { ListedKind } from "./entities";
import { MAX_EXPORT_DAYS, MAX_STUDENTS } from "./limits";
import { nameProblem, tidyName } from "./names";
import { countActive, parseStudentCount } from "./roster";

export const nameRule = (kind: ListedKind, taken: readonly string[] = []) =>
  string().test((typed = "", { createError }) => {
    const problem = nameProblem(kind, typed, taken);
    // As a function, the message is not read as a template.
    return problem === null || createError({ message: () => problem });
  });

export const classForm = (takenNames: readonly string[]) =>
  object({
    name: nameRule("class", takenNames),
    subjectName: lazy((typed = "", { parent }) =>
      tidyName(typed) ? nameRule("subject", parent.subjects) : string(),
    ),
    studentCount: string().test(
      "count",
      `Enter a whole number from 1 to ${MAX_STUDENTS}.`,
      (typed = "") => parseStudentCount(typed) !== null,
    ),
    vacantSeats: array(number().required()).test(
      "active",
      "Keep at least one seat active.",
      (vacantSeats = [], { parent }) => {
        const studentCount = parseStudentCount(parent.studentCount ?? "");
        return studentCount === null || countActive({ studentCount, vacantSeats }) > 0;
      },
    ),
  });

export const subjectForm = (takenNames: readonly string[]) =>
  object({ name: nameRule("subject", takenNames) });

export const exportForm = object({
  end: string().test((_, { parent, createError }) => {
    if (parent.mode !== "range") return true;
    const days = countDays(parent as DayRange);
    if (days < 1)
      return createError({ message: "The start date must be on or before the end date." });
    const message = `A range covers at most ${MAX_EXPORT_DAYS} days. This one has ${days}.`;
    return days <= MAX_EXPORT_DAYS || createError({ message });
  }),
});

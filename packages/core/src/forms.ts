import { array, lazy, number, object, string } from "yup";
import { countDays, type DayRange } from "./days";
import type { ListedKind } from "./entities";
import { MAX_EXPORT_DAYS, MAX_STUDENTS } from "./limits";
import { nameProblem, tidyName } from "./names";
import { countActive, parseStudentCount } from "./roster";
import { readSubjects, subjectsProblem } from "./subject-list";

const textWithout = (problemIn: (typed: string) => string | null) =>
  string().test((typed = "", { createError }) => {
    const problem = problemIn(typed);
    // As a function, the message is not read as a template.
    return problem === null || createError({ message: () => problem });
  });

const nameRule = (kind: ListedKind, taken: readonly string[]) =>
  textWithout((typed) => nameProblem(kind, typed, taken));

/** One subject or several. Text with commas passes if either way of reading it does. */
const subjectListRule = (taken: readonly string[] = []) =>
  textWithout((typed) => {
    const { withCommas, splitAtCommas } = readSubjects(typed);
    return subjectsProblem(withCommas, taken) && subjectsProblem(splitAtCommas, taken);
  });

export const classForm = (takenNames: readonly string[]) =>
  object({
    name: nameRule("class", takenNames),
    subjectName: lazy((typed = "", { parent }) =>
      tidyName(typed) ? subjectListRule(parent.subjects) : string(),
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

export const subjectListForm = (takenNames: readonly string[]) =>
  object({ name: subjectListRule(takenNames) });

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

import { array, lazy, number, object, string } from "yup";
import { countDays, type DayRange } from "./days";
import { MAX_CLASS_NAME, MAX_EXPORT_DAYS, MAX_STUDENTS, MAX_SUBJECT_NAME } from "./limits";
import { findClash, tidyName, visibleLength } from "./names";
import { countActive, parseStudentCount } from "./roster";

const NAME_LIMITS = { class: MAX_CLASS_NAME, subject: MAX_SUBJECT_NAME };

/** The rule for a name, in a form and on the wire. Only forms pass names that are `taken`. */
export const nameRule = (kind: keyof typeof NAME_LIMITS, taken: readonly string[] = []) =>
  string().test((typed = "", { createError }) => {
    const refuse = (text: string) => createError({ message: () => text });
    const length = visibleLength(typed);
    const limit = NAME_LIMITS[kind];
    if (length === 0) return refuse(`Enter a ${kind} name.`);
    if (length > limit)
      return refuse(`A ${kind} name has at most ${limit} characters. This has ${length}.`);
    const clash = findClash(typed, taken);
    return clash === undefined || refuse(`There is already a ${kind} called “${clash}”.`);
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

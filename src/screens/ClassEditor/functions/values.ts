import {
  CLASS_COLOURS,
  isActive,
  type ClassFields,
  type ClassRoom,
  type Subject,
} from "@desktally/core/entities";
import { takenNames, tidyName } from "@desktally/core/names";
import { fitRoster, parseStudentCount } from "@desktally/core/roster";
import { differingFields, valuesOf } from "@desktally/core/sync/fields";
import type { useFormik } from "formik";
import type { EditorPurpose } from "../../../types/routes";

const USUAL_COUNT = 30;

export interface Values extends Omit<ClassFields, "studentCount"> {
  /** As typed. */
  studentCount: string;
  subjects: string[];
  /** Subjects typed but not yet added. Save takes them too. */
  subjectName: string;
}

export type ClassForm = ReturnType<typeof useFormik<Values>>;

/** What the editor opens with, given the class that it starts from. */
export function firstValues(
  purpose: EditorPurpose,
  from: { classRoom?: ClassRoom; subjects: Subject[] },
  classes: ClassRoom[],
): Values {
  const { classRoom, subjects } = from;
  const same = purpose === "edit" || purpose === "nextYear" ? classRoom : undefined;
  const nextColour = CLASS_COLOURS[classes.filter(isActive).length % CLASS_COLOURS.length]!;
  return {
    name: same?.name ?? "",
    colour: same?.colour ?? nextColour,
    studentCount: String(classRoom?.studentCount ?? USUAL_COUNT),
    vacantSeats: (purpose === "edit" && classRoom?.vacantSeats) || [],
    seatsPerRow: classRoom?.seatsPerRow ?? null,
    subjects: takenNames(subjects),
    subjectName: "",
  };
}

export const fieldsOf = ({
  name,
  studentCount,
  vacantSeats,
  seatsPerRow,
  colour,
}: Values): ClassFields => ({
  name: tidyName(name),
  ...fitRoster({ studentCount: parseStudentCount(studentCount)!, vacantSeats }),
  seatsPerRow,
  colour,
});

/** Only what the teacher changed, so that Save undoes nothing that sync brought in meanwhile. */
export function editedFields(before: Values, after: Values): Partial<ClassFields> {
  const fields = fieldsOf(after);
  return Object.assign(
    {},
    ...differingFields(fieldsOf(before), fields).map((field) => valuesOf(fields, field)),
  );
}

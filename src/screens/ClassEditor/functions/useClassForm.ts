import { CLASS_COLOURS, isActive, type ClassFields } from "@desktally/core/entities";
import { classForm } from "@desktally/core/forms";
import { tidyName } from "@desktally/core/names";
import { fitRoster, parseStudentCount } from "@desktally/core/roster";
import { blankSeats } from "@desktally/core/seats";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useState } from "react";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClass, useClasses } from "../../../hooks/useClasses";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import type { Navigation, Routes } from "../../../types/routes";
import { rosterWarnings } from "./rosterWarnings";

const USUAL_COUNT = 30;

interface Values extends Omit<ClassFields, "studentCount"> {
  /** As typed. */
  studentCount: string;
  subjects: string[];
  /** A subject typed but not yet added. Save takes it too. */
  subjectName: string;
}

export type ClassForm = ReturnType<typeof useFormik<Values>>;

const fieldsOf = ({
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
const editedFields = (before: ClassFields, after: ClassFields): Partial<ClassFields> => ({
  ...(after.name !== before.name && { name: after.name }),
  ...(after.colour !== before.colour && { colour: after.colour }),
  ...(after.seatsPerRow !== before.seatsPerRow && { seatsPerRow: after.seatsPerRow }),
  ...(blankSeats(after) !== blankSeats(before) && fitRoster(after)),
});

export function useClassForm({ classId, copyOf }: Routes["ClassEditor"]) {
  const navigation = useNavigation<Navigation>();
  const { classes, records } = useServices();
  const { ask, confirmLoss } = useOverlays();
  const attempt = useAttempt();
  const editing = useClass(classId).classRoom;
  const original = useClass(copyOf);
  const others = useClasses().classes.filter((other) => isActive(other) && other.id !== classId);
  const model = editing ?? original.classRoom;

  const [initialValues] = useState<Values>({
    name: editing?.name ?? "",
    studentCount: String(model?.studentCount ?? USUAL_COUNT),
    vacantSeats: editing?.vacantSeats ?? [],
    seatsPerRow: model?.seatsPerRow ?? null,
    colour: editing?.colour ?? CLASS_COLOURS[others.length % CLASS_COLOURS.length]!,
    subjects: original.subjects.filter(isActive).map(({ name }) => name),
    subjectName: "",
  });

  async function create(values: Values) {
    const subjects = [...values.subjects, tidyName(values.subjectName)].filter(Boolean);
    await classes.add(fieldsOf(values), subjects);
    leave(navigation.popToTop);
  }

  async function update(values: Values) {
    const fields = editedFields(fieldsOf(initialValues), fieldsOf(values));
    const warnings = await rosterWarnings(editing!, { ...editing!, ...fields }, () =>
      records.list({ classId }),
    );
    const question = {
      title: "Change the roster?",
      message: warnings.join("\n\n"),
      answers: ["Change roster"],
    };
    if (warnings.length > 0 && !(await ask(question))) return;
    await classes.edit(editing!.id, fields);
    leave();
  }

  const form: ClassForm = useFormik({
    initialValues,
    // An archived class holds no name against the others; restoring it checks again.
    validationSchema: classForm(editing?.archived ? [] : others.map(({ name }) => name)),
    onSubmit: (values) => attempt(() => (editing ? update(values) : create(values))),
  });
  const leave = useLeaveGuard(form.dirty && (!classId || !!editing), () =>
    confirmLoss({
      title: "Discard unsaved changes?",
      message: "This class has changes that are not saved.",
      verb: "Discard",
      cancel: "Keep editing",
    }),
  );
  return { form, editing, leave };
}

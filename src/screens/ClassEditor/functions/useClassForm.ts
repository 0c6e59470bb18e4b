import { classForm } from "@desktally/core/forms";
import { takenNames, tidyName } from "@desktally/core/names";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useState } from "react";
import { useTypedSubjects } from "../../../components/SubjectEntry";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClass, useClasses } from "../../../hooks/useClasses";
import { useLeaveGuard } from "../../../hooks/useLeaveGuard";
import { useServices } from "../../../hooks/useServices";
import type { Navigation, Routes } from "../../../types/routes";
import { rosterWarnings } from "./rosterWarnings";
import { editedFields, fieldsOf, firstValues, type ClassForm, type Values } from "./values";

/** From the top of the screen down. */
const FIELDS = ["name", "studentCount", "vacantSeats", "subjectName"] as const;

const UNSAVED = {
  title: "Discard unsaved changes?",
  message: "This class has changes that are not saved.",
  cancel: "Keep editing",
};

export function useClassForm({ purpose, classId }: Routes["ClassEditor"]) {
  const navigation = useNavigation<Navigation>();
  const { classes: actions, records } = useServices();
  const { ask, confirmLoss } = useOverlays();
  const attempt = useAttempt();
  const readTyped = useTypedSubjects();
  const { classes } = useClasses();
  const from = useClass(classId);
  const editing = purpose === "edit" ? from.classRoom : undefined;
  const [initialValues] = useState(() => firstValues(purpose, from, classes));
  // A new object at each Save, so that the same error is brought into view again.
  const [firstError, setFirstError] = useState<{ field?: keyof Values }>({});

  async function create(values: Values) {
    const { subjects, subjectName } = values;
    function showProblem(problem: string) {
      form.setFieldError("subjectName", problem);
      setFirstError({ field: "subjectName" });
    }
    const typed = tidyName(subjectName) ? await readTyped(subjectName, subjects, showProblem) : [];
    if (!typed) return undefined;
    const names = [...subjects, ...typed];
    if (purpose === "nextYear") return actions.startNextYear(classId!, fieldsOf(values), names);
    return actions.add(fieldsOf(values), names);
  }

  async function update(values: Values) {
    const fields = editedFields(form.initialValues, values);
    const warnings = await rosterWarnings(editing!, { ...editing!, ...fields }, () =>
      records.list({ classId }),
    );
    const question = {
      title: "Change the roster?",
      message: warnings.join("\n\n"),
      answers: ["Change roster"],
    };
    if (warnings.length > 0 && !(await ask(question))) return undefined;
    await actions.edit(classId!, fields);
    return classId;
  }

  const form: ClassForm = useFormik({
    initialValues,
    // An archived class holds no name against the others; restoring it checks again.
    validationSchema: classForm(
      editing?.archived ? [] : takenNames(classes, editing?.name ?? initialValues.name),
    ),
    onSubmit: editing ? update : create,
  });

  /** Resolves to the class's id if it was stored. */
  async function store(): Promise<string | undefined> {
    const errors = await form.validateForm();
    setFirstError({ field: FIELDS.find((field) => errors[field]) });
    return form.submitForm();
  }

  async function save() {
    const savedId = await store();
    if (savedId)
      leave(editing ? navigation.goBack : () => navigation.popTo("Classes", { savedId }));
  }

  /** Has any unsaved edits saved or discarded. Resolves to false if the teacher goes on editing. */
  async function settleEdits() {
    if (!form.dirty) return true;
    const answer = await ask({
      ...UNSAVED,
      answers: ["Save changes", "Discard"],
      danger: "Discard",
    });
    if (!answer || (answer === "Save changes" && !(await store()))) return false;
    form.resetForm({ values: answer === "Discard" ? form.initialValues : form.values });
    return true;
  }

  const isDeleted = purpose === "edit" && !editing;
  const leave = useLeaveGuard(form.dirty && !isDeleted, () =>
    confirmLoss({ ...UNSAVED, verb: "Discard" }),
  );
  return { form, firstError, leave, settleEdits, save: () => attempt(save) };
}

import { isActive } from "@desktally/core/entities";
import { subjectListForm } from "@desktally/core/forms";
import { findClash, takenNames, tidyName } from "@desktally/core/names";
import { listNames } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Text } from "@desktally/ui/display/Text";
import { useAnnounce } from "@desktally/ui/display/useAnnounce";
import { Inline } from "@desktally/ui/layout/Layout";
import { useDismissGuard, useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useFormik, type FormikHelpers } from "formik";
import { useRef } from "react";
import { useAttempt } from "../hooks/useAttempt";
import { useClass } from "../hooks/useClasses";
import { useServices } from "../hooks/useServices";
import { shownError } from "./shownError";
import { SubjectListField, SubjectSuggestions, useTypedSubjects } from "./SubjectEntry";

/** Returns the way to open the sheet that adds subjects. */
export function useSubjectSheet(classId: string) {
  const { sheet } = useOverlays();
  return () => sheet("Add subject", (close) => <SubjectForm classId={classId} onClose={close} />);
}

const restoreQuestion = (names: string[]) => ({
  title: `Restore ${listNames(names)}?`,
  message:
    "This class has an archived subject by that name. Restoring brings it back with its records.",
  answers: ["Restore"],
});

function SubjectForm({ classId, onClose }: { classId: string; onClose: () => void }) {
  const { classes } = useServices();
  const { ask } = useOverlays();
  const attempt = useAttempt();
  const readTyped = useTypedSubjects();
  const { subjects } = useClass(classId);
  const allNames = subjects.map(({ name }) => name);
  const taken = takenNames(subjects);
  const inUse = subjects.filter(isActive).map(({ label }) => label);
  const summary = inUse.length > 0 && `In this class: ${inUse.join(", ")}`;
  useAnnounce(summary);

  const lastWrite = useRef<Promise<boolean> | null>(null);

  async function store(names: string[]) {
    // Adding a name twice adds it once, so no tap needs skipping.
    const write = attempt(() => classes.addSubjects(classId, names), "Could not save", Symbol());
    lastWrite.current = write;
    const stored = await write;
    if (lastWrite.current === write) lastWrite.current = null;
    return stored;
  }

  /** Resolves to whether the subjects were stored. */
  async function addTyped(
    { name: typed }: { name: string },
    helpers: FormikHelpers<{ name: string }>,
  ) {
    const names = await readTyped(typed, taken, (problem) => helpers.setErrors({ name: problem }));
    if (!names) return false;
    const archived = names.flatMap((name) => findClash(name, allNames) ?? []);
    if (archived.length > 0 && !(await ask(restoreQuestion(archived)))) return false;

    // The field is emptied before the write, since the teacher types on meanwhile.
    helpers.resetForm();
    if (await store(names)) return true;
    await helpers.setValues(({ name: typedSince }) => ({ name: `${typed}\n${typedSince}`.trim() }));
    return false;
  }

  const form = useFormik({
    initialValues: { name: "" },
    validationSchema: subjectListForm(taken),
    onSubmit: addTyped,
  });
  const typed = form.values.name;
  useDismissGuard(form.dirty);

  async function finish() {
    // If an earlier write fails, its names come back to the field.
    if ((await lastWrite.current) === false) return;
    if (!tidyName(typed) || (await form.submitForm())) onClose();
  }

  function pick(name: string, stillTyped: string) {
    if (!stillTyped) form.resetForm();
    void store([name]);
  }

  return (
    <>
      <SubjectListField
        autoFocus
        value={typed}
        error={shownError(form, "name")}
        onChangeText={form.handleChange("name")}
        onEnter={form.submitForm}
      />
      <Inline>
        <Button grow look="dashed" label="Done" onPress={finish} />
        <Button grow label="Add" onPress={form.submitForm} />
      </Inline>
      {summary && <Text tone="muted">{summary}</Text>}
      <SubjectSuggestions taken={allNames} typed={typed} onPick={pick} />
    </>
  );
}

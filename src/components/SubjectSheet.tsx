import { isActive, type Subject } from "@desktally/core/entities";
import { subjectForm } from "@desktally/core/forms";
import { nameKey, tidyName } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Inline } from "@desktally/ui/layout/Layout";
import { Text } from "@desktally/ui/display/Text";
import { useDismissGuard, useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useFormik } from "formik";
import { useRef } from "react";
import { useAttempt } from "../hooks/useAttempt";
import { useClass } from "../hooks/useClasses";
import { useServices } from "../hooks/useServices";
import { shownError } from "./shownError";
import { SubjectField, SubjectSuggestions } from "./SubjectEntry";

/** Returns the way to open the sheet that renames a subject, or without one adds subjects. */
export function useSubjectSheet(classId: string) {
  const { sheet } = useOverlays();
  return (renaming?: Subject) =>
    sheet(renaming ? "Rename subject" : "Add subject", (close) => (
      <SubjectForm classId={classId} renaming={renaming} onClose={close} />
    ));
}

interface Props {
  classId: string;
  renaming?: Subject;
  onClose: () => void;
}

function SubjectForm({ classId, renaming, onClose }: Props) {
  const { classes } = useServices();
  const attempt = useAttempt();
  const { subjects } = useClass(classId);
  const others = subjects
    .filter((subject) => isActive(subject) && subject.id !== renaming?.id)
    .map(({ name }) => name);
  const closeAfter = useRef(false);

  function store(name: string, onStored?: () => void) {
    async function write() {
      if (renaming) await classes.renameSubject(renaming.id, name);
      else await classes.addSubject(classId, name);
      onStored?.();
    }
    return attempt(write, "Could not save", nameKey(name));
  }

  const form = useFormik({
    initialValues: { name: renaming?.name ?? "" },
    validationSchema: subjectForm(renaming?.archived ? [] : others),
    onSubmit: ({ name }, { resetForm }) =>
      store(tidyName(name), () => (closeAfter.current ? onClose() : resetForm())),
  });
  useDismissGuard(form.dirty);

  function submit(thenClose: boolean) {
    closeAfter.current = thenClose;
    void form.submitForm();
  }

  return (
    <>
      <SubjectField
        autoFocus
        value={form.values.name}
        error={shownError(form, "name")}
        onChangeText={form.handleChange("name")}
        onSubmitEditing={() => submit(!!renaming)}
      />
      {renaming ? (
        <Button label="Save" onPress={() => submit(true)} />
      ) : (
        <>
          <Inline>
            <Button
              grow
              look="dashed"
              label="Done"
              onPress={() => (tidyName(form.values.name) ? submit(true) : onClose())}
            />
            <Button grow label="Add" onPress={() => submit(false)} />
          </Inline>
          {others.length > 0 && (
            <Text aria-live="polite" tone="muted">
              In this class: {others.join(", ")}
            </Text>
          )}
          <SubjectSuggestions taken={subjects.map(({ name }) => name)} onPick={store} />
        </>
      )}
    </>
  );
}

import type { Subject } from "@desktally/core/entities";
import { subjectForm } from "@desktally/core/forms";
import { takenNames, tidyName } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { useDismissGuard } from "@desktally/ui/overlays/useOverlays";
import { useFormik } from "formik";
import { shownError } from "../../../components/shownError";
import { lengthNote } from "../../../components/SubjectEntry";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClass } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";

export function RenameForm({ subject, onRenamed }: { subject: Subject; onRenamed: () => void }) {
  const { classes } = useServices();
  const attempt = useAttempt();
  const { subjects } = useClass(subject.classId);
  const form = useFormik({
    initialValues: { name: subject.name },
    validationSchema: subjectForm(subject.archived ? [] : takenNames(subjects, subject.name)),
    async onSubmit({ name }) {
      if (await attempt(() => classes.renameSubject(subject.id, tidyName(name)))) onRenamed();
    },
  });
  useDismissGuard(form.dirty);

  return (
    <>
      <Field
        label="Subject name"
        note={lengthNote(form.values.name)}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="submit"
        value={form.values.name}
        error={shownError(form, "name")}
        onChangeText={form.handleChange("name")}
        onSubmitEditing={form.submitForm}
      />
      <Button label="Save" onPress={form.submitForm} />
    </>
  );
}

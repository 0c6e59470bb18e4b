import { nameRule } from "@desktally/core/forms";
import { tidyName } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Chip } from "@desktally/ui/controls/Chip";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { SubjectField, SubjectSuggestions } from "../../../components/SubjectEntry";
import type { ClassForm } from "../functions/useClassForm";

export function NewSubjects({ form }: { form: ClassForm }) {
  const { subjects, subjectName } = form.values;
  const setSubjects = (names: string[]) => form.setFieldValue("subjects", names);

  function addTyped() {
    if (!nameRule("subject", subjects).isValidSync(subjectName)) return;
    void form.setValues({
      ...form.values,
      subjects: [...subjects, tidyName(subjectName)],
      subjectName: "",
    });
  }

  return (
    <Stack>
      <SubjectField
        placeholder="Now or later"
        value={subjectName}
        error={form.errors.subjectName}
        onChangeText={form.handleChange("subjectName")}
        onSubmitEditing={addTyped}
        after={
          <Button look="bare" label="Add" disabled={!tidyName(subjectName)} onPress={addTyped} />
        }
      />
      {subjects.length > 0 && (
        <Inline wrap>
          {subjects.map((name) => (
            <Chip
              key={name}
              look="done"
              icon="close"
              label={name}
              aria-label={`Remove ${name}`}
              onPress={() => setSubjects(subjects.filter((other) => other !== name))}
            />
          ))}
        </Inline>
      )}
      <SubjectSuggestions taken={subjects} onPick={(name) => setSubjects([...subjects, name])} />
    </Stack>
  );
}

import { tidyName } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Chip } from "@desktally/ui/controls/Chip";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import {
  SubjectListField,
  SubjectSuggestions,
  useTypedSubjects,
} from "../../../components/SubjectEntry";
import type { ClassForm } from "../functions/values";

export function NewSubjects({ form }: { form: ClassForm }) {
  const readTyped = useTypedSubjects();
  const { subjects, subjectName } = form.values;
  const add = (names: string[], stillTyped: string) =>
    form.setValues((values) => ({
      ...values,
      subjects: [...subjects, ...names],
      subjectName: stillTyped,
    }));

  async function addTyped() {
    if (!tidyName(subjectName)) return;
    const names = await readTyped(subjectName, subjects, (problem) =>
      form.setFieldError("subjectName", problem),
    );
    if (names) await add(names, "");
  }

  return (
    <Stack>
      <SubjectListField
        placeholder="Now or later"
        value={subjectName}
        error={form.errors.subjectName}
        onChangeText={form.handleChange("subjectName")}
        onEnter={addTyped}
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
              onPress={() =>
                form.setFieldValue(
                  "subjects",
                  subjects.filter((other) => other !== name),
                )
              }
            />
          ))}
        </Inline>
      )}
      <SubjectSuggestions
        taken={subjects}
        typed={subjectName}
        onPick={(name, stillTyped) => add([name], stillTyped)}
      />
    </Stack>
  );
}

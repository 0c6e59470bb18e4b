import { MAX_CLASS_NAME } from "@desktally/core/limits";
import { visibleLength } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { Reveal } from "@desktally/ui/layout/Reveal";
import { useState } from "react";
import { Deleted } from "../../components/Deleted";
import { shownError } from "../../components/shownError";
import type { RouteProps } from "../../types/routes";
import { ClassMenu } from "./components/ClassMenu";
import { ColourChoice } from "./components/ColourChoice";
import { NewSubjects } from "./components/NewSubjects";
import { SeatCount } from "./components/SeatCount";
import { Vacancies } from "./components/Vacancies";
import { useClassForm } from "./functions/useClassForm";

/** From the top of the screen down. */
const FIELDS = ["name", "studentCount", "vacantSeats", "subjectName"] as const;

export function ClassEditor({ navigation, route: { params } }: RouteProps<"ClassEditor">) {
  const { form, editing, leave } = useClassForm(params);
  // A new object at each Save, so that the same error is brought into view again.
  const [firstError, setFirstError] = useState<{ field?: string }>({});
  const revealing = (field: (typeof FIELDS)[number]) => firstError.field === field && firstError;
  if (params.classId && !editing) return <Deleted what="class" />;

  async function save() {
    const errors = await form.validateForm();
    setFirstError({ field: FIELDS.find((field) => errors[field]) });
    await form.submitForm();
  }

  return (
    <Screen
      header={
        <Header
          title={editing ? "Edit class" : "New class"}
          onBack={navigation.goBack}
          right={
            editing && (
              <ClassMenu classRoom={editing} onDeleted={() => leave(navigation.popToTop)} />
            )
          }
        />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Reveal when={revealing("name")}>
        <Field
          label="Class name"
          note={`${visibleLength(form.values.name)}/${MAX_CLASS_NAME}`}
          autoFocus={!editing}
          autoCapitalize="words"
          value={form.values.name}
          error={shownError(form, "name")}
          onChangeText={form.handleChange("name")}
        />
      </Reveal>
      <Reveal when={revealing("studentCount")}>
        <SeatCount form={form} />
      </Reveal>
      <Reveal when={revealing("vacantSeats")}>
        <Vacancies form={form} />
      </Reveal>
      {!editing && (
        <Reveal when={revealing("subjectName")}>
          <NewSubjects form={form} />
        </Reveal>
      )}
      <ColourChoice
        value={form.values.colour}
        onChange={(colour) => form.setFieldValue("colour", colour)}
      />
    </Screen>
  );
}

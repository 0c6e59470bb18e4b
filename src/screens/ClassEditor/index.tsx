import { MAX_CLASS_NAME } from "@desktally/core/limits";
import { visibleLength } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { useRef } from "react";
import type { ScrollView } from "react-native";
import { Deleted } from "../../components/Deleted";
import { shownError } from "../../components/shownError";
import type { RouteProps } from "../../types/routes";
import { ClassMenu } from "./components/ClassMenu";
import { ColourChoice } from "./components/ColourChoice";
import { NewSubjects } from "./components/NewSubjects";
import { SeatCount } from "./components/SeatCount";
import { Vacancies } from "./components/Vacancies";
import { useClassForm } from "./functions/useClassForm";

export function ClassEditor({ navigation, route: { params } }: RouteProps<"ClassEditor">) {
  const { form, editing, leave } = useClassForm(params);
  const scroll = useRef<ScrollView>(null);
  if (params.classId && !editing) return <Deleted what="class" />;

  async function save() {
    const errors = await form.validateForm();
    if (errors.name || errors.studentCount || errors.subjectName)
      scroll.current?.scrollTo({ y: 0 });
    else if (errors.vacantSeats) scroll.current?.scrollToEnd();
    await form.submitForm();
  }

  return (
    <Screen
      scrollRef={scroll}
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
      <Field
        label="Class name"
        note={`${visibleLength(form.values.name)}/${MAX_CLASS_NAME}`}
        autoFocus={!editing}
        autoCapitalize="words"
        value={form.values.name}
        error={shownError(form, "name")}
        onChangeText={form.handleChange("name")}
      />
      <SeatCount form={form} />
      <ColourChoice
        value={form.values.colour}
        onChange={(colour) => form.setFieldValue("colour", colour)}
      />
      {!editing && <NewSubjects form={form} />}
      <Vacancies form={form} />
    </Screen>
  );
}

import { MAX_CLASS_NAME } from "@desktally/core/limits";
import { visibleLength } from "@desktally/core/names";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { Reveal } from "@desktally/ui/layout/Reveal";
import { Deleted } from "../../components/Deleted";
import { shownError } from "../../components/shownError";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useClass } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { ClassMenu } from "./components/ClassMenu";
import { ColourChoice } from "./components/ColourChoice";
import { NewSubjects } from "./components/NewSubjects";
import { SeatCount } from "./components/SeatCount";
import { Vacancies } from "./components/Vacancies";
import { useClassForm } from "./functions/useClassForm";

const TITLES = {
  new: "New class",
  duplicate: "New class",
  edit: "Edit class",
  nextYear: "Start next year",
};

export function ClassEditor({ navigation, route: { params } }: RouteProps<"ClassEditor">) {
  const { purpose, classId } = params;
  const { classRoom } = useClass(classId);
  const { form, firstError, save, ...menuSteps } = useClassForm(params);
  useArchivedCaption(purpose === "edit" ? classRoom : undefined);
  if (!classRoom && (purpose === "edit" || purpose === "nextYear")) return <Deleted what="class" />;

  let subtitle;
  if (purpose === "nextYear") subtitle = `Save archives this year’s ${classRoom?.label}`;
  if (purpose === "edit" && classRoom?.archived) subtitle = "This class is archived";
  const revealing = (field: typeof firstError.field) => firstError.field === field && firstError;

  return (
    <Screen
      header={
        <Header
          title={TITLES[purpose]}
          subtitle={subtitle}
          onBack={navigation.goBack}
          right={
            purpose === "edit" && classRoom && <ClassMenu classRoom={classRoom} {...menuSteps} />
          }
        />
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Reveal when={revealing("name")}>
        <Field
          label="Class name"
          note={`${visibleLength(form.values.name)}/${MAX_CLASS_NAME}`}
          autoFocus={purpose !== "edit"}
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
      {purpose !== "edit" && (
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

import { monthAround } from "@desktally/core/days";
import { Button } from "@desktally/ui/controls/Button";
import { Segmented } from "@desktally/ui/controls/Choices";
import { Header } from "@desktally/ui/layout/Header";
import { Labelled } from "@desktally/ui/controls/Labelled";
import { Reveal } from "@desktally/ui/layout/Reveal";
import { Screen } from "@desktally/ui/layout/Screen";
import { ClassChoice } from "../../components/ClassChoice";
import { MonthStepper, RangeEndStepper } from "../../components/DayStepper";
import { Deleted } from "../../components/Deleted";
import { GroupingChoice } from "../../components/GroupingChoice";
import { RestoreBanner } from "../../components/RestoreBanner";
import { SubjectChoices } from "../../components/SubjectChoices";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useClass, useClasses } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { FileSummary } from "./components/FileSummary";
import { useExportForm } from "./functions/useExportForm";

const MODES = [
  { value: "month", label: "Month" },
  { value: "range", label: "Custom range" },
];

export function Export({ navigation, route }: RouteProps<"Export">) {
  const { form, total } = useExportForm(route.params);
  const { values } = form;
  const { classes } = useClasses();
  const { classRoom, subjects } = useClass(values.classId);
  useArchivedCaption(classRoom);
  const bind = <Field extends "grouping" | "mode" | "start" | "end">(field: Field) => ({
    value: values[field],
    onChange: (value: string) => form.setFieldValue(field, value),
  });
  if (!classRoom) return <Deleted what="class" />;

  return (
    <Screen
      header={
        <Header
          title="Export"
          subtitle="A CSV file for any spreadsheet"
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {form.isValid && total !== undefined && (
            <FileSummary total={total} grouping={values.grouping} />
          )}
          <Button
            icon="share-outline"
            label="Export CSV"
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <RestoreBanner />
      <GroupingChoice label="File" {...bind("grouping")} />
      <Segmented label="Period" options={MODES} {...bind("mode")} />
      {values.mode === "month" ? (
        <MonthStepper
          value={values.month}
          onChange={(month) => form.setValues({ ...values, month, ...monthAround(month) })}
        />
      ) : (
        <>
          <Labelled label="Start date">
            <RangeEndStepper label="Start date" {...bind("start")} />
          </Labelled>
          <Reveal when={form.errors.end && form.submitCount}>
            <Labelled label="End date" error={form.errors.end}>
              <RangeEndStepper label="End date" {...bind("end")} />
            </Labelled>
          </Reveal>
        </>
      )}
      <ClassChoice
        classes={classes}
        value={classRoom}
        onChange={(classId) => form.setValues({ ...values, classId, subjectId: null })}
      />
      <Labelled label="Subject">
        <SubjectChoices
          withAll
          subjects={subjects}
          value={values.subjectId}
          onChange={(subjectId) => form.setFieldValue("subjectId", subjectId)}
        />
      </Labelled>
    </Screen>
  );
}

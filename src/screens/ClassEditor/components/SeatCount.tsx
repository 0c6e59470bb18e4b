import { ROW_WIDTHS, type SeatsPerRow } from "@desktally/core/entities";
import { MAX_STUDENTS } from "@desktally/core/limits";
import { parseStudentCount } from "@desktally/core/roster";
import { Segmented } from "@desktally/ui/controls/Choices";
import { Field } from "@desktally/ui/controls/Field";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Labelled } from "@desktally/ui/controls/Labelled";
import { Inline } from "@desktally/ui/layout/Layout";
import { StyleSheet, View } from "react-native";
import { shownError } from "../../../components/shownError";
import type { ClassForm } from "../functions/values";

const ROW_OPTIONS = [null, ...ROW_WIDTHS].map((value) => ({
  value,
  label: String(value ?? "Auto"),
}));

export function SeatCount({ form }: { form: ClassForm }) {
  const count = parseStudentCount(form.values.studentCount);
  // From a count that cannot be read, either button returns to the one that the form began with.
  const step = (by: number) =>
    form.setFieldValue(
      "studentCount",
      count ? String(count + by) : form.initialValues.studentCount,
    );
  return (
    <Inline wrap style={styles.pair}>
      <View style={styles.count}>
        <Field
          label="Student count"
          inputMode="numeric"
          selectTextOnFocus
          value={form.values.studentCount}
          error={shownError(form, "studentCount")}
          onChangeText={form.handleChange("studentCount")}
          before={
            <IconButton
              repeats
              icon="remove"
              tone="primary"
              label="One fewer"
              disabled={count === 1}
              onPress={() => step(-1)}
            />
          }
          after={
            <IconButton
              repeats
              icon="add"
              tone="primary"
              label="One more"
              disabled={count === MAX_STUDENTS}
              onPress={() => step(1)}
            />
          }
          style={styles.digits}
        />
      </View>
      <View style={styles.layout}>
        <Labelled label="Seats per row">
          <Segmented<SeatsPerRow>
            label="Seats per row"
            options={ROW_OPTIONS}
            value={form.values.seatsPerRow}
            onChange={(value) => form.setFieldValue("seatsPerRow", value)}
          />
        </Labelled>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  count: { flexGrow: 1, flexBasis: 136 },
  layout: { flexGrow: 1 },
  digits: { paddingHorizontal: 0, textAlign: "center", fontWeight: "600" },
});

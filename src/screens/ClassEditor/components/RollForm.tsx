import { describeRoster } from "@desktally/core/phrases";
import { readRoll, writeRoll } from "@desktally/core/roll";
import type { Roster } from "@desktally/core/roster";
import { Button } from "@desktally/ui/controls/Button";
import { Field } from "@desktally/ui/controls/Field";
import { Text } from "@desktally/ui/display/Text";
import { useDismissGuard } from "@desktally/ui/overlays/useOverlays";
import { useFormik } from "formik";

export function RollForm({
  current,
  onApply,
}: {
  current: Roster | undefined;
  onApply: (roster: Roster) => void;
}) {
  const form = useFormik({
    initialValues: { roll: current ? writeRoll(current) : "" },
    // Half a range is no mistake while it is being typed, so only Apply complains.
    onSubmit({ roll }, { setErrors }) {
      const reading = readRoll(roll, current);
      if ("problem" in reading) setErrors({ roll: reading.problem });
      else onApply(reading.roster);
    },
  });
  useDismissGuard(form.dirty);
  const reading = readRoll(form.values.roll, current);

  return (
    <>
      <Field
        label="Seat numbers"
        note={"roster" in reading ? describeRoster(reading.roster) : undefined}
        placeholder="1-12, 41-52"
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        keyboardType="numbers-and-punctuation"
        submitBehavior="submit"
        value={form.values.roll}
        error={form.errors.roll}
        onChangeText={form.handleChange("roll")}
        onSubmitEditing={form.submitForm}
      />
      <Text kind="caption" tone="muted">
        Numbers left out become vacant seats.
      </Text>
      <Button label="Apply" onPress={form.submitForm} />
    </>
  );
}

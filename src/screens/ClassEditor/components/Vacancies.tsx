import { describeRoster } from "@desktally/core/phrases";
import { parseStudentCount, type Roster } from "@desktally/core/roster";
import { blankSeats } from "@desktally/core/seats";
import { Chip } from "@desktally/ui/controls/Chip";
import { FieldError } from "@desktally/ui/controls/Labelled";
import { Text } from "@desktally/ui/display/Text";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { SeatGrid } from "@desktally/ui/seats/SeatGrid";
import { useCallback } from "react";
import type { ClassForm } from "../functions/values";
import { RollForm } from "./RollForm";

export function Vacancies({ form: { values, errors, setValues } }: { form: ClassForm }) {
  const { sheet } = useOverlays();
  const toggle = useCallback(
    (seat: number) =>
      setValues(({ vacantSeats, ...rest }) => ({
        ...rest,
        vacantSeats: vacantSeats.includes(seat)
          ? vacantSeats.filter((other) => other !== seat)
          : [...vacantSeats, seat].sort((a, b) => a - b),
      })),
    [setValues],
  );

  const studentCount = parseStudentCount(values.studentCount);
  const roster = studentCount ? { studentCount, vacantSeats: values.vacantSeats } : undefined;

  async function typeRoll() {
    const typed = await sheet<Roster>("Type the roll", (close) => (
      <RollForm current={roster} onApply={close} />
    ));
    if (typed)
      await setValues((rest) => ({ ...rest, ...typed, studentCount: String(typed.studentCount) }));
  }

  return (
    <Stack>
      <Inline>
        <Stack fill gap="xs">
          <Text kind="label">Tap a seat to mark it vacant</Text>
          <Text kind="caption" tone="muted">
            {roster
              ? describeRoster(roster)
              : "The seats appear here once there is a student count."}
          </Text>
        </Stack>
        <Chip icon="keypad" label="Type the roll" onPress={typeRoll} />
      </Inline>
      {roster && (
        <SeatGrid
          editsRoster
          seats={blankSeats(roster)}
          perRow={values.seatsPerRow}
          onPress={toggle}
        />
      )}
      <FieldError error={errors.vacantSeats?.toString()} />
    </Stack>
  );
}

import { counted } from "@desktally/core/phrases";
import { countActive, parseStudentCount } from "@desktally/core/roster";
import { blankSeats } from "@desktally/core/seats";
import { Labelled } from "@desktally/ui/controls/Labelled";
import { SeatGrid } from "@desktally/ui/seats/SeatGrid";
import { Text } from "@desktally/ui/display/Text";
import { useCallback } from "react";
import type { ClassForm } from "../functions/useClassForm";

export function Vacancies({ form: { values, errors, setValues } }: { form: ClassForm }) {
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
  if (studentCount === null)
    return <Text tone="muted">The seats appear here once there is a student count.</Text>;
  const roster = { studentCount, vacantSeats: values.vacantSeats };
  return (
    <Labelled
      label="Tap a seat to mark it vacant"
      note={`${counted(studentCount, "seat")} · ${countActive(roster)} active`}
      error={errors.vacantSeats?.toString()}
    >
      <SeatGrid
        editsRoster
        seats={blankSeats(roster)}
        perRow={values.seatsPerRow}
        onPress={toggle}
      />
    </Labelled>
  );
}

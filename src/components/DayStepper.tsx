import { describeDay, formatDay, shiftDay, shiftMonth, type Day } from "@desktally/core/days";
import { Card } from "@desktally/ui/display/Card";
import { Icon } from "@desktally/ui/display/Icon";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Text } from "@desktally/ui/display/Text";
import { size, space } from "@desktally/ui/tokens";
import { Touch } from "@desktally/ui/controls/Touch";
import { useCovers } from "@desktally/ui/overlays/useCovers";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { StyleSheet } from "react-native";
import { useServices, useToday } from "../hooks/useServices";

interface Props {
  value: Day;
  onChange: (day: Day) => void;
}

/** The date of a check, which warns of one that has not come yet. */
export function DayStepper(props: Props) {
  const today = useToday();
  const text = describeDay(props.value, today);
  return (
    <Stepper
      {...props}
      label="Date"
      unit="day"
      text={text}
      shift={shiftDay}
      future={props.value > today}
    />
  );
}

export function MonthStepper(props: Props) {
  return (
    <Stepper {...props} label="Month" text={formatDay(props.value, "month")} shift={shiftMonth} />
  );
}

export function RangeEndStepper(props: Props & { label: string }) {
  return <Stepper {...props} text={formatDay(props.value)} shift={shiftDay} />;
}

interface StepperProps extends Props {
  label: string;
  /** What the arrows are said to step. */
  unit?: string;
  text: string;
  shift: (day: Day, by: number) => Day;
  future?: boolean;
}

/** Steps with its arrows, and opens the date picker from its middle. */
function Stepper({
  label,
  unit = label.toLowerCase(),
  text,
  shift,
  future,
  value,
  onChange,
}: StepperProps) {
  const { device } = useServices();
  const { sheet } = useOverlays();
  const { coverScreen } = useCovers();

  async function pick() {
    const day = await device.pickDay(label, value, { sheet, coverScreen });
    if (day) onChange(day);
  }

  return (
    <Card style={styles.bar}>
      <IconButton
        repeats
        icon="chevron-back"
        tone="primary"
        label={`Previous ${unit}`}
        onPress={() => onChange(shift(value, -1))}
      />
      <Touch
        aria-label={`${label}: ${text}${future ? ", future date" : ""}`}
        onPress={pick}
        style={styles.middle}
      >
        <Icon name="calendar-outline" size={18} />
        <Text kind="card" centred>
          {text}
        </Text>
        {future && (
          <Text kind="label" tone="warning">
            Future date
          </Text>
        )}
      </Touch>
      <IconButton
        repeats
        icon="chevron-forward"
        tone="primary"
        label={`Next ${unit}`}
        onPress={() => onChange(shift(value, 1))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", padding: 2 },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: space.sm,
    minHeight: size.target,
  },
});

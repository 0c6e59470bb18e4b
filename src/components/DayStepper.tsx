import { describeDay, formatDay, shiftDay, shiftMonth, type Day } from "@desktally/core/days";
import { Card } from "@desktally/ui/Card";
import { Icon } from "@desktally/ui/Icon";
import { IconButton } from "@desktally/ui/IconButton";
import { Text } from "@desktally/ui/Text";
import { size, space } from "@desktally/ui/tokens";
import { Touch } from "@desktally/ui/Touch";
import { useOverlays } from "@desktally/ui/useOverlays";
import { StyleSheet } from "react-native";
import { useTeacher, useToday } from "../hooks/useTeacher";

interface Props {
  label: "Date" | "Month" | "Start date" | "End date";
  value: Day;
  onChange: (day: Day) => void;
}

/** Steps a day or a month with its arrows, and opens the date picker from its middle. */
export function DayStepper({ label, value, onChange }: Props) {
  const { device } = useTeacher();
  const overlays = useOverlays();
  const today = useToday();
  const shift = label === "Month" ? shiftMonth : shiftDay;
  const unit = label === "Date" ? "day" : label.toLowerCase();
  const future = label === "Date" && value > today;
  const text =
    label === "Date"
      ? describeDay(value, today)
      : formatDay(value, label === "Month" ? "month" : "full");

  async function pick() {
    const day = await device.pickDay(label, value, overlays);
    if (day) onChange(day);
  }

  return (
    <Card style={styles.bar}>
      <IconButton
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

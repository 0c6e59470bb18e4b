import { formatDay, type Day } from "@desktally/core/days";
import { dotted } from "@desktally/core/phrases";
import { seatsIn } from "@desktally/core/seats";
import { Card } from "@desktally/ui/display/Card";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Text } from "@desktally/ui/display/Text";
import { size, space } from "@desktally/ui/tokens";
import { Touch } from "@desktally/ui/controls/Touch";
import type { Marking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useCopy } from "../../../hooks/useCopy";

const MAX_SCALE = 1.5;

const listMissing = ({ seats }: { seats: string }) =>
  seatsIn(seats, "notSubmitted").join(", ") || "none";

interface Props {
  marking: Marking;
  title: string;
  date: Day;
}

/** The seats to read aloud. Its height is fixed, so a list too long for it opens in full on a tap. */
export function MissingSeats({ marking, title, date }: Props) {
  const { ask } = useOverlays();
  const copy = useCopy();
  const height = size.control * Math.max(1, Math.min(useWindowDimensions().fontScale, MAX_SCALE));
  const missing = () => listMissing(marking.store.getState());
  return (
    <Card style={styles.bar}>
      <Touch
        onPress={() => ask({ title: "Not submitted", message: missing() })}
        style={[styles.list, { height }]}
      >
        <Text tone="muted" numberOfLines={2} maxFontSizeMultiplier={MAX_SCALE}>
          Not submitted{" "}
          <Text kind="label">
            <Numbers marking={marking} />
          </Text>
        </Text>
      </Touch>
      <IconButton
        icon="copy-outline"
        tone="primary"
        label="Copy the list"
        onPress={() => copy(`${dotted(title, formatDay(date))}\nNot submitted: ${missing()}`)}
      />
    </Card>
  );
}

function Numbers({ marking }: { marking: Marking }) {
  return useStore(marking.store, listMissing);
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center" },
  list: { flex: 1, justifyContent: "center", paddingLeft: space.md },
});

import { formatDay, type Day } from "@desktally/core/days";
import { dotted } from "@desktally/core/phrases";
import { hasMarks, seatsIn } from "@desktally/core/seats";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Touch } from "@desktally/ui/controls/Touch";
import { Text } from "@desktally/ui/display/Text";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import type { Marking } from "@desktally/ui/seats/useMarking";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useCopy } from "../../../hooks/useCopy";
import { BarText, FixedBar } from "./FixedBar";

const listMissing = ({ seats }: { seats: string }) =>
  seatsIn(seats, "notSubmitted").join(", ") || "none";

interface Props {
  marking: Marking;
  title: string;
  date: Day;
}

/** The seats to read aloud. A list too long for the bar opens in full on a tap. */
export function MissingSeats({ marking, title, date }: Props) {
  const { ask } = useOverlays();
  const copy = useCopy();
  const missing = () => listMissing(marking.store.getState());
  const begun = useStore(marking.store, ({ seats }) => hasMarks(seats));
  if (!begun) {
    return (
      <FixedBar>
        <BarText>Nothing is marked yet</BarText>
      </FixedBar>
    );
  }
  return (
    <FixedBar>
      <Touch
        onPress={() => ask({ title: "Not submitted", message: missing() })}
        style={styles.list}
      >
        <BarText>
          Not submitted{" "}
          <Text kind="label">
            <Numbers marking={marking} />
          </Text>
        </BarText>
      </Touch>
      <IconButton
        icon="copy-outline"
        tone="primary"
        label="Copy the list"
        onPress={() => copy(`${dotted(title, formatDay(date))}\nNot submitted: ${missing()}`)}
      />
    </FixedBar>
  );
}

function Numbers({ marking }: { marking: Marking }) {
  return useStore(marking.store, listMissing);
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
});

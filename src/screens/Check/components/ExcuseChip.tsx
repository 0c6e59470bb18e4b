import type { CheckRecord } from "@desktally/core/entities";
import { isOccupied, seatsIn, stateAt, withStatus, type Seats } from "@desktally/core/seats";
import { Chip } from "@desktally/ui/controls/Chip";
import type { Marking } from "@desktally/ui/seats/useMarking";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useClasses } from "../../../hooks/useClasses";

/** The seats of this check that `others` excuse, and as few of those records as show it. */
function excusedElsewhere(own: Seats, others: CheckRecord[]) {
  const excusedIn = (record: CheckRecord) =>
    seatsIn(record.seats, "excused").filter((seat) => isOccupied(own, seat));
  const seats = new Set<number>();
  const subjectIds = [];
  for (const record of [...others].sort((a, b) => excusedIn(b).length - excusedIn(a).length)) {
    const known = seats.size;
    for (const seat of excusedIn(record)) seats.add(seat);
    if (seats.size > known) subjectIds.push(record.subjectId);
  }
  return { seats: [...seats].sort((a, b) => a - b), subjectIds };
}

interface Props {
  marking: Marking;
  /** The marks that the check opened with. They decide whether there is a chip, so it never comes or goes. */
  initial: Seats;
  others: CheckRecord[];
}

/** Carries the day's absences over from the class's other checks. */
export function ExcuseChip({ marking, initial, others }: Props) {
  const { subjects } = useClasses();
  const { seats, subjectIds } = excusedElsewhere(initial, others);
  const areExcusedIn = (marks: Seats) => seats.every((seat) => stateAt(marks, seat) === "excused");
  const done = useStore(marking.store, (state) => areExcusedIn(state.seats));
  if (areExcusedIn(initial)) return null;

  const names = subjects.filter(({ id }) => subjectIds.includes(id)).map(({ label }) => label);
  const excuse = () =>
    marking.replace(
      seats.reduce((marks, seat) => withStatus(marks, seat, "excused"), marking.current()),
    );
  return (
    <View style={styles.line}>
      <Chip
        look="excused"
        icon={done ? "checkmark" : "remove-circle-outline"}
        label={`Excuse ${seats.join(", ")}, as in ${names.join(" and ")}`}
        disabled={done}
        onPress={excuse}
      />
    </View>
  );
}

const styles = StyleSheet.create({ line: { alignItems: "center" } });

import { formatDay, nameDayNear, type Day } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import type { Outstanding } from "@desktally/core/owed";
import { Chip } from "@desktally/ui/controls/Chip";
import { Touch } from "@desktally/ui/controls/Touch";
import { Card } from "@desktally/ui/display/Card";
import { Inline } from "@desktally/ui/layout/Layout";
import { space } from "@desktally/ui/tokens";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { SeatTile } from "../../../components/SeatTile";
import { useClasses } from "../../../hooks/useClasses";
import type { OwedRow, SetHandedIn } from "../functions/useOwed";

const LOOKS = {
  notSubmitted: {
    open: { look: "outlined", icon: "ellipse-outline" },
    ticked: { look: "late", icon: "time-outline" },
  },
  excused: {
    open: { look: "excused", icon: "remove-circle-outline" },
    ticked: { look: "done", icon: "checkmark-circle" },
  },
} as const;

interface Shared {
  seat: number;
  status: Outstanding;
  today: Day;
  setHandedIn: SetHandedIn;
}

export function SeatItemsCard({
  records,
  tickedIds,
  onOpenSeat,
  ...shared
}: OwedRow & Shared & { onOpenSeat: () => void }) {
  const { seat, status, setHandedIn } = shared;
  const { subjects } = useClasses();
  const open = records.filter(({ id }) => !tickedIds.includes(id));
  const [tickedByAllIn, setTickedByAllIn] = useState<CheckRecord[]>([]);

  /** With nothing left to tick, it takes back what it ticked itself, and nothing else. */
  function allIn() {
    if (open.length > 0) setHandedIn(seat, status, open, true);
    else setHandedIn(seat, status, tickedByAllIn, false);
    setTickedByAllIn(open);
  }
  return (
    <Card style={styles.card}>
      <Touch aria-label={`Seat ${seat}`} onPress={onOpenSeat}>
        <SeatTile seat={seat} />
      </Touch>
      <Inline wrap fill>
        {records.map((record) => (
          <Item
            key={record.id}
            {...shared}
            record={record}
            subject={subjects.find(({ id }) => id === record.subjectId)?.label}
            ticked={tickedIds.includes(record.id)}
          />
        ))}
        {records.length > 1 && (
          <Chip
            icon="checkmark-done"
            label="All in"
            aria-label={`All in, seat ${seat}`}
            disabled={open.length === 0 && tickedByAllIn.length === 0}
            onPress={allIn}
          />
        )}
      </Inline>
    </Card>
  );
}

interface ItemProps extends Shared {
  record: CheckRecord;
  subject: string | undefined;
  ticked: boolean;
}

const Item = memo(function Item({
  seat,
  status,
  today,
  setHandedIn,
  record,
  subject,
  ticked,
}: ItemProps) {
  const { date } = record;
  const isToday = date === today;
  return (
    <Chip
      role="checkbox"
      aria-checked={ticked}
      aria-label={`Seat ${seat}, ${subject}, ${isToday ? "today," : formatDay(date, "weekday")} ${formatDay(date, "dayAndMonth")}`}
      label={`${subject}, ${isToday ? "today" : nameDayNear(date, today)}`}
      {...LOOKS[status][ticked ? "ticked" : "open"]}
      onPress={() => setHandedIn(seat, status, [record], !ticked)}
    />
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: space.md, padding: space.md },
});

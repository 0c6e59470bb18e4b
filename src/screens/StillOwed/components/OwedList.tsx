import type { Day } from "@desktally/core/days";
import { Empty } from "@desktally/ui/display/Empty";
import { Text } from "@desktally/ui/display/Text";
import { bodyLayout } from "@desktally/ui/layout/Screen";
import { space } from "@desktally/ui/tokens";
import { ThumbArea } from "@desktally/ui/touch/ThumbArea";
import { FlatList, StyleSheet, View } from "react-native";
import { useSeatSheet } from "../../../components/SeatSheet";
import type { OwedRow, SetHandedIn } from "../functions/useOwed";
import { SeatItemsCard } from "./SeatItemsCard";

/** About what a phone's screen holds, counting a card's own edges as two. */
const CHIPS_IN_VIEW = 20;

function rowsInView(rows: OwedRow[]) {
  let chips = 0;
  let count = 0;
  while (count < rows.length && chips < CHIPS_IN_VIEW) {
    chips += rows[count]!.records.length + 2;
    count++;
  }
  return Math.max(count, 1);
}

interface Props {
  classId: string;
  rows: OwedRow[];
  today: Day;
  setHandedIn: SetHandedIn;
}

export function OwedList({ classId, rows, ...shared }: Props) {
  const openSeat = useSeatSheet();

  function renderRow({ item: row, index }: { item: OwedRow; index: number }) {
    const { seat, status, records } = row;
    const startsList = status !== rows[index - 1]?.status;
    return (
      <>
        {startsList && status === "notSubmitted" && (
          <Text kind="caption" tone="muted" centred style={styles.hint}>
            Tap what has come in. It is marked late.
          </Text>
        )}
        {startsList && status === "excused" && (
          <View style={styles.excused}>
            <Text heading={2} kind="section">
              Excused
            </Text>
            <Text kind="caption" tone="muted">
              Not counted as owed. A tap marks it submitted.
            </Text>
          </View>
        )}
        <SeatItemsCard
          {...row}
          {...shared}
          onOpenSeat={() =>
            openSeat({ classId, seat, month: records.at(-1)!.date, subjectId: null })
          }
        />
      </>
    );
  }

  return (
    <ThumbArea style={styles.list}>
      <FlatList
        data={rows}
        keyExtractor={({ seat, status }) => `${status} ${seat}`}
        renderItem={renderRow}
        initialNumToRender={rowsInView(rows)}
        maxToRenderPerBatch={rowsInView(rows)}
        windowSize={7}
        contentContainerStyle={bodyLayout}
        ListEmptyComponent={
          <Empty
            icon="checkmark-done-outline"
            tone="success"
            title="Nothing is owed"
            line="Seats saved as not submitted in this period appear here."
          />
        }
      />
    </ThumbArea>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  hint: { paddingBottom: space.sm },
  excused: { paddingVertical: space.sm },
});

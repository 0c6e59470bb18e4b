import type { CheckRecord } from "@desktally/core/entities";
import { describeRate, dotted } from "@desktally/core/phrases";
import { totalsBySeat, type SeatTotals } from "@desktally/core/seat-totals";
import { Touch } from "@desktally/ui/controls/Touch";
import { Icon } from "@desktally/ui/display/Icon";
import { Text } from "@desktally/ui/display/Text";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { TallyBar } from "@desktally/ui/seats/TallyBar";
import { space } from "@desktally/ui/tokens";
import { FlatList, StyleSheet } from "react-native";
import { useSeatSheet } from "../../../components/SeatSheet";
import { SeatTile } from "../../../components/SeatTile";
import type { RecordFilter } from "../../../hooks/queries";
import { describeSeatTotals } from "../../../wording/records";
import { groupedList, GroupRow } from "./GroupRow";

export function SeatList({
  records,
  filter,
}: {
  records: CheckRecord[];
  filter: Required<RecordFilter>;
}) {
  const { classId, subjectId, range } = filter;
  const openSeat = useSeatSheet();
  const seats = totalsBySeat(records).filter(({ checks }) => checks > 0);

  function renderSeat({ item: totals, index }: { item: SeatTotals; index: number }) {
    const { seat, handedIn } = totals;
    const summary = describeSeatTotals(totals);
    return (
      <GroupRow first={index === 0} last={index === seats.length - 1}>
        <Touch
          aria-label={dotted(
            `Seat ${seat}`,
            summary,
            handedIn !== null && `${handedIn}% handed in`,
          )}
          onPress={() => openSeat({ classId, subjectId, seat, month: range.start })}
          style={styles.row}
        >
          <SeatTile seat={seat} />
          <Stack fill gap="xs">
            <Inline spread>
              <Text kind="caption" tone="muted" style={styles.summary}>
                {summary}
              </Text>
              <Text kind="label">{describeRate(handedIn)}</Text>
            </Inline>
            <TallyBar counts={totals} />
          </Stack>
          <Icon name="chevron-forward" />
        </Touch>
      </GroupRow>
    );
  }

  return (
    <FlatList
      data={seats}
      keyExtractor={({ seat }) => String(seat)}
      renderItem={renderSeat}
      initialNumToRender={9}
      contentContainerStyle={groupedList}
    />
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  summary: { flexShrink: 1 },
});

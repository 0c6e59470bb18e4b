import type { SeatsPerRow } from "@desktally/core/entities";
import { seatNumbers } from "@desktally/core/roster";
import { seatStates, type Seats } from "@desktally/core/seats";
import { memo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Seat } from "./Seat";
import { size, space } from "../tokens";

const TALLEST = 68;

interface Props {
  seats: Seats;
  perRow: SeatsPerRow;
  /** Keep both handlers stable, so that a tap renders only its own seat. Without them, it is read-only. */
  onPress?: (seat: number) => void;
  onHold?: (seat: number) => void;
  /** Shows seats as active or vacant, and lets vacant ones be tapped. */
  editsRoster?: boolean;
  /** Seats that differ from another version of the record. */
  flagged?: readonly number[];
}

/** The one seat grid. Its rows share the height on offer, and never go below a thumb's size. */
export function SeatGrid({ seats, perRow, ...shared }: Props) {
  const [height, setHeight] = useState<number>();
  const columns = perRow ?? (seats.length <= 25 ? 5 : seats.length <= 42 ? 6 : 7);
  const rows = Math.ceil(seats.length / columns);
  const spare = useWindowDimensions().width - 2 * space.lg - columns * size.target;
  const gap = Math.max(2, Math.min(space.sm, Math.floor(spare / (columns - 1))));
  const heightAt = (rowHeight: number) =>
    rows * ((shared.editsRoster ? size.control : rowHeight) + gap) - gap;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
      style={[styles.grid, { height: heightAt(size.target), maxHeight: heightAt(TALLEST) }]}
    >
      {/* Out of the flow and pinned to the measured height, so that a tap lays out one row, not all. */}
      <View style={[StyleSheet.absoluteFill, { gap, height }]}>
        {seatNumbers(rows).map((row) => {
          const before = (row - 1) * columns;
          return (
            <SeatRow
              key={row}
              {...shared}
              seats={seats.slice(before, before + columns)}
              before={before}
              columns={columns}
              gap={gap}
            />
          );
        })}
      </View>
    </View>
  );
}

interface RowProps extends Omit<Props, "perRow"> {
  /** The number of seats in the rows above. */
  before: number;
  columns: number;
  gap: number;
}

const SeatRow = memo(function SeatRow({
  seats,
  before,
  columns,
  gap,
  editsRoster,
  flagged,
  ...handlers
}: RowProps) {
  const states = seatStates(seats);
  return (
    <View style={[styles.row, { gap }]}>
      {seatNumbers(columns).map((column) => {
        const seat = before + column;
        const state = states[column - 1];
        if (!state) return <View key={seat} style={styles.filler} />;
        return (
          <Seat
            key={seat}
            seat={seat}
            look={editsRoster && state !== "vacant" ? "active" : state}
            disabled={!handlers.onPress || (!editsRoster && state === "vacant")}
            withGlyph={!editsRoster}
            flagged={!!flagged?.includes(seat)}
            {...handlers}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flex: 1, flexDirection: "row" },
  // The padding stands for a seat's border, so that a short last row keeps the same widths.
  filler: { flex: 1, padding: 1 },
});

import type { SeatsPerRow } from "@desktally/core/entities";
import { seatNumbers } from "@desktally/core/roster";
import { isOccupied, seatStates, type Seats } from "@desktally/core/seats";
import { memo, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { boxOf, useViewport } from "../layout/useViewport";
import { size } from "../tokens";
import { gridHeight, isInside, planGrid, seatAt, type GridRow } from "./geometry";
import { Seat } from "./Seat";
import { useFingers } from "./useFingers";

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
  const { editsRoster, onPress, onHold } = shared;
  const [height, setHeight] = useState<number>();
  const [pressed, setPressed] = useState<number[]>([]);
  const grid = useRef<View>(null);
  const viewport = useViewport()!;
  const plan = planGrid(seats, perRow, useWindowDimensions().width, !editsRoster);
  const heightAt = (rowHeight: number) => gridHeight(plan, editsRoster ? size.control : rowHeight);

  const touchHandlers = useFingers({
    onHold,
    onPress: (seat) => onPress?.(seat),
    onPressedChange: setPressed,
    async findSeat(x, y) {
      const [whole, shown] = await Promise.all([
        boxOf(grid.current),
        boxOf(viewport.frame.current),
      ]);
      // A second finger is reported wherever it lands, even on a footer that hides some rows.
      const seat = isInside(shown, x, y) ? seatAt(plan, whole, x, y) : null;
      return seat && (editsRoster || isOccupied(seats, seat)) ? seat : null;
    },
  });

  return (
    <View
      ref={grid}
      {...(onPress && touchHandlers)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || undefined)}
      style={[styles.grid, { height: heightAt(size.target), maxHeight: heightAt(TALLEST) }]}
    >
      {/* Out of the flow and pinned to the measured height, so that a tap lays out one row, not all. */}
      <View style={[StyleSheet.absoluteFill, { gap: plan.gap, height }]}>
        {plan.rows.map((row) => (
          <SeatRow
            key={row.before}
            {...shared}
            {...row}
            columns={plan.columns}
            gap={plan.gap}
            pressed={pressed.some((seat) => row.seats[seat - row.before - 1]) ? pressed : undefined}
          />
        ))}
      </View>
    </View>
  );
}

interface RowProps extends Omit<Props, "perRow">, GridRow {
  columns: number;
  gap: number;
  /** Undefined unless one is in this row, so that the other rows do not render. */
  pressed: number[] | undefined;
}

const SeatRow = memo(function SeatRow({
  seats,
  before,
  columns,
  gap,
  editsRoster,
  flagged,
  pressed,
  ...shared
}: RowProps) {
  const states = seatStates(seats);
  return (
    <View style={[shared.thin ? styles.thinRow : styles.row, { gap }]}>
      {seatNumbers(columns).map((column) => {
        const seat = before + column;
        const state = states[column - 1];
        if (!state) return <View key={seat} style={styles.filler} />;
        return (
          <Seat
            key={seat}
            seat={seat}
            look={editsRoster && state !== "vacant" ? "active" : state}
            disabled={!shared.onPress || (!editsRoster && state === "vacant")}
            withGlyph={!editsRoster && state !== "vacant"}
            pressed={!!pressed?.includes(seat)}
            flagged={!!flagged?.includes(seat)}
            {...shared}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexGrow: 1 },
  row: { flex: 1, flexDirection: "row" },
  thinRow: { height: size.thinRow, flexDirection: "row" },
  // With a seat's border, a short last row keeps the same widths.
  filler: { flex: 1, borderWidth: size.seatStroke, borderColor: "transparent" },
});

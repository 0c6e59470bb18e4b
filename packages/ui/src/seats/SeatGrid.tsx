import type { SeatsPerRow } from "@desktally/core/entities";
import { seatNumbers } from "@desktally/core/roster";
import { isOccupied, seatStates, type Seats } from "@desktally/core/seats";
import { memo, useContext, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { size } from "../tokens";
import { FingersContext, useFingerTarget } from "../touch/ThumbArea";
import { gridHeight, planGrid, seatAt, type GridRow } from "./geometry";
import { Seat } from "./Seat";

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
  const { gridHandlers } = useContext(FingersContext)!;
  const plan = planGrid(seats, perRow, useWindowDimensions().width, !editsRoster);
  const heightAt = (rowHeight: number) => gridHeight(plan, editsRoster ? size.control : rowHeight);

  const grid = useFingerTarget(
    (box, { pageX, pageY }) => {
      const seat = seatAt(plan, box, pageX, pageY);
      if (!seat || !onPress || !(editsRoster || isOccupied(seats, seat))) return null;
      return {
        press: () => onPress(seat),
        hold: onHold && (() => onHold(seat)),
        setPressed: (now) =>
          setPressed((all) => (now ? [...all, seat] : all.filter((other) => other !== seat))),
      };
    },
    { evenAlone: true },
  );

  return (
    <View
      ref={grid}
      {...(onPress && gridHandlers)}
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

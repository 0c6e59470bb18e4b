import type { SeatsPerRow } from "@desktally/core/entities";
import { tally } from "@desktally/core/tally";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Icon } from "./Icon";
import { Inline, Stack } from "./Layout";
import { SeatGrid } from "./SeatGrid";
import { MARKS } from "./seats/looks";
import { TallyBar } from "./TallyBar";
import { Text } from "./Text";
import type { Marking } from "./useMarking";

interface Props {
  marking: Marking;
  perRow: SeatsPerRow;
  flagged?: readonly number[];
}

/** The grid with its progress bar and legend, as Check, Review and the helper's Count show it. */
export function MarkingBoard({ marking, perRow, flagged }: Props) {
  const seats = useStore(marking.store, (state) => state.seats);
  const counts = tally(seats);
  return (
    <Stack style={styles.board}>
      <Inline>
        <TallyBar counts={counts} />
        <Text kind="label" style={styles.rate}>
          {counts.rate}%
        </Text>
      </Inline>
      <SeatGrid
        seats={seats}
        perRow={perRow}
        onPress={marking.next}
        onHold={marking.previous}
        flagged={flagged}
      />
      <Inline gap="md" style={styles.legend}>
        {MARKS.map((mark) => (
          <LegendEntry key={mark.status} mark={mark} count={counts[mark.status]} />
        ))}
      </Inline>
      {hint}
    </Stack>
  );
}

const hint = (
  <Text kind="small" tone="muted" centred>
    Tap for the next status, hold for the previous one
  </Text>
);

const LegendEntry = memo(function LegendEntry({
  mark,
  count,
}: {
  mark: (typeof MARKS)[number];
  count: number;
}) {
  return (
    <Inline gap="xs">
      <Icon name={mark.glyph} size={14} tone={mark.tone} />
      <Text kind="small" tone="muted" maxFontSizeMultiplier={1.3}>{`${count} ${mark.status}`}</Text>
    </Inline>
  );
});

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  rate: { minWidth: 38, textAlign: "right", fontVariant: ["tabular-nums"] },
  legend: { justifyContent: "center" },
});

import type { SeatsPerRow } from "@desktally/core/entities";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../display/Icon";
import { Inline, Stack } from "../layout/Layout";
import { SeatGrid } from "./SeatGrid";
import { Figure } from "./Figure";
import { MARKS } from "./looks";
import { TallyBar } from "./TallyBar";
import { Text } from "../display/Text";
import type { Marking } from "./useMarking";

interface Props {
  marking: Marking;
  perRow: SeatsPerRow;
  flagged?: readonly number[];
}

/**
 * The grid with its progress bar and legend, as Check, Review and the helper's Count show it.
 * Each part follows the marks by itself, so that a tap renders only what it changes.
 */
export function MarkingBoard({ children, ...props }: Props & { children?: ReactNode }) {
  return (
    <Stack style={styles.board}>
      <Inline>
        <Bar {...props} />
        <Text kind="label" style={styles.rate}>
          <Figure marking={props.marking} of="rate" />%
        </Text>
      </Inline>
      <Grid {...props} />
      {children}
      <Inline gap="md" style={styles.legend}>
        {MARKS.map(({ status, glyph, tone }) => (
          <Inline key={status} gap="xs">
            <Icon name={glyph} size={14} tone={tone} />
            <Text kind="small" tone="muted" maxFontSizeMultiplier={1.3}>
              <Figure marking={props.marking} of={status} /> {status}
            </Text>
          </Inline>
        ))}
      </Inline>
      <Text kind="small" tone="muted" centred>
        Tap for the next status, hold for the previous one
      </Text>
    </Stack>
  );
}

function Bar({ marking }: Props) {
  return <TallyBar counts={useStore(marking.store, (state) => state.counts)} />;
}

function Grid({ marking, ...rest }: Props) {
  const seats = useStore(marking.store, (state) => state.seats);
  return <SeatGrid seats={seats} onPress={marking.next} onHold={marking.previous} {...rest} />;
}

const styles = StyleSheet.create({
  board: { flexGrow: 1 },
  rate: { minWidth: 38, textAlign: "right", fontVariant: ["tabular-nums"] },
  legend: { justifyContent: "center" },
});

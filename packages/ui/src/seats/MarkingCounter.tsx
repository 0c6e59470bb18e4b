import { StyleSheet, useWindowDimensions } from "react-native";
import { Figure } from "./Figure";
import { Text } from "../display/Text";
import type { Marking } from "./useMarking";

const WIDEST = 72;
const MAX_SCALE = 1.3;

/** "23/28", at a fixed width so that the title beside it never wraps anew and moves the seats. */
export function MarkingCounter({ marking }: { marking: Marking }) {
  const minWidth = WIDEST * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  return (
    <Text kind="counter" maxFontSizeMultiplier={MAX_SCALE} style={[styles.counter, { minWidth }]}>
      <Figure marking={marking} of="submitted" />
      <Text kind="title" tone="muted">
        /<Figure marking={marking} of="active" />
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ counter: { textAlign: "right" } });

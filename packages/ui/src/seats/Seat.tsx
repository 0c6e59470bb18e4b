import { STATE_WORDS } from "@desktally/core/phrases";
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";
import { Icon } from "../display/Icon";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, wash, type Tone } from "../tokens";
import { Touch } from "../controls/Touch";
import { MARKS, type SeatLook } from "./looks";

const HOLD_MS = 350;
/** As characters of the icon font, so that a tap changes text and mounts nothing. */
const GLYPHS = Object.fromEntries(
  MARKS.map(({ status, glyph }) => [
    status,
    String.fromCodePoint(Number(Ionicons.glyphMap[glyph])),
  ]),
);
const HOLD_ACTIONS = [{ name: "previous", label: "Previous status" }];
const INKS: Record<SeatLook, Tone> = {
  active: "primary",
  notSubmitted: "text",
  submitted: "onSubmittedSeat",
  late: "warning",
  excused: "violet",
  vacant: "onDivider",
};

interface Props {
  seat: number;
  look: SeatLook;
  disabled: boolean;
  flagged: boolean;
  withGlyph: boolean;
  onPress?: (seat: number) => void;
  onHold?: (seat: number) => void;
}

export const Seat = memo(function Seat({
  seat,
  look,
  disabled,
  flagged,
  withGlyph,
  onPress,
  onHold,
}: Props) {
  const styles = useStyles();
  const hold = onHold && !disabled ? () => onHold(seat) : undefined;
  return (
    <Touch
      aria-label={`Seat ${seat}, ${look === "active" ? look : STATE_WORDS[look]}${flagged ? ", differs" : ""}`}
      disabled={disabled}
      onPress={() => onPress?.(seat)}
      onLongPress={hold}
      delayLongPress={HOLD_MS}
      accessibilityActions={hold && HOLD_ACTIONS}
      onAccessibilityAction={hold}
      style={[styles.seat, styles[look]]}
    >
      <Text
        kind="section"
        tone={INKS[look]}
        maxFontSizeMultiplier={1.25}
        style={[styles.number, look === "vacant" && styles.struck]}
      >
        {seat}
      </Text>
      {withGlyph && (
        <Text aria-hidden allowFontScaling={false} tone={INKS[look]} style={styles.glyph}>
          {GLYPHS[look] ?? " "}
        </Text>
      )}
      {flagged && (
        <View style={styles.flag}>
          <Icon name="swap-horizontal" size={12} tone="background" />
        </View>
      )}
    </Touch>
  );
});

const useStyles = themed((palette) => ({
  seat: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1,
  },
  active: { backgroundColor: wash(palette.primary), borderColor: palette.primary },
  notSubmitted: { backgroundColor: palette.surface, borderColor: palette.outline },
  submitted: { backgroundColor: palette.submittedSeat, borderColor: palette.submittedSeat },
  late: { backgroundColor: wash(palette.warning), borderColor: palette.warning },
  excused: { backgroundColor: wash(palette.violet), borderColor: palette.violet },
  vacant: { backgroundColor: palette.divider, borderColor: palette.divider },
  number: { fontWeight: "700", lineHeight: 21, fontVariant: ["tabular-nums"], userSelect: "none" },
  struck: { fontWeight: "400", textDecorationLine: "line-through" },
  glyph: { fontFamily: Ionicons.getFontFamily(), height: 15, lineHeight: 15, userSelect: "none" },
  flag: {
    position: "absolute",
    bottom: -4,
    right: -3,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.text,
  },
}));

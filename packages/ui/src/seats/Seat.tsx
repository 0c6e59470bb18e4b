import { STATE_WORDS } from "@desktally/core/phrases";
import { memo } from "react";
import { Text, View, type NativeSyntheticEvent } from "react-native";
import { pressedLook } from "../controls/Touch";
import { Icon } from "../display/Icon";
import { themed, useInks } from "../theme";
import { radius, size, typeScale, wash, type Tone } from "../tokens";
import { MARKS, type SeatLook } from "./looks";

const GLYPHS = Object.fromEntries(MARKS.map(({ status, glyph }) => [status, glyph]));
const GLYPH_HEIGHT = 15;
const HOLD_ACTIONS = [{ name: "previous", label: "Previous status" }];
const INKS: Record<SeatLook, Tone> = {
  active: "primary",
  notSubmitted: "text",
  submitted: "onSubmittedSeat",
  late: "warning",
  excused: "violet",
  vacant: "onVacantSeat",
};

interface Props {
  pressed: boolean;
  seat: number;
  look: SeatLook;
  disabled: boolean;
  flagged: boolean;
  withGlyph: boolean;
  thin: boolean;
  onPress?: (seat: number) => void;
  onHold?: (seat: number) => void;
}

/** The grid handles fingers and the mouse. A seat itself answers the keyboard and screen readers. */
export const Seat = memo(function Seat({
  pressed,
  seat,
  look,
  disabled,
  flagged,
  withGlyph,
  thin,
  onPress,
  onHold,
}: Props) {
  const styles = useStyles();
  const ink = useInks()[INKS[look]];
  const glyph = GLYPHS[look];
  const press = disabled ? undefined : () => onPress?.(seat);
  const hold = onHold && !disabled ? () => onHold(seat) : undefined;

  function click({ nativeEvent }: NativeSyntheticEvent<object>) {
    const byPointer = "detail" in nativeEvent && nativeEvent.detail !== 0;
    if (!byPointer) press?.();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={`Seat ${seat}, ${look === "active" ? look : STATE_WORDS[look]}${flagged ? ", differs" : ""}`}
      aria-disabled={disabled}
      focusable={!disabled}
      // Android sends this for a key or TalkBack. React Native's TypeScript types leave it out.
      {...{ onClick: click }}
      onAccessibilityTap={press}
      accessibilityActions={hold && HOLD_ACTIONS}
      onAccessibilityAction={hold}
      style={[styles.seat, styles[look], thin && styles.thin, pressed && pressedLook]}
    >
      <Text
        maxFontSizeMultiplier={thin ? 1 : 1.25}
        style={[
          styles.number,
          ink,
          withGlyph && styles.aboveGlyph,
          look === "vacant" && styles.struck,
          thin && styles.thinNumber,
        ]}
      >
        {seat}
      </Text>
      {glyph && <Icon name={glyph} size={14} tone={INKS[look]} style={styles.glyph} />}
      {flagged && (
        <View style={styles.flag}>
          <Icon name="swap-horizontal" size={12} tone="background" />
        </View>
      )}
    </View>
  );
});

const useStyles = themed((palette) => ({
  seat: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: size.seatStroke,
  },
  active: { backgroundColor: wash(palette.primary), borderColor: palette.primary },
  notSubmitted: { backgroundColor: palette.surface, borderColor: palette.text },
  submitted: { backgroundColor: palette.submittedSeat, borderColor: palette.submittedSeat },
  late: { backgroundColor: wash(palette.warning), borderColor: palette.warning },
  excused: { backgroundColor: wash(palette.violet), borderColor: palette.violet },
  vacant: { backgroundColor: palette.vacantSeat, borderColor: palette.vacantSeat },
  number: {
    ...typeScale.section,
    fontWeight: "700",
    lineHeight: 21,
    fontVariant: ["tabular-nums"],
    userSelect: "none",
  },
  struck: { fontWeight: "400", textDecorationLine: "line-through" },
  thin: { borderRadius: radius.strip },
  thinNumber: { fontSize: 11, lineHeight: 14 },
  glyph: { position: "absolute", top: "50%", marginTop: 3, lineHeight: GLYPH_HEIGHT },
  aboveGlyph: { marginBottom: GLYPH_HEIGHT },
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

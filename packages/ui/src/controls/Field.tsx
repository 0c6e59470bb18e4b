import { useEffect, useRef, useState, type ReactNode } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { Labelled, type LabelProps } from "./Labelled";
import { themed, usePalette } from "../theme";
import { MOTION_MS, radius, size, space, typeScale } from "../tokens";

interface Props extends LabelProps, Omit<TextInputProps, "onFocus" | "onBlur"> {
  before?: ReactNode;
  after?: ReactNode;
}

export function Field({ label, note, error, before, after, style, autoFocus, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const box = useRef<TextInput>(null);
  // Android opens no keyboard for a field that takes focus before its sheet's window has.
  const focusLate = autoFocus && Platform.OS === "android";
  useEffect(() => {
    if (!focusLate) return;
    const timer = setTimeout(() => box.current?.focus(), MOTION_MS);
    return () => clearTimeout(timer);
  }, [focusLate]);

  return (
    <Labelled label={label} note={note} error={error}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {before}
        <TextInput
          ref={box}
          aria-label={label}
          autoFocus={autoFocus && !focusLate}
          autoCorrect={false}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.lines, style]}
        />
        {after}
      </View>
    </Labelled>
  );
}

const useStyles = themed((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary, boxShadow: `0 0 0 1px ${palette.primary}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  lines: { paddingVertical: 14, lineHeight: 20 },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

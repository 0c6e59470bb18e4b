import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { Labelled, type LabelProps } from "./Labelled";
import { themed, usePalette } from "./theme";
import { radius, size, space, typeScale } from "./tokens";

interface Props extends LabelProps, Omit<TextInputProps, "onFocus" | "onBlur"> {
  before?: ReactNode;
  after?: ReactNode;
}

export function Field({ label, note, error, before, after, style, ...input }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} note={note} error={error}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {before}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, style]}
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

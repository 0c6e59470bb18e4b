import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { useInks } from "../theme";
import { typeScale, type Tone } from "../tokens";

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centred?: boolean;
  heading?: 1 | 2;
}

export function Text({ kind = "body", tone = "text", centred, heading, style, ...rest }: Props) {
  const ink = useInks()[tone];
  return (
    <NativeText
      role={heading && "heading"}
      aria-level={heading}
      // A code is large already, and must stay on one line.
      maxFontSizeMultiplier={kind === "code" ? 1.5 : undefined}
      {...rest}
      style={[styles[kind], centred && styles.centred, ink, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: "center" } });

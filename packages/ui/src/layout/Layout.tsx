import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "../tokens";

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Fills the room that its siblings leave. */
  fill?: boolean;
}

export function Stack({ gap = "sm", fill, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Inline({
  gap = "sm",
  fill,
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        fill && styles.fill,
        styles.inline,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});

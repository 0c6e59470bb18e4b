import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { themed } from "../theme";
import { radius } from "../tokens";

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().card, style]} />;
}

/** A card of rows with lines between them. */
export function Group({ children, ...rest }: ViewProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card {...rest} style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: radius.card,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
  group: { borderRadius: radius.group },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
}));

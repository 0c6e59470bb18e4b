import { themed } from "@desktally/ui/theme";
import { radius, space } from "@desktally/ui/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row of what looks like a single card, for lists too long to draw whole. */
export function GroupRow({ first, last, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.row, first ? styles.first : styles.divided, last && styles.last]}>
      {children}
    </View>
  );
}

export const { groupedList } = StyleSheet.create({
  groupedList: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

const useStyles = themed((palette) => ({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: palette.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
}));

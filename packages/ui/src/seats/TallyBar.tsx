import type { Status } from "@desktally/core/seats";
import { View } from "react-native";
import { MARKS } from "./looks";
import { themed } from "../theme";

export function TallyBar({ counts }: { counts: Record<Status, number> }) {
  const total = counts.submitted + counts.late + counts.excused + counts.notSubmitted;
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {MARKS.map(
        ({ status, tone }) =>
          counts[status] > 0 && (
            <View
              key={status}
              style={[styles[tone], { width: `${(counts[status] * 100) / total}%` }]}
            />
          ),
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexGrow: 1,
    flexDirection: "row",
    height: 6,
    borderRadius: 3,
    overflow: "hidden",
    backgroundColor: palette.divider,
  },
  success: { backgroundColor: palette.success },
  warning: { backgroundColor: palette.warning },
  violet: { backgroundColor: palette.violet },
}));

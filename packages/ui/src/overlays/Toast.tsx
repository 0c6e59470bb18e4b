import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, space } from "../tokens";
import { Entrance } from "./Entrance";

/** Clears a footer of two rows. */
const LIFT = 136;

export function Toast({ text }: { text: string }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View role="status" style={[styles.place, { bottom: bottom + LIFT }]}>
      <Entrance rise={space.md} style={styles.toast}>
        <Text kind="label" tone="background" centred>
          {text}
        </Text>
      </Entrance>
    </View>
  );
}

const useStyles = themed((palette) => ({
  place: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
}));

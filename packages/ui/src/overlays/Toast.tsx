import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, space } from "../tokens";
import { useAnnounce } from "../display/useAnnounce";
import { Entrance } from "./Entrance";

const VISIBLE_MS = 3000;
/** Clears a footer of two rows. */
const LIFT = 136;

export function Toast({ text, onDone }: { text: string; onDone: () => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  useAnnounce(text);
  useEffect(() => {
    const timer = setTimeout(onDone, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [onDone]);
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

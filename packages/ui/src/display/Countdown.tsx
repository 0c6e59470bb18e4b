import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { Inline } from "../layout/Layout";
import { Text } from "./Text";

export function Countdown({ until }: { until: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = Math.max(0, Math.round((until - now) / 1000));
  const tone = seconds < 60 ? "danger" : "muted";
  return (
    <Inline gap="xs" style={styles.line}>
      <Icon name="timer-outline" size={16} tone={tone} />
      <Text role="timer" maxFontSizeMultiplier={1.4} kind="label" tone={tone} style={styles.digits}>
        {Math.floor(seconds / 60)}:{String(seconds % 60).padStart(2, "0")} left
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: "center" },
  digits: { fontVariant: ["tabular-nums"] },
});

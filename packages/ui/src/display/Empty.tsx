import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon, type IconName } from "./Icon";
import { Stack } from "../layout/Layout";
import { Text } from "./Text";
import { usePalette } from "../theme";
import { space, type Tone } from "../tokens";

interface Props {
  icon: IconName;
  title: string;
  line: string;
  tone?: Tone;
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, and says what to do next. */
export function Empty({ icon, title, line, tone = "outline", children }: Props) {
  return (
    <Stack style={styles.middle}>
      <Icon name={icon} size={64} tone={tone} />
      <Text heading={2} kind="section" centred>
        {title}
      </Text>
      <Text tone="muted" centred>
        {line}
      </Text>
      {children}
    </Stack>
  );
}

export function Loading() {
  return (
    <Stack accessible role="progressbar" aria-label="Loading" style={styles.middle}>
      <ActivityIndicator aria-hidden size="large" color={usePalette().primary} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: space.xl },
});

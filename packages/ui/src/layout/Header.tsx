import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Inline } from "./Layout";
import { Text } from "../display/Text";
import { space } from "../tokens";

const LONG_TITLE = 22;

interface Props {
  title: string;
  subtitle?: string;
  /** A first screen sets its title in the brand's face. */
  brand?: boolean;
  onBack?: () => void;
  right?: ReactNode;
}

export function Header({ title, subtitle, brand, onBack, right }: Props) {
  const kind = brand ? "brand" : title.length > LONG_TITLE ? "card" : "title";
  return (
    <Inline gap="xs" style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="chevron-back" label="Back" tone="text" onPress={onBack} />}
      <View style={styles.titles}>
        <Text heading={1} kind={kind} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {!!subtitle && (
          <Text tone="muted" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 68,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  withBack: { paddingLeft: space.xs },
  titles: { flex: 1 },
});

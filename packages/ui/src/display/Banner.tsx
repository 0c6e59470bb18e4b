import { StyleSheet, View } from "react-native";
import { Button } from "../controls/Button";
import { Icon, type IconName } from "./Icon";
import { Inline } from "../layout/Layout";
import { Text } from "./Text";
import { usePalette } from "../theme";
import { radius, space } from "../tokens";
import { useAnnounce } from "./useAnnounce";

interface Props {
  text: string;
  tone?: "primary" | "warning" | "danger";
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ text, tone = "warning", icon = "alert-circle-outline", actions }: Props) {
  const palette = usePalette();
  useAnnounce(tone !== "primary" && text);
  return (
    <View style={[styles.banner, { borderColor: palette[tone], backgroundColor: palette.surface }]}>
      <Inline style={[styles.message, actions && styles.aboveActions]}>
        <Icon name={icon} tone={tone} />
        <Text role="alert" style={styles.text}>
          {text}
        </Text>
      </Inline>
      {actions && (
        <Inline wrap gap="xs" style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} look="bare" {...action} />
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.card, borderWidth: 1 },
  message: { alignItems: "flex-start", padding: space.md },
  aboveActions: { paddingBottom: 0 },
  text: { flex: 1 },
  actions: { justifyContent: "flex-end" },
});

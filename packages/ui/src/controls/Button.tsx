import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon, type IconName } from "../display/Icon";
import { Text } from "../display/Text";
import { usePalette } from "../theme";
import { radius, size, space } from "../tokens";
import { Touch } from "./Touch";

interface Props {
  label: string;
  onPress: () => void;
  look?: "filled" | "dashed" | "bare";
  tone?: "primary" | "danger" | "muted";
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Takes a share of the spare width in a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  look = "filled",
  tone = "primary",
  icon,
  disabled,
  busy,
  grow,
}: Props) {
  const palette = usePalette();
  const filled = look === "filled";
  const ink = filled ? "onPrimary" : tone;
  return (
    <Touch
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[look],
        filled ? { backgroundColor: palette[tone] } : { borderColor: palette[tone] },
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text kind={filled ? "card" : "label"} tone={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  filled: { minHeight: size.control, paddingHorizontal: space.lg },
  dashed: { minHeight: size.control, borderWidth: size.stroke, borderStyle: "dashed" },
  bare: { minHeight: size.target },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

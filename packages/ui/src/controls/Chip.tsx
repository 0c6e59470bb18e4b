import type { PressableProps } from "react-native";
import { Icon, type IconName } from "../display/Icon";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, size, space, wash } from "../tokens";
import { Touch } from "./Touch";

const INKS = {
  plain: "muted",
  chosen: "onPrimary",
  dashed: "primary",
  neutral: "text",
  outlined: "text",
  done: "success",
  late: "warning",
  excused: "violet",
} as const;

interface Props extends Pick<PressableProps, "aria-label" | "aria-checked" | "role" | "disabled"> {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: IconName;
}

export function Chip({ label, look = "dashed", icon, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touch {...rest} style={[styles.chip, styles[look], rest.disabled && styles.disabled]}>
      {icon && <Icon name={icon} size={16} tone={INKS[look]} />}
      <Text kind="label" tone={INKS[look]} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.stroke,
    borderColor: "transparent",
  },
  plain: { backgroundColor: palette.surface, borderColor: palette.divider },
  dashed: { borderStyle: "dashed", borderColor: palette.primary },
  chosen: { backgroundColor: palette.primary },
  neutral: { backgroundColor: wash(palette.muted) },
  outlined: { borderColor: palette.outline },
  done: { backgroundColor: wash(palette.success) },
  late: { backgroundColor: wash(palette.warning) },
  excused: { backgroundColor: wash(palette.violet) },
  disabled: { opacity: 0.45 },

  label: { flexShrink: 1 },
}));

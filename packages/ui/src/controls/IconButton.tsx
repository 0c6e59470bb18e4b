import { Icon, type IconName } from "../display/Icon";
import { themed } from "../theme";
import { radius, size, type Tone } from "../tokens";
import { Touch } from "./Touch";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  dashed?: boolean;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, tone = "muted", dashed, disabled, ...touch }: Props) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={label}
      {...touch}
      disabled={disabled}
      style={[styles.button, dashed && styles.dashed, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
  },
  dashed: {
    width: size.control,
    height: size.control,
    borderRadius: radius.button,
    borderWidth: size.stroke,
    borderStyle: "dashed",
    borderColor: palette.primary,
  },
  disabled: { opacity: 0.35 },
}));

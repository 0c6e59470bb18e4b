import { ScrollView, View } from "react-native";
import { Chip } from "./Chip";
import { Inline } from "../layout/Layout";
import { Text } from "../display/Text";
import { themed } from "../theme";
import { radius, size, space } from "../tokens";
import { Touch } from "./Touch";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

const radiosOf = <T,>({ options, value, onChange }: Props<T>) =>
  options.map((option) => ({
    key: String(option.value),
    label: option.label,
    chosen: option.value === value,
    radio: {
      role: "radio" as const,
      "aria-checked": option.value === value,
      onPress: () => onChange(option.value),
    },
  }));

/** One of a few short options, in a single bar. */
export function Segmented<T>(props: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.bar}>
      {radiosOf(props).map(({ key, label, chosen, radio }) => (
        <Touch key={key} {...radio} style={[styles.segment, chosen && styles.chosen]}>
          <Text kind="label" centred tone={chosen ? "text" : "onDivider"}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

/** One of any number of options, as chips that wrap, or scroll on `oneLine`. */
export function ChipChoices<T>({ oneLine, ...props }: Props<T> & { oneLine?: boolean }) {
  const chips = (
    <Inline role="radiogroup" aria-label={props.label} wrap={!oneLine}>
      {radiosOf(props).map(({ key, label, chosen, radio }) => (
        <Chip key={key} {...radio} label={label} look={chosen ? "chosen" : "plain"} />
      ))}
    </Inline>
  );
  return oneLine ? (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = themed((palette) => ({
  bar: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: palette.divider,
  },
  segment: {
    flex: 1,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card - 3,
  },
  chosen: { backgroundColor: palette.surface },
}));

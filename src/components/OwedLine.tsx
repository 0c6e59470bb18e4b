import { countItems, OWED_DAYS, type SeatItems } from "@desktally/core/owed";
import { nameSeats } from "@desktally/core/phrases";
import { Touch } from "@desktally/ui/controls/Touch";
import { Icon } from "@desktally/ui/display/Icon";
import { Text } from "@desktally/ui/display/Text";
import { size, space } from "@desktally/ui/tokens";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import type { ShownClass } from "../hooks/useClasses";
import type { Navigation } from "../types/routes";

interface Props {
  classRoom: ShownClass;
  /** Undefined while it is not known. */
  owed: SeatItems[] | undefined;
}

function describe(owed: Props["owed"]) {
  if (!owed) return { lead: "Still owed", rest: "" };
  if (owed.length === 0)
    return { lead: "Still owed", rest: ` · nothing in the last ${OWED_DAYS} days` };
  return {
    lead: `${countItems(owed)} still owed`,
    rest: ` · ${nameSeats(owed.map(({ seat }) => seat))}`,
  };
}

/** The way in to Still owed. */
export function OwedLine({ classRoom, owed }: Props) {
  const navigation = useNavigation<Navigation>();
  const { lead, rest } = describe(owed);
  const tone = owed?.length ? "warning" : "text";
  return (
    <Touch
      aria-label={`Still owed in ${classRoom.label}${owed?.length ? `: ${lead}` : ""}${rest}`}
      onPress={() => navigation.navigate("StillOwed", { classId: classRoom.id })}
      style={styles.line}
    >
      <Icon name="hourglass-outline" size={18} tone={tone} />
      <Text tone="muted" numberOfLines={2} style={styles.words}>
        <Text kind="label" tone={tone}>
          {lead}
        </Text>
        {rest}
      </Text>
      <Icon name="chevron-forward" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.control,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  words: { flex: 1 },
});

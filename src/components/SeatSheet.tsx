import { formatDay, monthAround, nameDayNear, type Day } from "@desktally/core/days";
import { slotOf, type CheckRecord } from "@desktally/core/entities";
import { fullLabel } from "@desktally/core/labels";
import { counted, describeRate, dotted, STATE_WORDS } from "@desktally/core/phrases";
import { totalsBySeat } from "@desktally/core/seat-totals";
import { stateAt } from "@desktally/core/seats";
import { Button } from "@desktally/ui/controls/Button";
import { Touch } from "@desktally/ui/controls/Touch";
import { Icon } from "@desktally/ui/display/Icon";
import { Text } from "@desktally/ui/display/Text";
import { Inline } from "@desktally/ui/layout/Layout";
import { SheetBody } from "@desktally/ui/overlays/Sheet";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { themed } from "@desktally/ui/theme";
import { radius, size, space } from "@desktally/ui/tokens";
import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { View } from "react-native";
import { useRecords } from "../hooks/queries";
import { useClass } from "../hooks/useClasses";
import { useCopy } from "../hooks/useCopy";
import type { Navigation } from "../types/routes";
import { describeSeatTotals } from "../wording/records";
import { LoadingOrFailed } from "./LoadingOrFailed";

const LOOKS = {
  notSubmitted: { icon: "ellipse-outline", tone: "text" },
  late: { icon: "time-outline", tone: "warning" },
  excused: { icon: "remove-circle-outline", tone: "violet" },
} as const;

interface SeatMonth {
  classId: string;
  seat: number;
  /** Any day in it. */
  month: Day;
  subjectId: string | null;
}

/** Returns the way to show one seat's month. */
export function useSeatSheet() {
  const navigation = useNavigation<Navigation>();
  const { sheet } = useOverlays();
  return useCallback(
    async (shown: SeatMonth) => {
      const record = await sheet<CheckRecord>(
        `Seat ${shown.seat}`,
        (close) => <SeatSheet {...shown} onOpen={close} />,
        { body: "own" },
      );
      if (record) navigation.navigate("Check", slotOf(record));
    },
    [navigation, sheet],
  );
}

function SeatSheet({
  classId,
  seat,
  month,
  subjectId,
  onOpen,
}: SeatMonth & { onOpen: (record: CheckRecord) => void }) {
  const styles = useStyles();
  const copy = useCopy();
  const { classRoom, subjects } = useClass(classId);
  const records = useRecords({ classId, subjectId, range: monthAround(month) });
  if (!records.data) {
    return (
      <SheetBody>
        <LoadingOrFailed query={records} />
      </SheetBody>
    );
  }

  const labels = new Map<string | null, string>(
    subjects.map((subject) => [subject.id, fullLabel(subject)]),
  );
  const totals = totalsBySeat(records.data)[seat - 1] ?? totalsBySeat([], 1)[0]!;
  const heading = dotted(
    classRoom && fullLabel(classRoom),
    labels.get(subjectId),
    formatDay(month, "month"),
    counted(totals.checks, "check"),
  );
  const rates = [
    { rate: describeRate(totals.onTime), name: "on time" },
    { rate: describeRate(totals.handedIn), name: "handed in" },
  ];
  const exceptions = records.data.flatMap((record) => {
    const state = stateAt(record.seats, seat);
    return state === "submitted" || state === "vacant"
      ? []
      : { record, state, subject: labels.get(record.subjectId) };
  });
  const lineOf = ({ record, state, subject }: (typeof exceptions)[number]) =>
    `${subject}, ${formatDay(record.date, "short")}: ${STATE_WORDS[state]}`;

  function copySheet() {
    const rateLine =
      totals.onTime === null ? [] : [dotted(...rates.map(({ rate, name }) => `${rate} ${name}`))];
    const lines = [
      dotted(`Seat ${seat}`, heading),
      ...rateLine,
      describeSeatTotals(totals),
      ...exceptions.map(lineOf),
    ];
    return copy(lines.join("\n"));
  }

  return (
    <SheetBody footer={<Button icon="copy-outline" label="Copy" onPress={copySheet} />}>
      <Text tone="muted">{heading}</Text>
      <Inline>
        {rates.map(({ rate, name }) => (
          <View key={name} accessible style={styles.rate}>
            <Text kind="title">{rate}</Text>
            <Text kind="caption" tone="muted">
              {name}
            </Text>
          </View>
        ))}
      </Inline>
      <Text kind="label">{describeSeatTotals(totals)}</Text>
      <View>
        {exceptions.map((exception) => {
          const { record, state, subject } = exception;
          const { icon, tone } = LOOKS[state];
          return (
            <Touch
              key={record.id}
              aria-label={lineOf(exception)}
              onPress={() => onOpen(record)}
              style={styles.row}
            >
              <Icon name={icon} size={16} tone={tone} />
              <Text tone="muted" style={styles.words}>
                <Text kind="label">{subject}</Text> · {nameDayNear(record.date, month)}
              </Text>
              <Text tone={tone}>{STATE_WORDS[state]}</Text>
            </Touch>
          );
        })}
      </View>
    </SheetBody>
  );
}

const useStyles = themed((palette) => ({
  rate: {
    flex: 1,
    alignItems: "center",
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.background,
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.target + 1,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  words: { flex: 1 },
}));

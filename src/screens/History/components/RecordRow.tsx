import { formatDay } from "@desktally/core/days";
import { slotOf, type CheckRecord } from "@desktally/core/entities";
import { describeScore, dotted, nameExceptions } from "@desktally/core/phrases";
import { tally } from "@desktally/core/tally";
import { Touch } from "@desktally/ui/controls/Touch";
import { Icon } from "@desktally/ui/display/Icon";
import { Text } from "@desktally/ui/display/Text";
import { Inline } from "@desktally/ui/layout/Layout";
import { TallyBar } from "@desktally/ui/seats/TallyBar";
import { space } from "@desktally/ui/tokens";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import type { Navigation } from "../../../types/routes";
import { RecordMenu } from "./RecordMenu";

const SYNC_NOTES = {
  pending: { text: "Sync pending", icon: "cloud-upload-outline", tone: "muted" },
  error: { text: "Sync error", icon: "alert-circle-outline", tone: "danger" },
  synced: null,
} as const;

interface Props {
  record: CheckRecord;
  subjectLabel: string;
  syncState: keyof typeof SYNC_NOTES;
}

export const RecordRow = memo(function RecordRow({ record, subjectLabel, syncState }: Props) {
  const navigation = useNavigation<Navigation>();
  const name = `${subjectLabel}, ${formatDay(record.date)}`;
  const score = describeScore(record.seats);
  const detail = dotted(
    nameExceptions(record.seats),
    record.source === "helper" && "counted by a helper",
  );
  const note = SYNC_NOTES[syncState];
  return (
    <>
      <Touch
        aria-label={dotted(name, score, detail, note?.text)}
        onPress={() => navigation.navigate("Check", slotOf(record))}
        style={styles.main}
      >
        <Inline spread wrap gap="xs">
          <Text kind="card" style={styles.subject}>
            {subjectLabel}
          </Text>
          <Text kind="label">{score}</Text>
        </Inline>
        <TallyBar counts={tally(record.seats)} />
        <Text kind="caption" tone="muted">
          {detail}
        </Text>
        {note && (
          <Inline gap="xs">
            <Icon name={note.icon} size={14} tone={note.tone} />
            <Text kind="caption" tone={note.tone}>
              {note.text}
            </Text>
          </Inline>
        )}
      </Touch>
      <RecordMenu record={record} name={name} />
    </>
  );
});

const styles = StyleSheet.create({
  main: { flex: 1, gap: space.xs, padding: space.md, paddingRight: 0 },
  subject: { flexShrink: 1 },
});

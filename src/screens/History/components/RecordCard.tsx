import { formatDay } from "@desktally/core/days";
import { slotOf, type CheckRecord } from "@desktally/core/entities";
import { describeRest, describeScore, dotted } from "@desktally/core/phrases";
import { tally } from "@desktally/core/tally";
import { Card } from "@desktally/ui/display/Card";
import { Icon } from "@desktally/ui/display/Icon";
import { Inline, Stack } from "@desktally/ui/layout/Layout";
import { TallyBar } from "@desktally/ui/seats/TallyBar";
import { Text } from "@desktally/ui/display/Text";
import { Tile } from "@desktally/ui/display/Tile";
import { space } from "@desktally/ui/tokens";
import { Touch } from "@desktally/ui/controls/Touch";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Navigation } from "../../../types/routes";
import { RecordMenu } from "./RecordMenu";

const SYNC_NOTES = {
  pending: { text: "Sync pending", icon: "cloud-upload-outline", tone: "muted" },
  error: { text: "Sync error", icon: "alert-circle-outline", tone: "danger" },
  synced: null,
} as const;

interface Props {
  record: CheckRecord;
  syncState: keyof typeof SYNC_NOTES;
  subjectName: string;
}

export const RecordCard = memo(function RecordCard({ record, subjectName, syncState }: Props) {
  const navigation = useNavigation<Navigation>();
  const name = `${subjectName}, ${formatDay(record.date)}`;
  const score = describeScore(record.seats);
  const detail = dotted(
    describeRest(record.seats),
    record.source === "helper" && "counted by a helper",
  );
  const { outcome } = useSyncState();
  // With no cloud copy wanted, every record would be marked and none would be waiting for anything.
  const wantsNoCopy = outcome?.is === "off" && ["stopped", "deleting"].includes(outcome.reason);
  const note = wantsNoCopy ? null : SYNC_NOTES[syncState];
  return (
    <Card style={styles.card}>
      <Touch
        aria-label={dotted(name, score, detail, note?.text)}
        onPress={() => navigation.navigate("Check", slotOf(record))}
        style={styles.main}
      >
        <Tile>
          <Text kind="card" tone="primary">
            {formatDay(record.date, "number")}
          </Text>
          <Text kind="small" tone="primary">
            {formatDay(record.date, "weekday")}
          </Text>
        </Tile>
        <Stack fill gap="xs">
          <Inline spread wrap gap="xs">
            <Text kind="card" style={styles.subject}>
              {subjectName}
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
        </Stack>
      </Touch>
      <RecordMenu record={record} name={name} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  subject: { flexShrink: 1 },
});

import { describeDay, formatDay } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import { fullLabel } from "@desktally/core/labels";
import { Text } from "@desktally/ui/display/Text";
import { space } from "@desktally/ui/tokens";
import { FlatList, StyleSheet } from "react-native";
import { useRecordSyncStates, type RecordFilter } from "../../../hooks/queries";
import { useClass } from "../../../hooks/useClasses";
import { useToday } from "../../../hooks/useServices";
import { useSyncState } from "../../../hooks/useSyncState";
import { groupedList, GroupRow } from "./GroupRow";
import { RecordRow } from "./RecordRow";

export function DayList({ records, filter }: { records: CheckRecord[]; filter: RecordFilter }) {
  const today = useToday();
  const { subjects } = useClass(filter.classId);
  const labels = new Map(subjects.map((subject) => [subject.id, fullLabel(subject)]));
  const syncStates = useRecordSyncStates(filter).data;
  const { outcome } = useSyncState();
  // With no cloud copy wanted, every record would be marked and none would be waiting for anything.
  const wantsNoCopy = outcome?.is === "off" && ["stopped", "deleting"].includes(outcome.reason);

  function renderRecord({ item: record, index }: { item: CheckRecord; index: number }) {
    const { id, date, subjectId } = record;
    const first = records[index - 1]?.date !== date;
    return (
      <>
        {first && (
          <Text heading={2} kind="label" tone="muted" style={styles.day}>
            {date === today ? describeDay(date, today) : formatDay(date, "heading")}
          </Text>
        )}
        <GroupRow first={first} last={records[index + 1]?.date !== date}>
          <RecordRow
            record={record}
            subjectLabel={labels.get(subjectId) ?? ""}
            syncState={(!wantsNoCopy && syncStates?.[id]) || "synced"}
          />
        </GroupRow>
      </>
    );
  }

  return (
    <FlatList
      data={records}
      renderItem={renderRecord}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={groupedList}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.md, paddingBottom: space.sm } });

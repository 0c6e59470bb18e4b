import type { Day } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import { listBySeat } from "@desktally/core/owed";
import type { Seats } from "@desktally/core/seats";
import { tally } from "@desktally/core/tally";
import { Chip } from "@desktally/ui/controls/Chip";
import { Group } from "@desktally/ui/display/Card";
import { Inline } from "@desktally/ui/layout/Layout";
import { space } from "@desktally/ui/tokens";
import { useNavigation } from "@react-navigation/native";
import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { ClassRow } from "../../../components/ClassRow";
import { OwedLine } from "../../../components/OwedLine";
import { useSubjectSheet } from "../../../components/SubjectSheet";
import type { ShownClass, ShownSubject } from "../../../hooks/useClasses";
import type { Navigation } from "../../../types/routes";

interface Props {
  classRoom: ShownClass;
  subjects: ShownSubject[];
  /** The class's records of the last days, today included. */
  records: CheckRecord[];
  today: Day;
}

const areEqual = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

export const ClassCard = memo(function ClassCard({ classRoom, subjects, records, today }: Props) {
  const navigation = useNavigation<Navigation>();
  const openSubjectSheet = useSubjectSheet(classRoom.id);
  const owed = listBySeat(classRoom, subjects, records);
  return (
    <Group>
      <>
        <ClassRow
          classRoom={classRoom}
          onPress={() => navigation.navigate("ClassDetail", { classId: classRoom.id })}
        />
        <Inline wrap style={styles.chips}>
          {subjects.map((subject) => (
            <TodayChip
              key={subject.id}
              classLabel={classRoom.label}
              subject={subject}
              date={today}
              seats={
                records.find(({ subjectId, date }) => subjectId === subject.id && date === today)
                  ?.seats
              }
            />
          ))}
          {subjects.length === 0 && (
            <Chip
              icon="add"
              label="Add subject"
              aria-label={`Add subject to ${classRoom.label}`}
              onPress={openSubjectSheet}
            />
          )}
        </Inline>
      </>
      {owed.length > 0 && <OwedLine classRoom={classRoom} owed={owed} />}
    </Group>
  );
}, areEqual);

interface ChipProps {
  classLabel: string;
  subject: ShownSubject;
  date: Day;
  seats: Seats | undefined;
}

const TodayChip = memo(function TodayChip({ classLabel, subject, date, seats }: ChipProps) {
  const navigation = useNavigation<Navigation>();
  const counts = seats ? tally(seats) : null;
  const label = counts ? `${subject.label} ${counts.submitted}/${counts.active}` : subject.label;
  const complete = counts?.notSubmitted === 0;
  const checkedLook = complete ? "done" : "neutral";
  return (
    <Chip
      label={label}
      aria-label={`Check ${classLabel} ${label}`}
      look={counts ? checkedLook : "dashed"}
      icon={complete ? "checkmark-circle" : undefined}
      onPress={() =>
        navigation.navigate("Check", { classId: subject.classId, subjectId: subject.id, date })
      }
    />
  );
});

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

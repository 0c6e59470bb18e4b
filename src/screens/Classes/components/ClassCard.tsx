import type { ClassRoom, Subject } from "@desktally/core/entities";
import type { Seats } from "@desktally/core/seats";
import { tally } from "@desktally/core/tally";
import { Card } from "@desktally/ui/display/Card";
import { Chip } from "@desktally/ui/controls/Chip";
import { Inline } from "@desktally/ui/layout/Layout";
import { space } from "@desktally/ui/tokens";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { ClassRow } from "../../../components/ClassRow";
import { useSubjectSheet } from "../../../components/SubjectSheet";
import { useToday } from "../../../hooks/useServices";
import type { Navigation } from "../../../types/routes";

interface Props {
  classRoom: ClassRoom;
  subjects: Subject[];
  /** Today's saved marks, by subject id. */
  saved: Map<string, Seats>;
}

export function ClassCard({ classRoom, subjects, saved }: Props) {
  const navigation = useNavigation<Navigation>();
  const openSubjectSheet = useSubjectSheet(classRoom.id);
  return (
    <Card style={styles.card}>
      <ClassRow
        classRoom={classRoom}
        onPress={() => navigation.navigate("ClassDetail", { classId: classRoom.id })}
      />
      <Inline wrap style={styles.chips}>
        {subjects.map((subject) => (
          <TodayChip
            key={subject.id}
            nameOfClass={classRoom.name}
            subject={subject}
            seats={saved.get(subject.id)}
          />
        ))}
        {subjects.length === 0 && (
          <Chip
            icon="add"
            label="Add subject"
            aria-label={`Add subject to ${classRoom.name}`}
            onPress={() => openSubjectSheet()}
          />
        )}
      </Inline>
    </Card>
  );
}

interface ChipProps {
  nameOfClass: string;
  subject: Subject;
  seats: Seats | undefined;
}

const TodayChip = memo(function TodayChip({ nameOfClass, subject, seats }: ChipProps) {
  const navigation = useNavigation<Navigation>();
  const date = useToday();
  const counts = seats ? tally(seats) : null;
  const label = counts ? `${subject.name} ${counts.submitted}/${counts.active}` : subject.name;
  return (
    <Chip
      label={label}
      aria-label={`Check ${nameOfClass} ${label}`}
      look={counts ? "done" : "dashed"}
      icon={counts ? "checkmark-circle" : undefined}
      onPress={() =>
        navigation.navigate("Check", { classId: subject.classId, subjectId: subject.id, date })
      }
    />
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  chips: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

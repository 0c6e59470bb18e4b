import { monthAround, type Day } from "@desktally/core/days";
import { isActive } from "@desktally/core/entities";
import { nameExceptions, describeScore, dotted } from "@desktally/core/phrases";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Group } from "@desktally/ui/display/Card";
import { Empty } from "@desktally/ui/display/Empty";
import { Row } from "@desktally/ui/controls/Row";
import { Text } from "@desktally/ui/display/Text";
import { useSubjectSheet } from "../../../components/SubjectSheet";
import { useRecords } from "../../../hooks/queries";
import { useClass } from "../../../hooks/useClasses";
import { SubjectMenu } from "./SubjectMenu";

interface Props {
  classId: string;
  date: Day;
  chosenId: string | undefined;
  onChoose: (subjectId: string) => void;
}

export function Subjects({ classId, date, chosenId, onChoose }: Props) {
  const { subjects } = useClass(classId);
  const openSubjectSheet = useSubjectSheet(classId);
  // With the whole month at hand, the next day and History need no read.
  const records = useRecords({ classId, range: monthAround(date) });
  const active = subjects.filter(isActive);
  const archived = subjects.filter((subject) => subject.archived);

  function progress(subjectId: string) {
    if (!records.data) return "…";
    const seats = records.data.find(
      (record) => record.subjectId === subjectId && record.date === date,
    )?.seats;
    return seats ? dotted(describeScore(seats), nameExceptions(seats)) : "Not checked yet";
  }

  return (
    <>
      {records.failed && (
        <Banner
          tone="danger"
          text="Could not read this day’s records."
          actions={[{ label: "Try again", onPress: records.retry }]}
        />
      )}
      {active.length === 0 ? (
        <Empty
          icon="book-outline"
          title="Add a subject to start"
          line="Homework is checked one subject at a time."
        />
      ) : (
        <>
          <Text heading={2} kind="section">
            Subjects
          </Text>
          <Group role="radiogroup" aria-label="Subject">
            {active.map((subject) => (
              <Row
                key={subject.id}
                title={subject.label}
                detail={progress(subject.id)}
                chosen={subject.id === chosenId}
                onPress={() => onChoose(subject.id)}
                after={<SubjectMenu subject={subject} canReorder={active.length > 1} />}
              />
            ))}
          </Group>
          <Button look="dashed" icon="add" label="Add subject" onPress={openSubjectSheet} />
        </>
      )}
      {archived.length > 0 && (
        <>
          <Text heading={2} kind="section">
            Archived subjects
          </Text>
          <Group>
            {archived.map((subject) => (
              <Row
                key={subject.id}
                title={subject.label}
                detail="Kept in History and Export"
                after={<SubjectMenu subject={subject} canReorder={false} />}
              />
            ))}
          </Group>
        </>
      )}
    </>
  );
}

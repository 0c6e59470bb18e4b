import type { Day } from "@desktally/core/days";
import { isActive } from "@desktally/core/entities";
import { describeRoster } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Inline } from "@desktally/ui/layout/Layout";
import { Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { DayStepper } from "../../components/DayStepper";
import { Deleted } from "../../components/Deleted";
import { useSubjectSheet } from "../../components/SubjectSheet";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useClass } from "../../hooks/useClasses";
import { useToday } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { ArchivedClass } from "./components/ArchivedClass";
import { OwedCard } from "./components/OwedCard";
import { Subjects } from "./components/Subjects";

export function ClassDetail({ navigation, route }: RouteProps<"ClassDetail">) {
  const { classId } = route.params;
  const { classRoom, subjects } = useClass(classId);
  useArchivedCaption(classRoom);
  const openSubjectSheet = useSubjectSheet(classId);
  const today = useToday();
  // Null follows today, over midnight too.
  const [otherDay, setOtherDay] = useState<Day | null>(null);
  const [chosenId, setChosenId] = useState<string>();
  if (!classRoom) return <Deleted what="class" />;

  const date = otherDay ?? today;
  const active = subjects.filter(isActive);
  const chosen = active.find(({ id }) => id === chosenId) ?? active[0];
  const slot = chosen && { classId, subjectId: chosen.id, date };

  const header = (
    <Header
      title={classRoom.label}
      subtitle={describeRoster(classRoom)}
      onBack={navigation.goBack}
      right={
        <IconButton
          icon="create-outline"
          label="Edit class"
          onPress={() => navigation.navigate("ClassEditor", { purpose: "edit", classId })}
        />
      }
    />
  );
  if (classRoom.archived) return <ArchivedClass header={header} classRoom={classRoom} />;

  return (
    <Screen
      header={header}
      footer={
        <>
          <Inline wrap>
            <Button
              grow
              look="dashed"
              icon="time-outline"
              label="History"
              onPress={() => navigation.navigate("History", { classId, month: date })}
            />
            {slot && (
              <Button
                grow
                look="dashed"
                icon="qr-code-outline"
                label="Helper session"
                onPress={() =>
                  navigation.navigate("HelperSession", { ...slot, subjectId: chosenId })
                }
              />
            )}
          </Inline>
          {slot ? (
            <Button
              icon="checkmark-done"
              label="Check"
              onPress={() => navigation.navigate("Check", slot)}
            />
          ) : (
            <Button icon="add" label="Add subject" onPress={openSubjectSheet} />
          )}
        </>
      }
    >
      <OwedCard classRoom={classRoom} />
      <DayStepper value={date} onChange={(day) => setOtherDay(day === today ? null : day)} />
      <Subjects classId={classId} date={date} chosenId={chosen?.id} onChoose={setChosenId} />
    </Screen>
  );
}

import { describeDay, type Day } from "@desktally/core/days";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { MarkingActions } from "@desktally/ui/seats/MarkingActions";
import { MarkingBoard } from "@desktally/ui/seats/MarkingBoard";
import { MarkingCounter } from "@desktally/ui/seats/MarkingCounter";
import { Screen } from "@desktally/ui/layout/Screen";
import { useNavigation } from "@react-navigation/native";
import type { SlotDetails } from "../../../hooks/useClasses";
import { useToday } from "../../../hooks/useServices";
import type { OpenCheck } from "../../../state/check";
import { useCheck } from "../functions/useCheck";
import { ExcuseChip } from "./ExcuseChip";
import { MissingSeats } from "./MissingSeats";
import { OlderRoster } from "./OlderRoster";
import { UnsavedMarks } from "./UnsavedMarks";

interface Props {
  check: OpenCheck;
  details: SlotDetails;
  date: Day;
}

export function OpenedCheck({ check, details: { classRoom, title }, date }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const { marking, save } = useCheck(check, title, date);
  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={describeDay(date, today)}
          onBack={navigation.goBack}
          right={<MarkingCounter marking={marking} />}
        />
      }
      footer={
        <>
          <MissingSeats marking={marking} title={title} date={date} />
          <MarkingActions marking={marking}>
            <Button grow label="Save" onPress={save} />
          </MarkingActions>
        </>
      }
    >
      {date > today && (
        <Banner icon="calendar-outline" text="Future date: this day has not come yet." />
      )}
      {check.record && check.initial !== check.untouched && (
        <UnsavedMarks marking={marking} saved={check.untouched} />
      )}
      <OlderRoster marking={marking} roster={classRoom} />
      <MarkingBoard marking={marking} perRow={classRoom.seatsPerRow}>
        <ExcuseChip marking={marking} initial={check.initial} others={check.others} />
      </MarkingBoard>
    </Screen>
  );
}

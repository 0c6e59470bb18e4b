import { describeDay, type Day } from "@desktally/core/days";
import { counted, describeScore, dotted, isolate } from "@desktally/core/phrases";
import { differingSeats, fillBlanks, withSavedSeats, type Seats } from "@desktally/core/seats";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { Inline } from "@desktally/ui/layout/Layout";
import { UndoButton } from "@desktally/ui/seats/MarkingActions";
import { MarkingBoard } from "@desktally/ui/seats/MarkingBoard";
import { MarkingCounter } from "@desktally/ui/seats/MarkingCounter";
import { Screen } from "@desktally/ui/layout/Screen";
import { SeatGrid } from "@desktally/ui/seats/SeatGrid";
import { Text } from "@desktally/ui/display/Text";
import { useMarking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import type { SlotDetails } from "../../../hooks/useClasses";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Submission } from "../../../types/session";
import { describeSave, overwriteQuestion } from "../../../wording/records";

interface Props {
  details: SlotDetails;
  date: Day;
  submission: Submission;
  /** The existing record's seats. */
  saved: Seats | null;
  discardButton: ReactNode;
}

export function Comparison({ details, date, submission, saved, discardButton }: Props) {
  const navigation = useNavigation();
  const { session } = useServices();
  const { ask, toast } = useOverlays();
  const attempt = useAttempt();
  const today = useToday();
  const { reviewed } = submission;
  const marking = useMarking({
    initial: withSavedSeats(reviewed, saved ?? reviewed, details.classRoom),
    keep: session.revise,
  });
  // Sync may change the record's roster while Review is open.
  useEffect(() => {
    if (saved) marking.replace(withSavedSeats(marking.current(), saved, details.classRoom));
  }, [marking, saved, details.classRoom]);
  const seats = useStore(marking.store, (state) => state.seats);
  const differing = saved ? differingSeats(saved, seats) : [];
  const perRow = details.classRoom.seatsPerRow;
  const subtitle = dotted(details.title, describeDay(date, today));
  const leftMarksOut = saved && fillBlanks(submission.seats, saved) !== submission.seats;

  async function confirm(agreed?: Seats): Promise<void> {
    const marks = marking.current();
    const obstacle = await marking.whileFrozen(() => session.confirm(marks, agreed));
    if (obstacle) {
      if (await ask(overwriteQuestion(obstacle, marks))) await confirm(obstacle);
      return;
    }
    toast(describeSave(details.title, marks, date, today));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title="Review helper result"
          subtitle={subtitle}
          onBack={navigation.goBack}
          right={<MarkingCounter marking={marking} />}
        />
      }
      footer={
        <>
          {leftMarksOut && (
            <Inline>
              <UndoButton marking={marking} />
              <Button
                grow
                look="dashed"
                label="Keep saved marks for blank seats"
                disabled={fillBlanks(seats, saved) === seats}
                onPress={() => marking.replace(fillBlanks(seats, saved))}
              />
            </Inline>
          )}
          <Inline>
            {discardButton}
            <Button grow label="Confirm" onPress={() => attempt(confirm)} />
          </Inline>
        </>
      }
    >
      {saved && (
        <Banner
          tone={differing.length > 0 ? "warning" : "primary"}
          icon="swap-horizontal"
          text={`${counted(differing.length, "difference")} from the saved record`}
        />
      )}
      <Text heading={2} kind="label">
        Counted on {isolate(submission.helperDeviceName)}
      </Text>
      <MarkingBoard marking={marking} perRow={perRow} flagged={differing} />
      {saved && (
        <>
          <Text heading={2} kind="label">
            Saved record: {describeScore(saved)}
          </Text>
          <SeatGrid seats={saved} perRow={perRow} flagged={differing} />
        </>
      )}
    </Screen>
  );
}

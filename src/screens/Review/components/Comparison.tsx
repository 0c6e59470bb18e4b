import { describeDay, type Day } from "@desktally/core/days";
import { counted, describeScore, dotted } from "@desktally/core/phrases";
import { differingSeats, type Seats } from "@desktally/core/seats";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { Inline } from "@desktally/ui/layout/Layout";
import { MarkingBoard } from "@desktally/ui/seats/MarkingBoard";
import { MarkingCounter } from "@desktally/ui/seats/MarkingCounter";
import { Screen } from "@desktally/ui/layout/Screen";
import { SeatGrid } from "@desktally/ui/seats/SeatGrid";
import { Text } from "@desktally/ui/display/Text";
import { useMarking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import type { SlotDetails } from "../../../hooks/useClasses";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Submission } from "../../../types/session";

interface Props {
  details: SlotDetails;
  date: Day;
  submission: Submission;
  /** The existing record's seats when Review opened. */
  savedAtFirst: Seats | null;
  discardButton: ReactNode;
}

export function Comparison({ details, date, submission, savedAtFirst, discardButton }: Props) {
  const navigation = useNavigation();
  const { session } = useServices();
  const { ask, toast } = useOverlays();
  const attempt = useAttempt();
  const [saved, setSaved] = useState(savedAtFirst);
  const marking = useMarking({ initial: submission.reviewed, keep: session.revise });
  const seats = useStore(marking.store, (state) => state.seats);
  const differing = saved ? differingSeats(saved, seats) : [];
  const perRow = details.classRoom.seatsPerRow;
  const subtitle = dotted(details.title, describeDay(date, useToday()));

  async function confirm() {
    const changed = await session.confirm(seats, saved);
    if (changed) {
      setSaved(changed.seats);
      return ask({
        title: "The saved record has changed",
        message: "Look at the differences again, then confirm.",
      });
    }
    toast(`Saved ${details.title}: ${describeScore(seats)}`);
    navigation.goBack();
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
        <Inline>
          {discardButton}
          <Button grow label="Confirm" onPress={() => attempt(confirm)} />
        </Inline>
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
        Counted on {submission.helperDeviceName}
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

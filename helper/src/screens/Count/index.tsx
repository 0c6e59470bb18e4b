import { formatDay } from "@desktally/core/days";
import type { Grant } from "@desktally/core/pairing/messages";
import { describeRest, describeScore, dotted } from "@desktally/core/phrases";
import { blankSeats } from "@desktally/core/seats";
import { Button } from "@desktally/ui/Button";
import { Header } from "@desktally/ui/Header";
import { MarkingActions } from "@desktally/ui/MarkingActions";
import { MarkingBoard } from "@desktally/ui/MarkingBoard";
import { MarkingCounter } from "@desktally/ui/MarkingCounter";
import { Screen } from "@desktally/ui/Screen";
import { useMarking } from "@desktally/ui/useMarking";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useEffect } from "react";
import { LinkStatus } from "../../components/LinkStatus";
import { useSystemBack } from "../../hooks/useSystemBack";
import { useVisit } from "../../hooks/useVisit";

export function Count({ grant }: { grant: Grant }) {
  const visit = useVisit();
  const { ask, dismissAll } = useOverlays();
  const marking = useMarking({ initial: visit.keptSeats() ?? blankSeats(grant), keep: visit.keep });
  // The session can end under an open question, which then has nothing left to ask about.
  useEffect(() => dismissAll, [dismissAll]);

  async function submit() {
    const seats = marking.current();
    const message = `${dotted(describeScore(seats), describeRest(seats))}. You can submit only once.`;
    if (
      await ask({
        title: "Submit this count?",
        message,
        answers: ["Submit count"],
        cancel: "Keep counting",
      })
    )
      visit.submit(seats);
  }

  async function leave() {
    const message =
      "Your marks are kept until the session expires. To go on, you would need approval again.";
    if (
      await ask({
        title: "Leave this count?",
        message,
        answers: ["Leave"],
        cancel: "Keep counting",
      })
    )
      visit.leave();
  }

  useSystemBack(leave);

  return (
    <Screen
      header={
        <Header
          title={dotted(grant.className, grant.subject)}
          subtitle={formatDay(grant.date)}
          onBack={leave}
          right={<MarkingCounter marking={marking} />}
        />
      }
      footer={
        <>
          <LinkStatus />
          <MarkingActions marking={marking}>
            <Button grow label="Submit" onPress={submit} />
          </MarkingActions>
        </>
      }
    >
      <MarkingBoard marking={marking} perRow={grant.seatsPerRow ?? null} />
    </Screen>
  );
}

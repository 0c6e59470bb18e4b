import { formatDay } from "@desktally/core/days";
import type { Grant } from "@desktally/core/pairing/messages";
import { countExceptions, describeScore, dotted, titleOf } from "@desktally/core/phrases";
import { blankSeats } from "@desktally/core/seats";
import { tally } from "@desktally/core/tally";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { MarkingActions } from "@desktally/ui/seats/MarkingActions";
import { MarkingBoard } from "@desktally/ui/seats/MarkingBoard";
import { MarkingCounter } from "@desktally/ui/seats/MarkingCounter";
import { Screen } from "@desktally/ui/layout/Screen";
import { useMarking } from "@desktally/ui/seats/useMarking";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { LinkStatus } from "../../components/LinkStatus";
import { useSystemBack } from "../../hooks/useSystemBack";
import { useSession } from "../../hooks/useSession";

export function Count({ grant }: { grant: Grant }) {
  const session = useSession();
  const { ask } = useOverlays();
  const marking = useMarking({
    initial: session.keptSeats() ?? blankSeats(grant),
    keep: session.keep,
  });

  async function submit() {
    const seats = marking.current();
    const message = `${dotted(describeScore(seats), countExceptions(tally(seats)))}. You can submit only once.`;
    if (
      await ask({
        title: "Submit this count?",
        message,
        answers: ["Submit count"],
        cancel: "Keep counting",
      })
    )
      session.submit(seats);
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
      session.leave();
  }

  useSystemBack(leave);

  return (
    <Screen
      header={
        <Header
          title={titleOf(grant.className, grant.subject)}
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

import type { GuestState } from "@desktally/core/pairing/guest";
import { describeScore, titleOf } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { OverlayScope } from "@desktally/ui/overlays/OverlayScope";
import { LinkStatus } from "../../components/LinkStatus";
import { useSession } from "../../hooks/useSession";
import { DisconnectEarly } from "./components/DisconnectEarly";

/** Says "Submitted" only once the teacher's app has stored the count. */
export function Done({ phase, grant, seats }: Extract<GuestState, { seats: string }>) {
  const { leave } = useSession();
  return (
    <Screen
      header={
        <Header title={titleOf(grant.className, grant.subject)} subtitle={describeScore(seats)} />
      }
      footer={
        phase === "done" ? (
          <Button label="Disconnect" onPress={leave} />
        ) : (
          // Its question goes as soon as the count has arrived.
          <OverlayScope>
            <DisconnectEarly />
          </OverlayScope>
        )
      }
    >
      {phase === "done" ? (
        <Empty
          icon="checkmark-circle-outline"
          tone="success"
          title="Submitted"
          line="Your teacher has the count. Thank you for helping."
        />
      ) : (
        <>
          <Empty
            icon="paper-plane-outline"
            title="Sending your count…"
            line="It arrives once your teacher’s app is open and online."
          />
          <LinkStatus />
        </>
      )}
    </Screen>
  );
}

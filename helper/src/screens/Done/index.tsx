import type { GuestState } from "@desktally/core/pairing/guest";
import { describeScore, dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { LinkStatus } from "../../components/LinkStatus";
import { useSession } from "../../hooks/useSession";

/** Says "Submitted" only once the teacher's app has stored the count. */
export function Done({ phase, grant, seats }: Extract<GuestState, { seats: string }>) {
  const { leave } = useSession();
  return (
    <Screen
      header={
        <Header title={dotted(grant.className, grant.subject)} subtitle={describeScore(seats)} />
      }
      footer={
        <Button look={phase === "done" ? "filled" : "dashed"} label="Disconnect" onPress={leave} />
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

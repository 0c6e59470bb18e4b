import { describeDay } from "@desktally/core/days";
import { dotted } from "@desktally/core/phrases";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { Card } from "@desktally/ui/display/Card";
import { Countdown } from "@desktally/ui/display/Countdown";
import { Header } from "@desktally/ui/layout/Header";
import { Row } from "@desktally/ui/controls/Row";
import { Screen } from "@desktally/ui/layout/Screen";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Pairing } from "../../../state/pairing";
import type { HelperSession } from "../../../types/session";
import { InvitationCard } from "./InvitationCard";
import { RequestCard } from "./RequestCard";

export function LiveSession({ pairing, session }: { pairing: Pairing; session: HelperSession }) {
  const navigation = useNavigation();
  const { whileLive } = useServices().session;
  const { confirmLoss } = useOverlays();
  const attempt = useAttempt();
  const { connected, teacherKey, requests, counting } = useStore(pairing.store);
  const { className, subject, date } = session.grant;
  const subtitle = dotted(className, subject, describeDay(date, useToday()));

  async function cancel() {
    const message = "The code stops working, and a count in progress is dropped.";
    const answer = await confirmLoss({
      title: "Cancel this session?",
      message,
      verb: "End session",
      cancel: "Keep it open",
    });
    if (answer) await whileLive({ state: "cancelled" });
  }

  return (
    <Screen
      header={
        <Header
          title="Helper session"
          subtitle={subtitle}
          onBack={navigation.goBack}
          right={<Countdown until={session.expiresAt} />}
        />
      }
      footer={
        <Button
          look="dashed"
          tone="danger"
          label="Cancel session"
          onPress={() => attempt(cancel, "Could not cancel")}
        />
      }
    >
      {!connected && (
        <Banner
          icon="cloud-offline-outline"
          text="Reconnecting… The session goes on once you are back online."
        />
      )}
      {session.state === "granted" && !counting && requests.length === 0 && (
        <Banner text="The link has new keys. Ask your helper to join again, then approve them. Their marks are kept." />
      )}
      {counting && (
        <Card>
          <Row
            icon="hourglass-outline"
            tone="success"
            title="Counting…"
            detail={`${counting.deviceName} is counting. You can use other screens meanwhile.`}
          />
        </Card>
      )}
      {requests.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          pairing={pairing}
          replaces={counting?.deviceName}
        />
      ))}
      {teacherKey && (
        <InvitationCard sessionId={session.id} code={session.code} teacherKey={teacherKey} />
      )}
    </Screen>
  );
}

import { describeDay } from "@desktally/core/days";
import { dotted, isolate, titleOf } from "@desktally/core/phrases";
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
import { useSlotDetails } from "../../../hooks/useClasses";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Pairing } from "../../../state/pairing";
import type { HelperSession } from "../../../types/session";
import { describeAbsence, UNSTORED_COUNT } from "../../../wording/session";
import { InvitationCard } from "./InvitationCard";
import { RequestCard } from "./RequestCard";

const LIMITS = {
  device: "One device has asked too often, and cannot join this session again. Others still can.",
  session:
    "This session has had too many requests, and takes no more. Start a new one if somebody must join.",
};

interface Props {
  pairing: Pairing;
  session: HelperSession;
  openedFromClassId: string;
}

export function LiveSession({ pairing, session, openedFromClassId }: Props) {
  const navigation = useNavigation();
  const actions = useServices().session;
  const { confirmLoss } = useOverlays();
  const attempt = useAttempt();
  const { connected, teacherKey, requests, counting, limitReached, hasUnstoredCount } = useStore(
    pairing.store,
  );
  const { className, subject, date } = session.grant;
  const title = useSlotDetails(session.slot)?.title ?? titleOf(className, subject);
  const isCounting = counting?.presence === "here";
  const subtitle = dotted(title, describeDay(date, useToday()));

  async function cancel() {
    const message = "The code stops working, and a count in progress is dropped.";
    const answer = await confirmLoss({
      title: "Cancel this session?",
      message,
      verb: "End session",
      cancel: "Keep it open",
    });
    if (answer) await actions.cancel();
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
      {openedFromClassId !== session.slot.classId && (
        <Banner
          tone="primary"
          icon="information-circle-outline"
          text={`The session for ${title} is still open. It must end before another class can have one.`}
        />
      )}
      {hasUnstoredCount && <Banner tone="danger" text={UNSTORED_COUNT} />}
      {limitReached && <Banner text={LIMITS[limitReached]} />}
      {!connected && (
        <Banner
          icon="cloud-offline-outline"
          text="Reconnecting… The session goes on once you are back online."
        />
      )}
      {session.state === "granted" && !counting && requests.length === 0 && (
        <Banner text="Ask your helper to join again, then approve them. Their marks are kept." />
      )}
      {counting && !isCounting && !hasUnstoredCount && (
        <Banner
          icon="phone-portrait-outline"
          text={`${describeAbsence(counting)}. Its marks stay on it, and it can join again until the time is up.`}
        />
      )}
      {isCounting && !hasUnstoredCount && (
        <Card>
          <Row
            icon="hourglass-outline"
            tone="success"
            title="Counting…"
            detail={`${isolate(counting.deviceName)} is counting. You can use other screens meanwhile.`}
          />
        </Card>
      )}
      {requests.map((request) => (
        <RequestCard
          key={request.id}
          request={request}
          pairing={pairing}
          replaces={counting?.presence === "left" ? undefined : counting?.deviceName}
        />
      ))}
      {teacherKey && (
        <InvitationCard
          key={String(isCounting)}
          invitation={{ sessionId: session.id, code: session.code, teacherKey }}
          foldedAtFirst={isCounting}
        />
      )}
    </Screen>
  );
}

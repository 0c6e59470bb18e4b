import { describeDay } from "@desktally/core/days";
import type { HostView } from "@desktally/core/pairing/host";
import { dotted, titleOf } from "@desktally/core/phrases";
import { Row } from "@desktally/ui/controls/Row";
import { Banner } from "@desktally/ui/display/Banner";
import { Card } from "@desktally/ui/display/Card";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useAttempt } from "../../../hooks/useAttempt";
import { useSlotDetails } from "../../../hooks/useClasses";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Pairing } from "../../../state/pairing";
import { isLive } from "../../../state/session";
import type { Navigation } from "../../../types/routes";
import type { HelperSession } from "../../../types/session";
import { describeAbsence, describeEnding, UNSTORED_COUNT } from "../../../wording/session";

function headline(session: HelperSession, { requests, counting }: HostView) {
  if (session.submission) return "Review helper result";
  if (requests.some(({ presence }) => presence === "here")) return "A helper asks to join";
  if (counting)
    return counting.presence === "here" ? "A helper is counting" : describeAbsence(counting);
  return session.state === "granted" ? "Your helper must join again" : "Waiting for a helper";
}

/** The way back to a session that is open or to its count, or the news that it ended without one. */
export function SessionNews({ pairing, session }: { pairing: Pairing; session: HelperSession }) {
  const navigation = useNavigation<Navigation>();
  const { dismissEnding } = useServices().session;
  const attempt = useAttempt();
  const link = useStore(pairing.store);
  const { slot, grant, submission } = session;
  const today = useToday();
  const names = useSlotDetails(slot)?.title ?? titleOf(grant.className, grant.subject);
  const title = dotted(names, slot.date !== today && describeDay(slot.date, today));

  function open() {
    if (submission) navigation.navigate("Review");
    else navigation.navigate("HelperSession", slot);
  }

  async function startAgain() {
    await pairing.start(slot);
    if (navigation.isFocused()) open();
  }

  if (link.hasUnstoredCount) return <Banner tone="danger" text={UNSTORED_COUNT} />;
  if (session.endedUnnoticed) {
    return (
      <Banner
        icon="timer-outline"
        text={`The helper session for ${title} ${describeEnding(session)}.`}
        actions={[
          { label: "Dismiss", onPress: () => attempt(dismissEnding) },
          {
            label: "Start again",
            onPress: () => attempt(startAgain, "Could not start the session"),
          },
        ]}
      />
    );
  }
  if (!submission && !isLive(session)) return null;
  return (
    <Card>
      <Row
        chevron
        icon="qr-code-outline"
        tone="violet"
        title={headline(session, link)}
        detail={title}
        onPress={open}
      />
    </Card>
  );
}

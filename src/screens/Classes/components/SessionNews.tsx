import { dotted } from "@desktally/core/phrases";
import { Card } from "@desktally/ui/display/Card";
import { Row } from "@desktally/ui/controls/Row";
import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";
import { useHelperSession } from "../../../hooks/useServices";
import type { Pairing } from "../../../state/pairing";
import type { Navigation } from "../../../types/routes";
import type { HelperSession } from "../../../types/session";

const TITLES: Partial<Record<HelperSession["state"], string>> = {
  open: "Waiting for a helper",
  awaitingApproval: "A helper asks to join",
  granted: "A helper is counting",
  submitted: "Review helper result",
};

/** The way back to a session that is open, or to the count that it left. */
export function SessionNews({ pairing }: { pairing: Pairing }) {
  const counting = useStore(pairing.store, (state) => state.counting);
  const navigation = useNavigation<Navigation>();
  const session = useHelperSession();
  const title = session && TITLES[session.state];
  if (!title) return null;
  const open = () =>
    session.submission
      ? navigation.navigate("Review")
      : navigation.navigate("HelperSession", session.slot);
  return (
    <Card>
      <Row
        chevron
        icon="qr-code-outline"
        tone="violet"
        title={session.state === "granted" && !counting ? "Your helper must join again" : title}
        detail={dotted(session.grant.className, session.grant.subject)}
        onPress={open}
      />
    </Card>
  );
}

import { dotted } from "@desktally/core/phrases";
import { Card } from "@desktally/ui/Card";
import { Row } from "@desktally/ui/Row";
import { useNavigation } from "@react-navigation/native";
import { useHelperSession } from "../../../hooks/useTeacher";
import type { Navigation } from "../../../types/routes";
import type { HelperSession } from "../../../types/session";

const TITLES: Partial<Record<HelperSession["state"], string>> = {
  open: "Waiting for a helper",
  awaitingApproval: "A helper asks to join",
  granted: "A helper is counting",
  submitted: "Review helper result",
};

/** The way back to a session that is open, or to the count that it left. */
export function SessionNews() {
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
        title={title}
        detail={dotted(session.grant.className, session.grant.subject)}
        onPress={open}
      />
    </Card>
  );
}

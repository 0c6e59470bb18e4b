import type { JoinRequest } from "@desktally/core/pairing/host";
import { isolate } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Card } from "@desktally/ui/display/Card";
import { Inline } from "@desktally/ui/layout/Layout";
import { Row } from "@desktally/ui/controls/Row";
import { Text } from "@desktally/ui/display/Text";
import { space } from "@desktally/ui/tokens";
import { StyleSheet } from "react-native";
import type { Pairing } from "../../../state/pairing";
import { describeAbsence } from "../../../wording/session";

interface Props {
  request: JoinRequest;
  pairing: Pairing;
  /** The device that is counting now. */
  replaces: string | undefined;
}

export function RequestCard({ request, pairing, replaces }: Props) {
  const { id, deviceName, safetyCode, presence } = request;
  if (presence !== "here") {
    return (
      <Card>
        <Row
          icon="phone-portrait-outline"
          tone="muted"
          title={describeAbsence(request)}
          detail="It had asked to join."
        />
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={`${deviceName}, safety code ${safetyCode}`}>
      <Row
        icon="phone-portrait-outline"
        title={deviceName}
        detail={`Approve only if their screen shows this safety code.${replaces ? ` That ends the count on ${isolate(replaces)}.` : ""}`}
      />
      <Text kind="code" centred>
        {safetyCode}
      </Text>
      <Inline style={styles.answers}>
        <Button
          grow
          look="dashed"
          tone="danger"
          label="Reject"
          onPress={() => pairing.reject(id)}
        />
        <Button grow label="Approve" onPress={() => pairing.approve(id)} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { padding: space.lg, paddingTop: space.sm },
});

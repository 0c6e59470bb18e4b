import type { JoinRequest } from "@desktally/core/pairing/host";
import { Button } from "@desktally/ui/controls/Button";
import { Card } from "@desktally/ui/display/Card";
import { Inline } from "@desktally/ui/layout/Layout";
import { Row } from "@desktally/ui/controls/Row";
import { Text } from "@desktally/ui/display/Text";
import { space } from "@desktally/ui/tokens";
import { StyleSheet } from "react-native";
import type { Pairing } from "../../../state/pairing";

interface Props {
  request: JoinRequest;
  pairing: Pairing;
  /** The device that is counting now. */
  replaces: string | undefined;
}

export function RequestCard({ request: { id, deviceName, safetyCode }, pairing, replaces }: Props) {
  return (
    <Card role="group" aria-label={`${deviceName}, safety code ${safetyCode}`}>
      <Row
        icon="phone-portrait-outline"
        title={deviceName}
        detail={`Approve only if their screen shows this safety code.${replaces ? ` That ends the count on ${replaces}.` : ""}`}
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

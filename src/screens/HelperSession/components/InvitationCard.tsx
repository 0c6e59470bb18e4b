import { formatCode, invitationText, type Invitation } from "@desktally/core/pairing/invitation";
import { Button } from "@desktally/ui/controls/Button";
import { Card } from "@desktally/ui/display/Card";
import { Text } from "@desktally/ui/display/Text";
import { themed, usePalette } from "@desktally/ui/theme";
import { radius, space } from "@desktally/ui/tokens";
import { useState } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

export function InvitationCard({
  invitation,
  foldedAtFirst,
}: {
  invitation: Invitation;
  foldedAtFirst: boolean;
}) {
  const styles = useStyles();
  const { ink, paper } = usePalette();
  const [folded, setFolded] = useState(foldedAtFirst);
  if (folded)
    return (
      <Button
        look="dashed"
        icon="qr-code-outline"
        label="Show the code"
        onPress={() => setFolded(false)}
      />
    );
  return (
    <Card style={styles.card}>
      <Text tone="muted" centred>
        In DeskTally Helper, scan this or type the code.
      </Text>
      <View accessible role="img" aria-label="Pairing QR code" style={styles.paper}>
        <QRCode value={invitationText(invitation)} size={205} color={ink} backgroundColor={paper} />
      </View>
      <Text kind="code">{formatCode(invitation.code)}</Text>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  card: { alignItems: "center", gap: space.md, padding: space.lg },
  paper: { padding: space.xl, borderRadius: radius.card, backgroundColor: palette.paper },
}));

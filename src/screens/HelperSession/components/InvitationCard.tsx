import { formatCode, invitationText, type Invitation } from "@desktally/core/pairing/invitation";
import { Card } from "@desktally/ui/display/Card";
import { Text } from "@desktally/ui/display/Text";
import { themed, usePalette } from "@desktally/ui/theme";
import { radius, space } from "@desktally/ui/tokens";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

export function InvitationCard(invitation: Invitation) {
  const styles = useStyles();
  const { ink, paper } = usePalette();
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

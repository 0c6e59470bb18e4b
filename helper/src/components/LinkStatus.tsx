import { Countdown } from "@desktally/ui/display/Countdown";
import { Inline } from "@desktally/ui/layout/Layout";
import { StayAwake } from "@desktally/ui/layout/StayAwake";
import { Text } from "@desktally/ui/display/Text";
import { useAnnounce } from "@desktally/ui/display/useAnnounce";
import { StyleSheet } from "react-native";
import { useSessionState } from "../hooks/useSession";

/** The connection and the time left, on one line so that a drop moves no seat. */
export function LinkStatus() {
  const connected = useSessionState((state) => state.connected);
  const room = useSessionState((state) => state.room);
  useAnnounce(!connected && "Reconnecting");
  return (
    <Inline spread>
      <StayAwake />
      <Text
        kind="label"
        tone={connected ? "muted" : "warning"}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.words}
      >
        {connected ? "Connected" : "Reconnecting… Keep this open."}
      </Text>
      {room && <Countdown until={room.expiresAt} />}
    </Inline>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });

import { Countdown } from "@desktally/ui/Countdown";
import { Inline } from "@desktally/ui/Layout";
import { StayAwake } from "@desktally/ui/StayAwake";
import { Text } from "@desktally/ui/Text";
import { useAnnounce } from "@desktally/ui/useAnnounce";
import { StyleSheet } from "react-native";
import { useVisitState } from "../hooks/useVisit";

/** The connection and the time left, on one line so that a drop moves no seat. */
export function LinkStatus() {
  const connected = useVisitState((state) => state.connected);
  const room = useVisitState((state) => state.room);
  useAnnounce(!connected && "Reconnecting");
  return (
    <Inline spread>
      <StayAwake />
      <Text
        aria-live="polite"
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

import { formatRecoveryKey } from "@desktally/core/sync/token";
import { Button } from "@desktally/ui/controls/Button";
import { Text } from "@desktally/ui/display/Text";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useAttempt } from "../hooks/useAttempt";
import { useCopy } from "../hooks/useCopy";
import type { Sync } from "../state/sync/sync";

/** Returns the way to show this device's recovery key. */
export function useOwnKeySheet(sync: Sync) {
  const { sheet } = useOverlays();
  const attempt = useAttempt();
  const copy = useCopy();

  async function show() {
    const token = await sync.token();
    if (!token) throw new Error("This device has no key yet.");
    const key = formatRecoveryKey(token);
    const wanted = await sheet<true>("Your recovery key", (close) => (
      <>
        <Text selectable kind="title" centred>
          {key.replace(/.{20}/, "$&\n")}
        </Text>
        <Text tone="muted">
          Keep it somewhere other than this phone. Anyone who has it can read and change your
          records, and nobody can replace it if it is lost.
        </Text>
        <Button icon="copy-outline" label="Copy" onPress={() => close(true)} />
      </>
    ));
    if (wanted) await copy(key);
  }

  return () => attempt(show, "Could not show the key");
}

import { Button } from "@desktally/ui/Button";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useRecoveryKeySheet } from "../../../components/RecoveryKeySheet";
import { useAttempt } from "../../../hooks/useAttempt";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Sync } from "../../../state/sync";

export function SyncNow({ sync }: { sync: Sync }) {
  const { ask } = useOverlays();
  const attempt = useAttempt();
  const askForKey = useRecoveryKeySheet();

  async function syncNow() {
    const outcome = await sync.insist();
    if (outcome.is !== "off" || outcome.reason === "noAccount") return;
    const answer = await ask({
      title: "Turn sync on?",
      message:
        "Join a cloud copy that you have the key for, or start a new one. Either way, everything on this device is kept and uploaded.",
      answers: ["Use a recovery key", "Start a new cloud copy"],
    });
    if (answer === "Use a recovery key") await askForKey(sync);
    else if (answer) await sync.startAnew();
  }

  return (
    <Button
      icon="sync-outline"
      label="Sync now"
      busy={!!useSyncState().progress}
      onPress={() => attempt(syncNow, "Could not turn sync on")}
    />
  );
}

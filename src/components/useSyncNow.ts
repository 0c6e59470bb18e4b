import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useAttempt } from "../hooks/useAttempt";
import type { Sync } from "../state/sync/sync";
import { useRecoveryKeySheet } from "./RecoveryKeySheet";

const NEEDS_A_CHOICE = ["refused", "keyLost", "stopped"];

/** Returns the way to sync now, which asks how to go on if sync has stopped. */
export function useSyncNow(sync: Sync) {
  const { ask, toast } = useOverlays();
  const attempt = useAttempt();
  const askForKey = useRecoveryKeySheet();

  async function syncNow() {
    const outcome = await sync.syncNow();
    if (outcome.is !== "off" || !NEEDS_A_CHOICE.includes(outcome.reason)) return;
    const answer = await ask({
      title: "Turn sync on?",
      message:
        "Join a cloud copy that you have the key for, or start a new one. Either way, everything on this device is kept and uploaded.",
      answers: ["Use a recovery key", "Start a new cloud copy"],
    });
    if (answer === "Use a recovery key") await askForKey(sync);
    if (answer === "Start a new cloud copy") {
      await sync.startNewCopy();
      toast("New cloud copy started, with a new recovery key");
    }
  }

  return () => attempt(syncNow, "Could not turn sync on");
}

import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useState } from "react";
import { explainError } from "../wording/errors";

/**
 * Runs an action, and tells the teacher if it fails. So that a double tap acts once, an action is
 * skipped while another with the same `key` runs.
 */
export function useAttempt() {
  const { ask } = useOverlays();
  const [running] = useState(() => new Set());

  return async function attempt(
    action: () => Promise<unknown>,
    failure = "Could not save",
    key: unknown = failure,
  ) {
    if (running.has(key)) return;
    running.add(key);
    try {
      await action();
    } catch (error) {
      void ask({
        title: failure,
        message: `Nothing has been lost, and you can try again.\n\n${explainError(error)}`,
      });
    } finally {
      running.delete(key);
    }
  };
}

import { useOverlays, type Overlays } from "@desktally/ui/overlays/useOverlays";
import { useState } from "react";
import { explainError } from "../wording/errors";

function createAttempt(tell: Overlays["tell"]) {
  const running = new Set();
  return async function attempt(
    action: () => Promise<unknown>,
    failure = "Could not save",
    key: unknown = failure,
  ) {
    if (running.has(key)) return false;
    running.add(key);
    try {
      await action();
      return true;
    } catch (error) {
      void tell(failure, `Nothing has been lost, and you can try again.\n\n${explainError(error)}`);
      return false;
    } finally {
      running.delete(key);
    }
  };
}

/**
 * Runs an action, and tells the teacher if it fails. So that a double tap acts once, an action is
 * skipped while another with the same `key` runs. Resolves to whether it ran to its end.
 */
export function useAttempt() {
  const { tell } = useOverlays();
  return useState(() => createAttempt(tell))[0];
}

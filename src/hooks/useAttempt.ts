import { useOverlays } from "@desktally/ui/useOverlays";
import { useRef } from "react";
import { explain } from "../api/client";

/** Runs one action at a time, so that a double tap acts once, and tells the teacher if it fails. */
export function useAttempt() {
  const { ask } = useOverlays();
  const running = useRef(false);

  return async function attempt(action: () => Promise<unknown>, failure = "Could not save") {
    if (running.current) return;
    running.current = true;
    try {
      await action();
    } catch (error) {
      void ask({
        title: failure,
        message: `Nothing has been lost, and you can try again.\n\n${explain(error)}`,
      });
    } finally {
      running.current = false;
    }
  };
}

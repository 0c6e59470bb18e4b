import { useLayoutEffect, useState } from "react";
import { followFingers, type FingerTarget } from "./fingers";

function createTracker(first: FingerTarget) {
  let latest = first;
  return {
    handlers: followFingers(() => latest),
    aimAt(target: FingerTarget) {
      latest = target;
    },
  };
}

/** The touch handlers for a grid. They follow its fingers across renders. */
export function useFingers(target: FingerTarget) {
  const [tracker] = useState(() => createTracker(target));
  useLayoutEffect(() => tracker.aimAt(target));
  return tracker.handlers;
}

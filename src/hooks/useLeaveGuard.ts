import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

/**
 * Asks before unsaved changes are left behind by the header, a swipe or the back button. Returns
 * `leave`, which goes without asking, and only once.
 */
export function useLeaveGuard(unsaved: boolean, message: string, onDiscard?: () => Promise<void>) {
  const navigation = useNavigation();
  const { confirmLoss } = useOverlays();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!leaving.current) {
      const answer = await confirmLoss({
        title: "Discard unsaved changes?",
        message,
        verb: "Discard",
        cancel: "Keep editing",
      });
      if (!answer) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function leave(go: () => void = navigation.goBack) {
    if (leaving.current) return;
    leaving.current = true;
    go();
  };
}

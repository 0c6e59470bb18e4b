import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

/**
 * While something is `unsaved`, the header, a swipe and the back button leave only if `mayLeave` says
 * so. Returns `leave`, which goes without asking, and only from a screen that is still there.
 */
export function useLeaveGuard(unsaved: boolean, mayLeave: () => Promise<boolean>) {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  return function leave(go: () => void = navigation.goBack) {
    if (leaving.current || !navigation.isFocused()) return;
    leaving.current = true;
    go();
  };
}

import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

/** Calls `wake` on returning to the app and when a network comes up. Returns the way to stop. */
export function onWake(wake: () => void) {
  const foreground = AppState.addEventListener("change", (state) => state === "active" && wake());
  let last = "";
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports changes that are none of these, such as signal strength.
    const now = [type, isConnected, isInternetReachable].join();
    if (isConnected && now !== last) wake();
    last = now;
  });
  return () => {
    foreground.remove();
    network.remove();
  };
}

import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

const WITHOUT_SERVER = {
  outcome: { is: "off", reason: "noServer" },
  endedAt: 0,
  progress: null,
  activity: null,
} as const;
const never = () => () => {};

/** Where sync stands. A build with no server address is simply off. */
export function useSyncState() {
  const store = useServices().sync?.store;
  return useSyncExternalStore(store?.subscribe ?? never, () => store?.getState() ?? WITHOUT_SERVER);
}

import { useSyncExternalStore } from "react";
import { useTeacher } from "./useTeacher";

const WITHOUT_SERVER = { outcome: { is: "off", reason: "noServer" }, progress: null } as const;
const never = () => () => {};

/** Where sync stands. A build with no server address is simply off. */
export function useSyncState() {
  const store = useTeacher().sync?.store;
  return useSyncExternalStore(store?.subscribe ?? never, () => store?.getState() ?? WITHOUT_SERVER);
}

import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while it is mounted. A phone that sleeps drops its socket. */
export function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

import type { Tally } from "@desktally/core/tally";
import { useStore } from "zustand";
import type { Marking } from "./useMarking";

/** One live number of a grid's tally, for use inside a Text. */
export function Figure({ marking, of }: { marking: Marking; of: keyof Tally }) {
  return useStore(marking.store, ({ counts }) => counts[of]);
}

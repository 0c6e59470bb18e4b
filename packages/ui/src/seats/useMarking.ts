import { counted } from "@desktally/core/phrases";
import { stepSeat, submitRemaining, type Seats } from "@desktally/core/seats";
import { tally } from "@desktally/core/tally";
import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { createStore } from "zustand";
import { useOverlays } from "../overlays/useOverlays";

interface Options {
  initial: Seats;
  /** Stores the marks after each change, so that they survive the app being killed. */
  keep: (seats: Seats) => Promise<void>;
}

function createMarking({ initial, keep }: Options, toast: (text: string) => void) {
  const store = createStore(() => ({
    seats: initial,
    counts: tally(initial),
    earlier: [] as Seats[],
  }));
  const current = () => store.getState().seats;

  let frozen = false;

  function show(seats: Seats, earlier: Seats[]) {
    if (frozen) return;
    store.setState({ seats, counts: tally(seats), earlier });
    // A device without haptics marks just the same.
    selectionAsync().catch(() => {});
    keep(seats).catch(() => toast("This device cannot store changes just now"));
  }

  function replace(seats: Seats) {
    if (seats !== current()) show(seats, [...store.getState().earlier, current()]);
  }

  return {
    store,
    current,
    replace,
    /** A mark made while the marks are being saved would look saved, and not be. */
    async whileFrozen<T>(work: () => Promise<T>) {
      frozen = true;
      try {
        return await work();
      } finally {
        frozen = false;
      }
    },
    isFrozen: () => frozen,
    next: (seat: number) => replace(stepSeat(current(), seat, 1)),
    previous: (seat: number) => replace(stepSeat(current(), seat, -1)),
    markAll() {
      replace(submitRemaining(current()));
      const { late, excused } = store.getState().counts;
      const kept = [
        late > 0 && counted(late, "late seat"),
        excused > 0 && counted(excused, "excused seat"),
      ];
      if (late + excused > 0) toast(`Kept ${kept.filter(Boolean).join(" and ")}`);
    },
    undo() {
      const { earlier } = store.getState();
      if (earlier.length > 0) show(earlier.at(-1)!, earlier.slice(0, -1));
    },
  };
}

export type Marking = ReturnType<typeof createMarking>;

/**
 * The marks on one open grid, with their undo history. The options are read once. The calling screen
 * does not render again on a tap; only the parts that read `store` do.
 */
export function useMarking(options: Options): Marking {
  const { toast } = useOverlays();
  return useState(() => createMarking(options, toast))[0];
}

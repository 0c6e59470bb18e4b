import { createContext } from "react";
import { createStore } from "zustand";
import type { Spot } from "../touch/fingers";

const COVER_MS = 500;
/** How long a finger stays down in a tap. */
const TAP_MS = 150;
/** Wider than a double tap strays, and short of the middle of the next control. */
export const COVER_RADIUS = 28;

interface Cover {
  id: number;
  /** Null for the whole screen. */
  spot: Spot | null;
  /** How many timers keep it up. */
  timers: number;
}

/** For half a second after a press, the same spot cannot press anything, whatever has come under it. */
export function createCovers() {
  const store = createStore(() => ({ covers: [] as Cover[] }));
  let lastId = 0;

  function keepUp(cover: Cover, ms: number) {
    cover.timers++;
    setTimeout(() => {
      cover.timers--;
      if (cover.timers > 0) return;
      store.setState(({ covers }) => ({ covers: covers.filter((other) => other !== cover) }));
    }, ms);
  }

  function raise(spot: Spot | null) {
    const cover = { id: ++lastId, spot, timers: 0 };
    store.setState(({ covers }) => ({ covers: [...covers, cover] }));
    keepUp(cover, COVER_MS);
  }

  const isCovered = ({ pageX, pageY }: Spot) =>
    store
      .getState()
      .covers.some(
        ({ spot }) => spot && Math.hypot(spot.pageX - pageX, spot.pageY - pageY) < COVER_RADIUS,
      );

  return {
    store,
    isCovered,
    /** A tap that lands on a cover must also lift from it. */
    outlastTap: (cover: Cover) => keepUp(cover, TAP_MS),
    /** For what opens by itself, under a thumb that was aiming at something else. */
    coverScreen: () => raise(null),
    /** For what opens so long after the press that asked for it that the thumb has moved on. */
    coverScreenIfLate() {
      if (store.getState().covers.length === 0) raise(null);
    },
    /** Covers the spot of a press. False if it was covered, as when a busy phone had yet to draw the cover. */
    claim({ pageX, pageY }: Partial<Spot> = {}) {
      // A keyboard or screen reader presses no spot.
      if (!pageX || !pageY) return true;
      if (isCovered({ pageX, pageY })) return false;
      raise({ pageX, pageY });
      return true;
    },
  };
}

export const CoversContext = createContext(createCovers());

import { createContext, createRef, useContext, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from "react-native";
import { space } from "../tokens";
import { boxOf } from "../touch/boxes";

/** The part of a screen that scrolls. */
function createViewport() {
  const frame = createRef<View>();
  const scroller = createRef<ScrollView>();
  let offset = 0;

  return {
    frame,
    scroller,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      offset = nativeEvent.contentOffset.y;
    },
    /** Scrolls just far enough to show a view, or its top if it is too tall. */
    async reveal(view: View | null) {
      const [shown, wanted] = await Promise.all([boxOf(frame.current), boxOf(view)]);
      const toTop = wanted.top - shown.top - space.sm;
      const toBottom = wanted.top + wanted.height + space.sm - (shown.top + shown.height);
      const distance = Math.min(toTop, Math.max(toBottom, 0));
      if (distance !== 0) scroller.current?.scrollTo({ y: Math.max(offset + distance, 0) });
    },
  };
}

export type Viewport = ReturnType<typeof createViewport>;

export const ViewportContext = createContext<Viewport | null>(null);

export const useNewViewport = () => useState(createViewport)[0];

/** The viewport of the screen around the caller. A sheet has none. */
export const useViewport = () => useContext(ViewportContext);

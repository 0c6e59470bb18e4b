import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { useViewport } from "./useViewport";

/** Scrolls its screen to show its children whenever `when` changes to a true value. */
export function Reveal({ when, children }: { when: unknown; children: ReactNode }) {
  const viewport = useViewport();
  const view = useRef<View>(null);
  useEffect(() => {
    if (when) void viewport?.reveal(view.current);
  }, [viewport, when]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

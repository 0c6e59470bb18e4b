import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type RefObject,
} from "react";
import { View, type ViewProps } from "react-native";
import { boxOf, isInside, type Box } from "./boxes";
import type { FindHit, Fingers, Hit, Spot } from "./fingers";

export const FingersContext = createContext<Fingers | null>(null);
const AreaContext = createContext<RefObject<View | null> | null>(null);

/** A part of a screen whose controls take overlapping taps, as far as they are not scrolled out of it. */
export function ThumbArea({
  children,
  ref,
  ...rest
}: ViewProps & { ref?: RefObject<View | null> }) {
  const own = useRef<View>(null);
  const area = ref ?? own;
  return (
    <View ref={area} collapsable={false} {...rest}>
      <AreaContext value={area}>{children}</AreaContext>
    </View>
  );
}

/** Lets the screen's fingers find a view, if that is in a ThumbArea. Returns the ref for the view. */
export function useFingerTarget(
  hitAt: (box: Box, spot: Spot) => Hit | null,
  { evenAlone = false } = {},
) {
  const view = useRef<View>(null);
  const finders = useContext(FingersContext)?.finders;
  const area = useContext(AreaContext);
  const latestHitAt = useEffectEvent(hitAt);

  useEffect(() => {
    if (!finders || !area) return;
    const find: FindHit = async (spot, isAlone) => {
      if (isAlone && !evenAlone) return null;
      const [box, shown] = await Promise.all([boxOf(view.current), boxOf(area.current)]);
      return isInside(box, spot) && isInside(shown, spot) ? latestHitAt(box, spot) : null;
    };
    finders.add(find);
    return () => {
      finders.delete(find);
    };
  }, [finders, area, evenAlone]);

  return view;
}

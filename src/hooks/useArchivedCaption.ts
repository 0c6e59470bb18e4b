import { fullLabel } from "@desktally/core/labels";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useLayoutEffect } from "react";
import type { ShownClass } from "./useClasses";

/** On a screen about an archived class, makes every sheet and dialog say so. */
export function useArchivedCaption(classRoom: ShownClass | undefined) {
  const { setCaption } = useOverlays();
  const caption = classRoom?.archived ? fullLabel(classRoom) : undefined;
  useLayoutEffect(() => setCaption(caption), [setCaption, caption]);
}

import { useContext, useEffect } from "react";
import { GuardContext, OverlayContext, type Overlays } from "./controller";

export type { Overlays };

/** Opens sheets, menus, dialogs and toasts. */
export const useOverlays = () => useContext(OverlayContext)!;

/** While a sheet's form holds typed text, dismissing the sheet asks first. */
export function useDismissGuard(hasTyping: boolean) {
  const guard = useContext(GuardContext);
  useEffect(() => guard(hasTyping), [guard, hasTyping]);
}

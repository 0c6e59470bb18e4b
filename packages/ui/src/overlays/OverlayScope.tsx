import { useContext, useLayoutEffect, useState, type ReactNode } from "react";
import { createOverlayScope, LayersContext, OverlayContext } from "./controller";

/** Around a screen, so that its sheets and questions go when it does. */
export function OverlayScope({ children }: { children: ReactNode }) {
  const layers = useContext(LayersContext)!;
  const [scope] = useState(() => createOverlayScope(layers));
  useLayoutEffect(() => {
    scope.setPresent(true);
    return () => scope.setPresent(false);
  }, [scope]);
  return <OverlayContext value={scope.overlays}>{children}</OverlayContext>;
}

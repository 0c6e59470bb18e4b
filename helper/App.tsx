import { OverlayHost } from "@desktally/ui/OverlayHost";
import { Shell } from "@desktally/ui/Shell";
import { useEffect, useState } from "react";
import { VisitContext } from "./src/hooks/useVisit";
import { Navigator } from "./src/navigation/Navigator";
import { createVisit } from "./src/state/visit";
import type { Device } from "./src/types/device";

export function App({ device }: { device: Device }) {
  const [visit] = useState(() => createVisit(device));
  useEffect(() => visit.start(), [visit]);
  return (
    <Shell>
      <VisitContext value={visit}>
        <OverlayHost>
          <Navigator />
        </OverlayHost>
      </VisitContext>
    </Shell>
  );
}

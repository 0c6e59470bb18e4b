import { OverlayHost } from "@desktally/ui/overlays/OverlayHost";
import { Shell } from "@desktally/ui/layout/Shell";
import { useEffect, useState } from "react";
import { SessionContext } from "./src/hooks/useSession";
import { Navigator } from "./src/navigation/Navigator";
import { createSession } from "./src/state/session";
import type { Device } from "./src/types/device";

export function App({ device }: { device: Device }) {
  const [session] = useState(() => createSession(device));
  useEffect(() => session.start(), [session]);
  return (
    <Shell>
      <SessionContext value={session}>
        <OverlayHost>
          <Navigator />
        </OverlayHost>
      </SessionContext>
    </Shell>
  );
}

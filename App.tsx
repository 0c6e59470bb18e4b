import { causeOf } from "@desktally/core/errors";
import { Loading } from "@desktally/ui/display/Empty";
import { Failure } from "@desktally/ui/display/Failure";
import { Header } from "@desktally/ui/layout/Header";
import { OverlayHost } from "@desktally/ui/overlays/OverlayHost";
import { Screen } from "@desktally/ui/layout/Screen";
import { Shell } from "@desktally/ui/layout/Shell";
import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ServicesContext } from "./src/hooks/useServices";
import { Navigator } from "./src/navigation/Navigator";
import { createQueryClient } from "./src/state/queryClient";
import { openServices } from "./src/state/services";
import type { Device } from "./src/types/device";

export function App({ device }: { device: Device }) {
  const [queries] = useState(createQueryClient);
  const opening = { queryKey: ["services"], queryFn: () => openServices(device, queries) };
  const { data: services, isError, error, refetch } = useQuery(opening, queries);
  useEffect(() => services?.start(), [services]);

  return (
    <Shell>
      {services ? (
        <ServicesContext value={services}>
          <QueryClientProvider client={queries}>
            <OverlayHost>
              <Navigator />
            </OverlayHost>
          </QueryClientProvider>
        </ServicesContext>
      ) : (
        <Screen header={isError && <Header brand title="DeskTally" />}>
          {isError ? (
            <Failure
              title="Could not open your records"
              line={`Nothing has been deleted.\n\n${causeOf(error)}`}
              onRetry={refetch}
            />
          ) : (
            <Loading />
          )}
        </Screen>
      )}
    </Shell>
  );
}

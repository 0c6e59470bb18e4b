import { causeOf } from "@desktally/core/errors";
import { Loading } from "@desktally/ui/Empty";
import { Failure } from "@desktally/ui/Failure";
import { Header } from "@desktally/ui/Header";
import { OverlayHost } from "@desktally/ui/OverlayHost";
import { Screen } from "@desktally/ui/Screen";
import { Shell } from "@desktally/ui/Shell";
import { useLoad } from "@desktally/ui/useLoad";
import { useCallback, useEffect } from "react";
import { TeacherContext } from "./src/hooks/useTeacher";
import { Navigator } from "./src/navigation/Navigator";
import { openTeacher } from "./src/state/teacher";
import type { Device } from "./src/types/device";

export function App({ device }: { device: Device }) {
  const {
    data: teacher,
    failed,
    error,
    retry,
  } = useLoad(useCallback(() => openTeacher(device), [device]));
  useEffect(() => teacher?.start(), [teacher]);

  return (
    <Shell>
      {teacher ? (
        <TeacherContext value={teacher}>
          <OverlayHost>
            <Navigator />
          </OverlayHost>
        </TeacherContext>
      ) : (
        <Screen header={failed && <Header brand title="DeskTally" />}>
          {failed ? (
            <Failure
              title="Could not open your records"
              line={`Nothing has been deleted.\n\n${causeOf(error)}`}
              onRetry={retry}
            />
          ) : (
            <Loading />
          )}
        </Screen>
      )}
    </Shell>
  );
}

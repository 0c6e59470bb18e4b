import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { useHelperSession, useServices } from "../../hooks/useServices";
import { isLive } from "../../state/session";
import type { RouteProps } from "../../types/routes";
import { LiveSession } from "./components/LiveSession";
import { SessionSetup } from "./components/SessionSetup";

export function HelperSession({ navigation, route }: RouteProps<"HelperSession">) {
  const { pairing } = useServices();
  const session = useHelperSession();
  // A session that had ended before this screen opened is no news.
  const [endedEarlierId] = useState(session && !isLive(session) ? session.id : null);
  const header = <Header title="Helper session" onBack={navigation.goBack} />;

  if (session?.submission) {
    return (
      <Screen
        header={header}
        footer={<Button label="Review" onPress={() => navigation.replace("Review")} />}
      >
        <Empty
          icon="clipboard-outline"
          title="A count is waiting"
          line="Confirm or discard it before you start another session."
        />
      </Screen>
    );
  }
  if (pairing && session && isLive(session))
    return (
      <LiveSession pairing={pairing} session={session} openedFromClassId={route.params.classId} />
    );
  const ended = session && session.id !== endedEarlierId ? session : null;
  const wanted = ended?.slot.classId === route.params.classId ? ended.slot : route.params;
  return <SessionSetup header={header} wanted={wanted} ended={ended} />;
}

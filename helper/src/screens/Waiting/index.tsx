import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { Text } from "@desktally/ui/display/Text";
import { LinkStatus } from "../../components/LinkStatus";
import { useSystemBack } from "../../hooks/useSystemBack";
import { useSession } from "../../hooks/useSession";

export function Waiting({ safetyCode }: { safetyCode: string | null }) {
  const { leave } = useSession();
  useSystemBack(leave);
  return (
    <Screen
      header={<Header brand title="DeskTally Helper" />}
      footer={<Button look="dashed" label="Cancel" onPress={leave} />}
    >
      <Empty
        icon="hourglass-outline"
        title="Waiting for teacher approval"
        line={
          safetyCode
            ? "Show your teacher this safety code. Their screen must show the same."
            : "Your teacher needs to have DeskTally open."
        }
      >
        {safetyCode && <Text kind="code">{safetyCode}</Text>}
      </Empty>
      <LinkStatus />
    </Screen>
  );
}

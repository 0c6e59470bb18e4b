import { Button } from "@desktally/ui/controls/Button";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useSession } from "../../../hooks/useSession";
import { useSystemBack } from "../../../hooks/useSystemBack";

const QUESTION = {
  title: "Disconnect before it has arrived?",
  message: "Your teacher’s app has not answered, so it may not have your count.",
  verb: "Disconnect anyway",
  cancel: "Keep waiting",
};

export function DisconnectEarly() {
  const { leave } = useSession();
  const { confirmLoss } = useOverlays();

  async function disconnect() {
    if (await confirmLoss(QUESTION)) leave();
  }

  useSystemBack(disconnect);
  return <Button look="dashed" label="Disconnect" onPress={disconnect} />;
}

import { Group } from "@desktally/ui/display/Card";
import { Row } from "@desktally/ui/controls/Row";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useOwnKeySheet } from "../../../components/OwnKeySheet";
import { useRecoveryKeySheet } from "../../../components/RecoveryKeySheet";
import { useAttempt } from "../../../hooks/useAttempt";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Sync } from "../../../state/sync/sync";

export function CloudCopy({ sync }: { sync: Sync }) {
  const { confirmLoss, tell, toast } = useOverlays();
  const attempt = useAttempt();
  const showKey = useOwnKeySheet(sync);
  const askForKey = useRecoveryKeySheet();
  const hasCopy = useSyncState().outcome?.is !== "off";

  async function deleteCopy() {
    const answer = await confirmLoss({
      title: "Delete the cloud copy?",
      message:
        "Everything in it is fetched first, and stays on this device. The server’s copy is then erased, your recovery key stops working, and sync is off until you start it again.",
      verb: "Delete cloud copy",
    });
    if (!answer) return;
    if (await sync.deleteCloudCopy()) return toast("Cloud copy deleted");
    await tell(
      "The deletion is not confirmed yet",
      "The server did not say whether it erased the copy. DeskTally goes on asking, and Settings shows when it is done.",
    );
  }

  return (
    <Group>
      {hasCopy && (
        <Row
          chevron
          icon="key-outline"
          title="Show recovery key"
          detail="Brings your records to a new phone"
          onPress={showKey}
        />
      )}
      <Row
        chevron
        icon="cloud-download-outline"
        title="Use a recovery key"
        detail="Restore records from another device"
        onPress={() => askForKey(sync)}
      />
      {hasCopy && (
        <Row
          chevron
          icon="trash-outline"
          tone="danger"
          title="Delete the cloud copy"
          detail="Keeps everything on this device"
          onPress={() => attempt(deleteCopy, "Could not delete the cloud copy")}
        />
      )}
    </Group>
  );
}

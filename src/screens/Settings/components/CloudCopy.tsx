import { formatRecoveryKey } from "@desktally/core/sync/token";
import { Button } from "@desktally/ui/Button";
import { Group } from "@desktally/ui/Card";
import { Row } from "@desktally/ui/Row";
import { Text } from "@desktally/ui/Text";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useRecoveryKeySheet } from "../../../components/RecoveryKeySheet";
import { useAttempt } from "../../../hooks/useAttempt";
import { useCopy } from "../../../hooks/useCopy";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Sync } from "../../../state/sync";

export function CloudCopy({ sync }: { sync: Sync }) {
  const { confirmLoss, sheet, toast } = useOverlays();
  const attempt = useAttempt();
  const copy = useCopy();
  const askForKey = useRecoveryKeySheet();
  const hasCopy = useSyncState().outcome?.is !== "off";

  async function showKey() {
    const token = await sync.token();
    if (!token) throw new Error("This device has no key yet.");
    const key = formatRecoveryKey(token);
    const wanted = await sheet<true>("Your recovery key", (close) => (
      <>
        <Text selectable kind="title" centred>
          {key.replace(/.{20}/, "$&\n")}
        </Text>
        <Text tone="muted">
          Keep it somewhere other than this phone. Anyone who has it can read and change your
          records, and nobody can replace it if it is lost.
        </Text>
        <Button icon="copy-outline" label="Copy" onPress={() => close(true)} />
      </>
    ));
    if (wanted) await copy(key);
  }

  async function deleteCopy() {
    const answer = await confirmLoss({
      title: "Delete the cloud copy?",
      message:
        "Everything stays on this device. The server’s copy is erased, your recovery key stops working, and sync is off until you start it again.",
      verb: "Delete cloud copy",
    });
    if (!answer) return;
    await sync.deleteCloudCopy();
    toast("Cloud copy deleted");
  }

  return (
    <Group>
      {hasCopy && (
        <Row
          chevron
          icon="key-outline"
          title="Show recovery key"
          detail="Brings your records to a new phone"
          onPress={() => attempt(showKey, "Could not show the key")}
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

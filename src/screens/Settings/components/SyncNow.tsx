import { Button } from "@desktally/ui/controls/Button";
import { useSyncNow } from "../../../components/useSyncNow";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Sync } from "../../../state/sync/sync";

export function SyncNow({ sync }: { sync: Sync }) {
  const { progress, activity } = useSyncState();
  return (
    <Button
      icon="sync-outline"
      label="Sync now"
      busy={!!(progress ?? activity)}
      onPress={useSyncNow(sync)}
    />
  );
}

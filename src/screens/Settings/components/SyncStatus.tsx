import { describeMoment } from "@desktally/core/days";
import { counted } from "@desktally/core/phrases";
import { Group } from "@desktally/ui/Card";
import { Row } from "@desktally/ui/Row";
import type { ComponentProps } from "react";
import type { Db } from "../../../db/database";
import { getSetting } from "../../../db/settings";
import { countUnsynced } from "../../../db/sync/outbox";
import { useRead } from "../../../hooks/useRead";
import { useSyncState } from "../../../hooks/useSyncState";
import { useToday } from "../../../hooks/useTeacher";

const OFF_BECAUSE = {
  noServer: "This build has no https server address.",
  noAccount: "The server has not been reached yet. Sync starts by itself once it is.",
  refused: "The server no longer knows this device’s key. Tap Sync now to choose how to go on.",
  keyLost: "This device can no longer read its key. Tap Sync now to choose how to go on.",
  stopped: "You deleted the cloud copy. Tap Sync now to start again.",
};

function statusRow({
  outcome,
  progress,
}: ReturnType<typeof useSyncState>): ComponentProps<typeof Row> {
  if (progress || !outcome) {
    return {
      icon: "sync-outline",
      title: "Syncing…",
      detail: `${progress?.sent ?? 0} sent · ${progress?.received ?? 0} received`,
    };
  }
  switch (outcome.is) {
    case "synced":
      return {
        icon: "cloud-done-outline",
        tone: "success",
        title: "Up to date",
        detail: "Your records have a cloud copy.",
      };
    case "offline":
      return {
        icon: "cloud-offline-outline",
        tone: "warning",
        title: "Waiting for a connection",
        detail: "Changes are safe here, and sync by themselves.",
      };
    case "error":
      return {
        icon: "alert-circle-outline",
        tone: "danger",
        title: "Sync failed and will be retried",
        detail: outcome.reason,
      };
    case "off":
      return {
        icon: "cloud-offline-outline",
        tone: "muted",
        title: "Sync off – data kept on this device only",
        detail: OFF_BECAUSE[outcome.reason],
      };
  }
}

const readFigures = async (db: Db) => ({
  waiting: await countUnsynced(db),
  lastSyncAt: await getSetting(db, "lastSyncAt"),
});

export function SyncStatus() {
  const state = useSyncState();
  const today = useToday();
  const figures = useRead(readFigures).data;
  return (
    <Group>
      <Row {...statusRow(state)} />
      {figures && state.outcome?.is !== "off" && (
        <Row
          icon="time-outline"
          title={
            figures.waiting > 0
              ? `${counted(figures.waiting, "change")} waiting`
              : "No changes waiting"
          }
          detail={`Last sync: ${figures.lastSyncAt ? describeMoment(figures.lastSyncAt, today) : "never"}`}
        />
      )}
    </Group>
  );
}

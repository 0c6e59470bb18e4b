import { describeMoment } from "@desktally/core/days";
import { counted } from "@desktally/core/phrases";
import { Group } from "@desktally/ui/display/Card";
import { Row } from "@desktally/ui/controls/Row";
import type { ComponentProps } from "react";
import { useSyncSummary } from "../../../hooks/queries";
import { useToday } from "../../../hooks/useServices";
import { useSyncState } from "../../../hooks/useSyncState";
import { explainError } from "../../../wording/errors";

const OFF_BECAUSE = {
  noServer: "This copy of DeskTally was set up without a server.",
  noAccount: "The server has not been reached yet. Sync starts by itself once it is.",
  refused: "The server no longer knows this device’s key. Tap Sync now to choose how to go on.",
  keyLost: "This device does not have your recovery key. Tap Sync now to choose how to go on.",
  deleting:
    "The server has yet to confirm that it deleted the cloud copy. DeskTally goes on asking.",
  stopped: "You deleted the cloud copy. Tap Sync now to start again.",
};

const ACTIVITIES = {
  starting: "Starting a cloud copy…",
  joining: "Joining the cloud copy…",
  deleting: "Deleting the cloud copy…",
};

function useStatus(): ComponentProps<typeof Row> {
  const { outcome, progress, activity } = useSyncState();
  const summary = useSyncSummary().data;
  const today = useToday();

  const working = {
    icon: "sync-outline",
    title: activity ? ACTIVITIES[activity] : "Syncing…",
    detail: `${progress?.sent ?? 0} sent · ${progress?.received ?? 0} received`,
  } as const;
  if (activity || progress || !outcome) return working;
  if (outcome.is === "off") {
    const title = "Sync off – data kept on this device only";
    return {
      icon: "cloud-offline-outline",
      tone: "muted",
      title,
      detail: OFF_BECAUSE[outcome.reason],
    };
  }
  if (!summary) return working;

  const { waiting, lastSyncAt, restoring } = summary;
  const figures =
    `${waiting > 0 ? counted(waiting, "change") : "No changes"} waiting\n` +
    `Last sync: ${lastSyncAt ? describeMoment(lastSyncAt, today) : "never"}`;
  if (outcome.is === "error") {
    const detail = `${explainError(outcome.error)}\n${figures}`;
    return {
      icon: "alert-circle-outline",
      tone: "danger",
      title: "Sync failed and will be retried",
      detail,
    };
  }
  if (outcome.is === "offline")
    return {
      icon: "cloud-offline-outline",
      tone: "warning",
      title: "Waiting for a connection",
      detail: figures,
    };
  if (waiting > 0 || restoring) return working;
  return { icon: "cloud-done-outline", tone: "success", title: "Up to date", detail: figures };
}

export function SyncStatus() {
  return (
    <Group>
      <Row {...useStatus()} />
    </Group>
  );
}

import { dayOf, formatDay } from "@desktally/core/days";
import { counted } from "@desktally/core/phrases";
import { Banner } from "@desktally/ui/display/Banner";
import { useOwnKeySheet } from "../../../components/OwnKeySheet";
import { useRecoveryKeySheet } from "../../../components/RecoveryKeySheet";
import { useSyncNow } from "../../../components/useSyncNow";
import { useSyncSummary } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import { useSyncState } from "../../../hooks/useSyncState";
import type { Sync } from "../../../state/sync/sync";
import { problemOf } from "../../../types/errors";
import { explainError } from "../../../wording/errors";

const THREE_DAYS = 3 * 24 * 3_600_000;
const ONLY_HERE = "What you save is on this device only.";

/** The one thing about the cloud copy that the teacher should act on, if there is any. */
export function SyncAdvice({ sync }: { sync: Sync }) {
  const { outcome, endedAt } = useSyncState();
  const summary = useSyncSummary().data;
  const attempt = useAttempt();
  const askForKey = useRecoveryKeySheet();
  const showKey = useOwnKeySheet(sync);
  const syncNow = useSyncNow(sync);

  const off = outcome?.is === "off" ? outcome.reason : null;
  const error = outcome?.is === "error" ? outcome.error : null;
  const turnOn = { label: "Turn sync on", onPress: syncNow };
  const icon = "cloud-offline-outline";
  if (!summary || off === "stopped" || off === "deleting") return null;

  if (off === "refused") {
    const text = `Sync has stopped, because the server no longer knows this device’s key. ${ONLY_HERE}`;
    return <Banner icon={icon} text={text} actions={[turnOn]} />;
  }
  if (off === "keyLost") {
    const text = `Sync has stopped, because this device does not have your recovery key. ${ONLY_HERE}`;
    const enterKey = { label: "Use a recovery key", onPress: () => askForKey(sync) };
    return <Banner icon={icon} text={text} actions={[turnOn, enterKey]} />;
  }
  if (problemOf(error) === "appOutdated" || problemOf(error) === "serverOutdated")
    return <Banner icon={icon} text={`Sync has stopped. ${explainError(error)}`} />;

  const { waiting, waitingSince } = summary;
  if (waitingSince !== null && endedAt - waitingSince >= THREE_DAYS) {
    const why = error ? explainError(error) : "The server cannot be reached.";
    const since = formatDay(dayOf(new Date(waitingSince)), "heading");
    const text = `Sync has not worked since ${since}, with ${counted(waiting, "change")} waiting. ${why}`;
    return <Banner icon={icon} text={text} actions={[{ label: "Sync now", onPress: syncNow }]} />;
  }

  if (!summary.isKeyAdviceDue) return null;
  const dismiss = () => attempt(sync.noteKeyAdvised);
  return (
    <Banner
      tone="primary"
      icon="key-outline"
      text="Your records have a cloud copy. Keep your recovery key somewhere safe: it brings them back on a new phone."
      actions={[
        { label: "Got it", onPress: dismiss },
        { label: "Show recovery key", onPress: () => dismiss().then(showKey) },
      ]}
    />
  );
}

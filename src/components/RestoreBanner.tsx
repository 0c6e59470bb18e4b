import { Banner } from "@desktally/ui/display/Banner";
import { useSyncSummary } from "../hooks/queries";
import { useSyncState } from "../hooks/useSyncState";

/** Says that records are missing, for as long as the cloud copy has not been fetched in full. */
export function RestoreBanner() {
  const { progress, outcome } = useSyncState();
  if (!useSyncSummary().data?.restoring) return null;

  let next = "It goes on by itself once the server answers.";
  if (outcome?.is === "off") next = "It goes on once sync is on again.";
  if (progress) next = `${progress.received} received so far.`;
  return (
    <Banner
      tone={progress ? "primary" : "warning"}
      icon="cloud-download-outline"
      text={`The restore is not finished, so some records may be missing. ${next}`}
    />
  );
}

import { Banner } from "@desktally/ui/Banner";
import { Button } from "@desktally/ui/Button";
import { useNavigation } from "@react-navigation/native";
import type { Db, Work } from "../../../db/database";
import { getSetting, putSettings } from "../../../db/settings";
import { dismissNotices, listNotices } from "../../../db/sync/notices";
import { hasSyncedRecord } from "../../../db/sync/outbox";
import { useAttempt } from "../../../hooks/useAttempt";
import { useRead } from "../../../hooks/useRead";
import { useSyncState } from "../../../hooks/useSyncState";
import { useTeacher } from "../../../hooks/useTeacher";
import type { Navigation } from "../../../types/routes";

const NOTICES_SHOWN = 3;
/** An everyday sync is over before a banner could be read. */
const LONG_RESTORE = 100;

function useQuietWrite() {
  const { markbook } = useTeacher();
  const attempt = useAttempt();
  return (work: Work<void>, notice?: number) =>
    attempt(() => markbook.absorb(work), "Could not save", notice);
}

/** A restore's progress, and the notices that sync has left. */
export function SyncNews() {
  const write = useQuietWrite();
  const notices = useRead(listNotices).data ?? [];
  const received = useSyncState().progress?.received ?? 0;
  return (
    <>
      {received >= LONG_RESTORE && (
        <Banner
          tone="primary"
          icon="cloud-download-outline"
          text={`Syncing your records: ${received} received so far`}
        />
      )}
      {notices.slice(0, NOTICES_SHOWN).map(({ id, text }) => (
        <Banner
          key={id}
          text={text}
          actions={[{ label: "Dismiss", onPress: () => write((db) => dismissNotices(db, id), id) }]}
        />
      ))}
      {notices.length > NOTICES_SHOWN && (
        <Button
          look="bare"
          label={`Dismiss all ${notices.length} notices`}
          onPress={() => write(dismissNotices)}
        />
      )}
    </>
  );
}

const isAdviceDue = async (db: Db) => !(await getSetting(db, "keyAdvised")) && hasSyncedRecord(db);

export function KeyAdvice() {
  const navigation = useNavigation<Navigation>();
  const write = useQuietWrite();
  if (!useRead(isAdviceDue).data) return null;
  const done = () => write((db) => putSettings(db, { keyAdvised: true }));
  return (
    <Banner
      tone="primary"
      icon="key-outline"
      text="Your records have a cloud copy. Keep your recovery key somewhere safe: only it brings them back on a new phone."
      actions={[
        { label: "Got it", onPress: done },
        {
          label: "Open Settings",
          onPress: () => done().then(() => navigation.navigate("Settings")),
        },
      ]}
    />
  );
}

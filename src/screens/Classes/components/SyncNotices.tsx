import { counted } from "@desktally/core/phrases";
import { Banner } from "@desktally/ui/display/Banner";
import { Button } from "@desktally/ui/controls/Button";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useNotices } from "../../../hooks/queries";
import { useAttempt } from "../../../hooks/useAttempt";
import type { Sync } from "../../../state/sync/sync";
import type { Notice } from "../../../types/notices";
import type { Navigation } from "../../../types/routes";
import { describeNotice } from "../../../wording/notices";

const SHOWN_AT_FIRST = 3;

/** What sync has left for the teacher. Each notice is dismissed by itself, so that none goes unread. */
export function SyncNotices({ sync }: { sync: Sync }) {
  const navigation = useNavigation<Navigation>();
  const attempt = useAttempt();
  const notices = useNotices().data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? notices : notices.slice(0, SHOWN_AT_FIRST);

  function actionsFor({ id, facts }: Notice) {
    const dismiss = {
      label: "Dismiss",
      onPress: () => attempt(() => sync.dismissNotice(id), "Could not save", id),
    };
    if (!("slot" in facts) || ("kept" in facts && facts.kept === null)) return [dismiss];
    return [
      { label: "Open the record", onPress: () => navigation.navigate("Check", facts.slot) },
      dismiss,
    ];
  }

  return (
    <>
      {shown.map((notice) => (
        <Banner key={notice.id} text={describeNotice(notice.facts)} actions={actionsFor(notice)} />
      ))}
      {shown.length < notices.length && (
        <Button
          look="bare"
          label={`Show ${counted(notices.length - shown.length, "more notice")}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

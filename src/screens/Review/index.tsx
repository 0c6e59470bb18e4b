import { dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/Button";
import { Empty } from "@desktally/ui/Empty";
import { Header } from "@desktally/ui/Header";
import { Screen } from "@desktally/ui/Screen";
import { useLoad } from "@desktally/ui/useLoad";
import { useOverlays } from "@desktally/ui/useOverlays";
import { useCallback, useState } from "react";
import { Unread } from "../../components/Unread";
import { findRecord } from "../../db/records";
import { useAttempt } from "../../hooks/useAttempt";
import { usePlace } from "../../hooks/useClasses";
import { useTeacher } from "../../hooks/useTeacher";
import type { RouteProps } from "../../types/routes";
import { Comparison } from "./components/Comparison";

export function Review({ navigation }: RouteProps<"Review">) {
  const { database, session } = useTeacher();
  const { confirmLoss, toast } = useOverlays();
  const attempt = useAttempt();
  // Read once, so that the screen stays whole while it slides away after Confirm or Discard.
  const [{ slot, grant, submission }] = useState(() => session.store.getState().session!);
  const place = usePlace(slot);
  const existing = useLoad(
    useCallback(
      async () => (await database.read((db) => findRecord(db, slot)))?.seats ?? null,
      [database, slot],
    ),
  );

  async function discard() {
    const message = "No record is saved, and the helper cannot submit again.";
    if (
      !(await confirmLoss({
        title: "Discard this count?",
        message,
        verb: "Discard count",
      }))
    )
      return;
    await session.discard();
    toast("Count discarded");
    navigation.goBack();
  }
  const discardButton = (
    <Button
      grow
      look="dashed"
      tone="danger"
      label="Discard"
      onPress={() => attempt(discard, "Could not discard")}
    />
  );

  if (place && submission && existing.data !== undefined) {
    return (
      <Comparison
        place={place}
        date={slot.date}
        submission={submission}
        savedAtFirst={existing.data}
        discardButton={discardButton}
      />
    );
  }
  return (
    <Screen
      header={<Header title="Review helper result" onBack={navigation.goBack} />}
      footer={discardButton}
    >
      {place ? (
        <Unread reading={existing} />
      ) : (
        <Empty
          icon="trash-outline"
          title={`${dotted(grant.className, grant.subject)} has been deleted`}
          line="The helper’s count has no class and subject to be saved under."
        />
      )}
    </Screen>
  );
}

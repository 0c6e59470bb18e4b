import { titleOf } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useState } from "react";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { useRecords } from "../../hooks/queries";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useAttempt } from "../../hooks/useAttempt";
import { useSlotDetails } from "../../hooks/useClasses";
import { useServices } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { Comparison } from "./components/Comparison";

export function Review({ navigation }: RouteProps<"Review">) {
  const { session } = useServices();
  const { confirmLoss, toast } = useOverlays();
  const attempt = useAttempt();
  // Read once, so that the screen stays whole while it slides away after Confirm or Discard.
  const [{ slot, grant, submission }] = useState(() => session.store.getState().session!);
  const details = useSlotDetails(slot);
  const existing = useRecords({ ...slot, range: { start: slot.date, end: slot.date } });

  const saved = existing.data?.[0]?.seats ?? null;
  useArchivedCaption(details?.classRoom);

  async function discard() {
    const outcome = saved ? "The saved record stays as it is" : "No record is saved";
    const message = `${outcome}, and the helper cannot submit again.`;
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
    if (navigation.isFocused()) navigation.goBack();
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

  if (details && submission && existing.data !== undefined) {
    return (
      <Comparison
        details={details}
        date={slot.date}
        submission={submission}
        saved={saved}
        discardButton={discardButton}
      />
    );
  }
  return (
    <Screen
      header={<Header title="Review helper result" onBack={navigation.goBack} />}
      footer={discardButton}
    >
      {details ? (
        <LoadingOrFailed query={existing} />
      ) : (
        <Empty
          icon="trash-outline"
          title={`${titleOf(grant.className, grant.subject)} has been deleted`}
          line="The helper’s count has no class and subject to be saved under."
        />
      )}
    </Screen>
  );
}

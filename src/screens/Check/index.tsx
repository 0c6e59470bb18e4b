import type { Slot } from "@desktally/core/entities";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { Deleted } from "../../components/Deleted";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { useOpenCheck } from "../../hooks/queries";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useSlotDetails, type SlotDetails } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { OpenedCheck } from "./components/OpenedCheck";

export function Check({ navigation, route: { params: slot } }: RouteProps<"Check">) {
  const details = useSlotDetails(slot);
  useArchivedCaption(details?.classRoom);
  if (!details) return <Deleted what="class or subject" />;
  return <OpeningCheck slot={slot} details={details} onBack={navigation.goBack} />;
}

function OpeningCheck({
  slot,
  details,
  onBack,
}: {
  slot: Slot;
  details: SlotDetails;
  onBack: () => void;
}) {
  const opening = useOpenCheck(slot, details.classRoom);
  if (opening.data) return <OpenedCheck check={opening.data} details={details} date={slot.date} />;
  return (
    <Screen header={<Header title={details.title} onBack={onBack} />}>
      <LoadingOrFailed query={opening} />
    </Screen>
  );
}

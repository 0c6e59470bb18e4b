import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { Deleted } from "../../components/Deleted";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { useOpenCheck } from "../../hooks/queries";
import { useSlotDetails } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { OpenedCheck } from "./components/OpenedCheck";

export function Check({ navigation, route: { params: slot } }: RouteProps<"Check">) {
  const details = useSlotDetails(slot);
  const opening = useOpenCheck(slot);

  if (!details) return <Deleted what="class or subject" />;
  if (opening.data) return <OpenedCheck check={opening.data} details={details} date={slot.date} />;
  return (
    <Screen header={<Header title={details.title} onBack={navigation.goBack} />}>
      <LoadingOrFailed query={opening} />
    </Screen>
  );
}

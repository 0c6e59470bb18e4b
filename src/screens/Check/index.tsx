import { Header } from "@desktally/ui/Header";
import { Screen } from "@desktally/ui/Screen";
import { useLoad } from "@desktally/ui/useLoad";
import { useCallback } from "react";
import { Deleted } from "../../components/Deleted";
import { Unread } from "../../components/Unread";
import { usePlace } from "../../hooks/useClasses";
import { useTeacher } from "../../hooks/useTeacher";
import { openCheck } from "../../state/check";
import type { RouteProps } from "../../types/routes";
import { CheckSheet } from "./components/CheckSheet";

export function Check({ navigation, route: { params: slot } }: RouteProps<"Check">) {
  const { database, markbook } = useTeacher();
  const place = usePlace(slot);
  const opening = useLoad(
    useCallback(() => openCheck(database, markbook, slot), [database, markbook, slot]),
  );

  if (!place) return <Deleted what="class or subject" />;
  if (opening.data) return <CheckSheet check={opening.data} place={place} date={slot.date} />;
  return (
    <Screen header={<Header title={place.title} onBack={navigation.goBack} />}>
      <Unread reading={opening} />
    </Screen>
  );
}

import { formatDay, lastDays } from "@desktally/core/days";
import { fullLabel } from "@desktally/core/labels";
import { countItems, describeOwed, OWED_DAYS } from "@desktally/core/owed";
import { counted, dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { ListTop, Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { Deleted } from "../../components/Deleted";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useClass, useClasses, type ShownClass } from "../../hooks/useClasses";
import { useCopy } from "../../hooks/useCopy";
import { useToday } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { OwedList } from "./components/OwedList";
import { PeriodChoice } from "./components/PeriodChoice";
import { useOwed } from "./functions/useOwed";

export function StillOwed({ navigation, route }: RouteProps<"StillOwed">) {
  const { classRoom } = useClass(route.params.classId);
  if (!classRoom) return <Deleted what="class" />;
  return <OwedInClass classRoom={classRoom} onBack={navigation.goBack} />;
}

function OwedInClass({ classRoom, onBack }: { classRoom: ShownClass; onBack: () => void }) {
  const { subjects } = useClasses();
  const today = useToday();
  const copy = useCopy();
  const [days, setDays] = useState(OWED_DAYS);
  const { query, lists, setHandedIn } = useOwed(classRoom, today, days);
  const owed = lists?.owed ?? [];

  const summary = `${counted(countItems(owed), "item")}, ${counted(owed.length, "seat")}`;
  const subtitle = dotted(
    fullLabel(classRoom),
    lists && (owed.length > 0 ? summary : "nothing owed"),
  );

  function copyList() {
    const start = days > 1 ? `${formatDay(lastDays(days, today).start, "dayAndMonth")} to ` : "";
    const heading = dotted(classRoom.label, "Still owed", start + formatDay(today));
    return copy([heading, ...owed.map((items) => describeOwed(items, subjects))].join("\n"));
  }

  return (
    <Screen
      list
      header={<Header title="Still owed" subtitle={subtitle} onBack={onBack} />}
      footer={
        <Button
          icon="copy-outline"
          label="Copy the list"
          disabled={owed.length === 0}
          onPress={copyList}
        />
      }
    >
      <ListTop>
        <RestoreBanner />
        <PeriodChoice classRoom={classRoom} today={today} value={days} onChange={setDays} />
      </ListTop>
      {lists ? (
        <OwedList
          key={days}
          classId={classRoom.id}
          rows={lists.rows}
          today={today}
          setHandedIn={setHandedIn}
        />
      ) : (
        <LoadingOrFailed padded query={query} />
      )}
    </Screen>
  );
}

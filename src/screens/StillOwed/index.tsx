import { formatDay, lastDays } from "@desktally/core/days";
import { fullLabel } from "@desktally/core/labels";
import { countItems, describeOwed, listBySeat, OWED_DAYS } from "@desktally/core/owed";
import { counted, dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Header } from "@desktally/ui/layout/Header";
import { ListTop, Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { Deleted } from "../../components/Deleted";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useAttempt } from "../../hooks/useAttempt";
import { useClass, useClasses, type ShownClass } from "../../hooks/useClasses";
import { useCopy } from "../../hooks/useCopy";
import { useServices, useToday } from "../../hooks/useServices";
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
  const { records } = useServices();
  const attempt = useAttempt();
  const copy = useCopy();
  const [days, setDays] = useState(OWED_DAYS);
  const { query, lists, setHandedIn } = useOwed(classRoom, today, days);
  const owed = lists?.owed ?? [];

  const summary = `${counted(countItems(owed), "item")}, ${counted(owed.length, "seat")}`;
  const subtitle = dotted(
    fullLabel(classRoom),
    lists && (owed.length > 0 ? summary : "nothing owed"),
  );

  async function copyList() {
    const range = lastDays(days, today);
    // Read anew, so that the list names nobody whose hand-in is still being stored.
    const stored = await records.list({ classId: classRoom.id, range });
    const lines = listBySeat(classRoom, subjects, stored).map((items) =>
      describeOwed(items, subjects),
    );
    const start = days > 1 ? `${formatDay(range.start, "dayAndMonth")} to ` : "";
    const heading = dotted(classRoom.label, "Still owed", start + formatDay(today));
    await copy([heading, ...lines].join("\n"));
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
          onPress={() => attempt(copyList, "Could not copy")}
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

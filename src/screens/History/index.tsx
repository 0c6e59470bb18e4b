import { monthAround } from "@desktally/core/days";
import type { Grouping } from "@desktally/core/export/file-name";
import { fullLabel } from "@desktally/core/labels";
import { Chip } from "@desktally/ui/controls/Chip";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { ListTop, Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { MonthStepper } from "../../components/DayStepper";
import { Deleted } from "../../components/Deleted";
import { GroupingChoice } from "../../components/GroupingChoice";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { SubjectChoices } from "../../components/SubjectChoices";
import { useRecords, type RecordFilter } from "../../hooks/queries";
import { useArchivedCaption } from "../../hooks/useArchivedCaption";
import { useClass } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { DayList } from "./components/DayList";
import { SeatList } from "./components/SeatList";

export function History({ navigation, route: { params } }: RouteProps<"History">) {
  const { classId } = params;
  const { classRoom, subjects } = useClass(classId);
  useArchivedCaption(classRoom);
  const [grouping, setGrouping] = useState<Grouping>("day");
  const [month, setMonth] = useState(params.month);
  const [chosenId, setChosenId] = useState<string | null>(null);
  if (!classRoom) return <Deleted what="class" />;

  const subjectId = subjects.find(({ id }) => id === chosenId)?.id ?? null;
  return (
    <Screen
      list
      header={
        <Header
          title="History"
          subtitle={fullLabel(classRoom)}
          onBack={navigation.goBack}
          right={
            <Chip
              icon="share-outline"
              label="Export"
              onPress={() => navigation.navigate("Export", { classId, month, subjectId })}
            />
          }
        />
      }
    >
      <ListTop>
        <RestoreBanner />
        <GroupingChoice label="View" value={grouping} onChange={setGrouping} />
        <MonthStepper value={month} onChange={setMonth} />
        {subjects.length > 1 && (
          <SubjectChoices
            withAll
            oneLine
            subjects={subjects}
            value={subjectId}
            onChange={setChosenId}
          />
        )}
      </ListTop>
      <Records grouping={grouping} filter={{ classId, subjectId, range: monthAround(month) }} />
    </Screen>
  );
}

function Records({ grouping, filter }: { grouping: Grouping; filter: Required<RecordFilter> }) {
  const records = useRecords(filter);
  if (!records.data) return <LoadingOrFailed padded query={records} />;
  if (records.data.length === 0)
    return (
      <Empty
        icon="calendar-clear-outline"
        title="No records this month"
        line="Save a check, or look in another month."
      />
    );
  const List = grouping === "day" ? DayList : SeatList;
  return <List records={records.data} filter={filter} />;
}

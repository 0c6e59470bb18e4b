import { monthAround } from "@desktally/core/days";
import { Chip } from "@desktally/ui/controls/Chip";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { bodyLayout, Screen } from "@desktally/ui/layout/Screen";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { MonthStepper } from "../../components/DayStepper";
import { Deleted } from "../../components/Deleted";
import { SubjectChoices } from "../../components/SubjectChoices";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useRecords, useRecordSyncStates } from "../../hooks/queries";
import { useClass } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";
import { RecordCard } from "./components/RecordCard";

export function History({ navigation, route: { params } }: RouteProps<"History">) {
  const { classId } = params;
  const { classRoom, subjects } = useClass(classId);
  const [month, setMonth] = useState(params.month);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const names = new Map(subjects.map(({ id, name }) => [id, name]));
  const subjectId = subjects.find(({ id }) => id === chosenId)?.id ?? null;
  const filter = { classId, subjectId, range: monthAround(month) };
  const reading = useRecords(filter);
  const syncStates = useRecordSyncStates(filter).data;
  if (!classRoom) return <Deleted what="class" />;

  return (
    <Screen
      list
      header={
        <Header
          title="History"
          subtitle={classRoom.name}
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
      <View style={styles.filters}>
        <RestoreBanner />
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
      </View>
      <FlatList
        data={reading.data}
        initialNumToRender={8}
        windowSize={5}
        contentContainerStyle={bodyLayout}
        renderItem={({ item }) => (
          <RecordCard
            record={item}
            syncState={syncStates?.[item.id] ?? "synced"}
            subjectName={names.get(item.subjectId) ?? ""}
          />
        )}
        ListEmptyComponent={
          reading.data ? (
            <Empty
              icon="calendar-clear-outline"
              title="No records this month"
              line="Save a check, or look in another month."
            />
          ) : (
            <LoadingOrFailed query={reading} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { ...bodyLayout, flexGrow: 0 } });

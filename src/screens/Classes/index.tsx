import { formatDay } from "@desktally/core/days";
import { isActive } from "@desktally/core/entities";
import { groupBy } from "@desktally/core/group-by";
import { dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Reveal } from "@desktally/ui/layout/Reveal";
import { Screen } from "@desktally/ui/layout/Screen";
import { useRecoveryKeySheet } from "../../components/RecoveryKeySheet";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useClasses } from "../../hooks/useClasses";
import { useHelperSession, useServices, useToday } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { ClassCard } from "./components/ClassCard";
import { ListActions, NewClassButton } from "./components/ListActions";
import { SessionNews } from "./components/SessionNews";
import { SyncAdvice } from "./components/SyncAdvice";
import { SyncNotices } from "./components/SyncNotices";
import { UnfinishedChecks } from "./components/UnfinishedChecks";
import { useRecentRecords } from "./functions/useRecentRecords";

export function Classes({ navigation, route }: RouteProps<"Classes">) {
  const today = useToday();
  const { sync, pairing } = useServices();
  const session = useHelperSession();
  const askForKey = useRecoveryKeySheet();
  const all = useClasses();
  const records = useRecentRecords(today);

  const classes = all.classes.filter(isActive);
  const archived = all.classes.length - classes.length;
  const subjectsOf = groupBy(all.subjects.filter(isActive), ({ classId }) => classId);
  const recordsOf = groupBy(records.data ?? [], ({ classId }) => classId);
  const checkedIds = new Set(
    records.data?.filter(({ date }) => date === today).map(({ subjectId }) => subjectId),
  );
  const checked = classes
    .flatMap(({ id }) => subjectsOf.get(id) ?? [])
    .filter(({ id }) => checkedIds.has(id)).length;
  const subtitle = dotted(formatDay(today, "heading"), checked > 0 && `${checked} checked`);

  return (
    <Screen
      header={
        <Header
          brand
          title="Your classes"
          subtitle={subtitle}
          right={
            <IconButton
              icon="settings-outline"
              label="Settings"
              onPress={() => navigation.navigate("Settings")}
            />
          }
        />
      }
      footer={classes.length === 0 && <NewClassButton look="filled" />}
    >
      {sync && (
        <>
          <RestoreBanner />
          <SyncAdvice sync={sync} />
          <SyncNotices sync={sync} />
        </>
      )}
      {pairing && session && <SessionNews pairing={pairing} session={session} />}
      <UnfinishedChecks />
      {classes.length === 0 ? (
        <Empty
          icon="grid-outline"
          title={archived > 0 ? "Add this year’s first class" : "Add your first class"}
          line="Give it a name and a number of seats. No student names are needed."
        >
          {sync && (
            <Button
              look="bare"
              icon="key-outline"
              label="Use a recovery key"
              onPress={() => askForKey(sync)}
            />
          )}
        </Empty>
      ) : records.data ? (
        classes.map((classRoom) => (
          <Reveal key={classRoom.id} when={classRoom.id === route.params?.savedId}>
            <ClassCard
              classRoom={classRoom}
              subjects={subjectsOf.get(classRoom.id) ?? []}
              records={recordsOf.get(classRoom.id) ?? []}
              today={today}
            />
          </Reveal>
        ))
      ) : (
        <LoadingOrFailed query={records} />
      )}
      {(records.data || records.failed) && (
        <ListActions active={classes.length} archived={archived} />
      )}
    </Screen>
  );
}

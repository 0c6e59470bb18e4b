import { formatDay } from "@desktally/core/days";
import { isActive } from "@desktally/core/entities";
import { groupBy } from "@desktally/core/group-by";
import { dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Screen } from "@desktally/ui/layout/Screen";
import { useRecoveryKeySheet } from "../../components/RecoveryKeySheet";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useClasses } from "../../hooks/useClasses";
import { useHelperSession, useServices, useToday } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { ClassList } from "./components/ClassList";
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
  const checkedIds = new Set(
    records.data?.filter(({ date }) => date === today).map(({ subjectId }) => subjectId),
  );
  const checked = classes
    .flatMap(({ id }) => subjectsOf.get(id) ?? [])
    .filter(({ id }) => checkedIds.has(id)).length;
  const subtitle = dotted(formatDay(today, "heading"), checked > 0 && `${checked} checked`);
  const actions = <ListActions active={classes.length} archived={archived} />;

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
      {classes.length === 0 && (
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
      )}
      {records.data && (
        <ClassList
          classes={classes}
          subjectsOf={subjectsOf}
          records={records.data}
          today={today}
          savedId={route.params?.savedId}
          footer={actions}
        />
      )}
      {!records.data && classes.length > 0 && <LoadingOrFailed query={records} />}
      {records.failed && actions}
    </Screen>
  );
}

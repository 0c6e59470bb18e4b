import { formatDay } from "@desktally/core/days";
import { isActive } from "@desktally/core/entities";
import { dotted } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Inline } from "@desktally/ui/layout/Layout";
import { Screen } from "@desktally/ui/layout/Screen";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useRecoveryKeySheet } from "../../components/RecoveryKeySheet";
import { ReorderList } from "../../components/ReorderList";
import { LoadingOrFailed } from "../../components/LoadingOrFailed";
import { RestoreBanner } from "../../components/RestoreBanner";
import { useDraftSlots, useRecords } from "../../hooks/queries";
import { useClasses } from "../../hooks/useClasses";
import { useServices, useToday } from "../../hooks/useServices";
import type { RouteProps } from "../../types/routes";
import { ClassCard } from "./components/ClassCard";
import { SessionNews } from "./components/SessionNews";
import { SyncAdvice } from "./components/SyncAdvice";
import { SyncNotices } from "./components/SyncNotices";
import { UnfinishedCheck } from "./components/UnfinishedCheck";

export function Classes({ navigation }: RouteProps<"Classes">) {
  const today = useToday();
  const { sheet } = useOverlays();
  const { sync, pairing } = useServices();
  const askForKey = useRecoveryKeySheet();
  const all = useClasses();
  const reading = useRecords({ range: { start: today, end: today } });
  const drafts = useDraftSlots().data;

  const classes = all.classes.filter(isActive);
  const archived = all.classes.length - classes.length;
  const due = all.subjects.filter(
    (subject) => isActive(subject) && classes.some(({ id }) => id === subject.classId),
  );
  const saved = new Map(reading.data?.map((record) => [record.subjectId, record.seats]));
  const checked = due.filter(({ id }) => saved.has(id)).length;
  const subtitle = dotted(
    formatDay(today, "heading"),
    reading.data && due.length > 0 && `${checked} of ${due.length} checked`,
  );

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
      footer={
        <Button
          icon="add"
          label="New class"
          look={classes.length > 0 ? "dashed" : "filled"}
          onPress={() => navigation.navigate("ClassEditor", {})}
        />
      }
    >
      {sync && (
        <>
          <RestoreBanner />
          <SyncAdvice sync={sync} />
          <SyncNotices sync={sync} />
        </>
      )}
      {pairing && <SessionNews pairing={pairing} />}
      {drafts?.map((draft) => (
        <UnfinishedCheck key={draft.id} draft={draft} />
      ))}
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
      ) : reading.data ? (
        classes.map((classRoom) => (
          <ClassCard
            key={classRoom.id}
            classRoom={classRoom}
            subjects={due.filter(({ classId }) => classId === classRoom.id)}
            saved={saved}
          />
        ))
      ) : (
        <LoadingOrFailed query={reading} />
      )}
      <Inline wrap>
        {classes.length > 1 && (
          <Button
            grow
            look="bare"
            tone="muted"
            icon="swap-vertical"
            label="Reorder"
            onPress={() => sheet("Reorder classes", () => <ReorderList />, { body: "rows" })}
          />
        )}
        {archived > 0 && (
          <Button
            grow
            look="bare"
            tone="muted"
            icon="archive-outline"
            label={`Archived (${archived})`}
            onPress={() => navigation.navigate("Archive")}
          />
        )}
      </Inline>
    </Screen>
  );
}

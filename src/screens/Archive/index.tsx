import { Group } from "@desktally/ui/display/Card";
import { Empty } from "@desktally/ui/display/Empty";
import { Header } from "@desktally/ui/layout/Header";
import { Screen } from "@desktally/ui/layout/Screen";
import { ClassRow } from "../../components/ClassRow";
import { useClasses } from "../../hooks/useClasses";
import type { RouteProps } from "../../types/routes";

export function Archive({ navigation }: RouteProps<"Archive">) {
  const classes = useClasses().classes.filter(({ archived }) => archived);
  return (
    <Screen
      header={
        <Header
          title="Archived classes"
          subtitle="Open one to look up, export or restore it"
          onBack={navigation.goBack}
        />
      }
    >
      {classes.length === 0 ? (
        <Empty
          icon="archive-outline"
          title="No archived classes"
          line="Archive a class from the menu in Edit class."
        />
      ) : (
        <Group>
          {classes.map((classRoom) => (
            <ClassRow
              key={classRoom.id}
              classRoom={classRoom}
              onPress={() => navigation.navigate("ClassDetail", { classId: classRoom.id })}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

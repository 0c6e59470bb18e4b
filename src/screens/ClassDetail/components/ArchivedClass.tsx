import { Button } from "@desktally/ui/controls/Button";
import { Empty } from "@desktally/ui/display/Empty";
import { Screen } from "@desktally/ui/layout/Screen";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useAttempt } from "../../../hooks/useAttempt";
import { useArchiveAndDelete } from "../../../hooks/useArchiveAndDelete";
import type { ShownClass } from "../../../hooks/useClasses";
import { useServices, useToday } from "../../../hooks/useServices";
import type { Navigation } from "../../../types/routes";

export function ArchivedClass({ header, classRoom }: { header: ReactNode; classRoom: ShownClass }) {
  const navigation = useNavigation<Navigation>();
  const { records } = useServices();
  const today = useToday();
  const attempt = useAttempt();
  const { restore } = useArchiveAndDelete(classRoom);

  async function openHistory() {
    const last = await records.lastCheckedDay(classRoom.id);
    navigation.navigate("History", { classId: classRoom.id, month: last ?? today });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button look="dashed" icon="arrow-undo-outline" label="Restore" onPress={restore} />
          <Button
            icon="time-outline"
            label="History"
            onPress={() => attempt(openHistory, "Could not read your records")}
          />
        </>
      }
    >
      <Empty
        icon="archive-outline"
        title="This class is archived"
        line="Its records are still in History and Export. Restore it to check homework again."
      />
    </Screen>
  );
}

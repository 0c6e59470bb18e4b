import type { Subject } from "@desktally/core/entities";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { ReorderList } from "../../../components/ReorderList";
import { useSubjectSheet } from "../../../components/SubjectSheet";
import { useArchiveAndDelete } from "../../../hooks/useArchiveAndDelete";

export function SubjectMenu({ subject, canReorder }: { subject: Subject; canReorder: boolean }) {
  const { menu, sheet } = useOverlays();
  const { menuEntries } = useArchiveAndDelete(subject);
  const openSubjectSheet = useSubjectSheet(subject.classId);
  const reorder = () =>
    sheet("Reorder subjects", () => <ReorderList classId={subject.classId} />, { body: "rows" });
  const open = () =>
    menu(subject.name, [
      { title: "Rename", icon: "create-outline", run: () => openSubjectSheet(subject) },
      canReorder && { title: "Reorder", icon: "swap-vertical", run: reorder },
      ...menuEntries,
    ]);
  return (
    <IconButton icon="ellipsis-horizontal" label={`Actions for ${subject.name}`} onPress={open} />
  );
}

import { fullLabel } from "@desktally/core/labels";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { ReorderList } from "../../../components/ReorderList";
import { useArchiveAndDelete } from "../../../hooks/useArchiveAndDelete";
import type { ShownSubject } from "../../../hooks/useClasses";
import { RenameForm } from "./RenameForm";

export function SubjectMenu({
  subject,
  canReorder,
}: {
  subject: ShownSubject;
  canReorder: boolean;
}) {
  const { menu, sheet } = useOverlays();
  const { menuEntries } = useArchiveAndDelete(subject);
  const rename = () =>
    sheet("Rename subject", (close) => <RenameForm subject={subject} onRenamed={close} />);
  const reorder = () =>
    sheet("Reorder subjects", () => <ReorderList classId={subject.classId} />, { body: "rows" });
  const open = () =>
    menu(fullLabel(subject), [
      { title: "Rename", icon: "create-outline", run: rename },
      canReorder && { title: "Reorder", icon: "swap-vertical", run: reorder },
      ...menuEntries,
    ]);
  return (
    <IconButton icon="ellipsis-horizontal" label={`Actions for ${subject.label}`} onPress={open} />
  );
}

import { IconButton } from "@desktally/ui/controls/IconButton";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useArchiveAndDelete } from "../../../hooks/useArchiveAndDelete";
import { useAttempt } from "../../../hooks/useAttempt";
import type { ShownClass } from "../../../hooks/useClasses";
import type { EditorPurpose, Navigation } from "../../../types/routes";

interface Props {
  classRoom: ShownClass;
  settleEdits: () => Promise<boolean>;
  leave: (go: () => void) => void;
}

export function ClassMenu({ classRoom, settleEdits, leave }: Props) {
  const navigation = useNavigation<Navigation>();
  const { menu } = useOverlays();
  const attempt = useAttempt();
  const { menuEntries } = useArchiveAndDelete(classRoom, {
    mayGoOn: settleEdits,
    onGone: () => leave(navigation.popToTop),
  });

  async function startFromThis(purpose: EditorPurpose) {
    if (await settleEdits())
      leave(() => navigation.replace("ClassEditor", { purpose, classId: classRoom.id }));
  }

  const open = () =>
    menu(classRoom.label, [
      !classRoom.archived && {
        title: "Start next year",
        detail: "Archive this class, and put a fresh one in its place",
        icon: "school-outline",
        run: () => attempt(() => startFromThis("nextYear")),
      },
      {
        title: "Duplicate",
        detail: "A new class with this count, layout and subjects",
        icon: "copy-outline",
        run: () => attempt(() => startFromThis("duplicate")),
      },
      ...menuEntries,
    ]);
  return <IconButton icon="ellipsis-horizontal" label="Class actions" onPress={open} />;
}

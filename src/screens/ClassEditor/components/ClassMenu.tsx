import type { ClassRoom } from "@desktally/core/entities";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useNavigation } from "@react-navigation/native";
import { useArchiveAndDelete } from "../../../hooks/useArchiveAndDelete";
import type { Navigation } from "../../../types/routes";

export function ClassMenu({
  classRoom,
  onDeleted,
}: {
  classRoom: ClassRoom;
  onDeleted: () => void;
}) {
  const navigation = useNavigation<Navigation>();
  const { menu } = useOverlays();
  const { menuEntries } = useArchiveAndDelete(classRoom, (deleted) =>
    deleted ? onDeleted() : navigation.popToTop(),
  );
  const open = () =>
    menu(classRoom.name, [
      {
        title: "Duplicate",
        detail: "A new class with this count, layout and subjects",
        icon: "copy-outline",
        run: () => navigation.replace("ClassEditor", { copyOf: classRoom.id }),
      },
      ...menuEntries,
    ]);
  return <IconButton icon="ellipsis-horizontal" label="Class actions" onPress={open} />;
}

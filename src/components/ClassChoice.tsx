import { Card } from "@desktally/ui/display/Card";
import { Labelled } from "@desktally/ui/controls/Labelled";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import type { ShownClass } from "../hooks/useClasses";
import { ClassRow, describeClass } from "./ClassRow";

interface Props {
  classes: readonly ShownClass[];
  value: ShownClass;
  onChange: (classId: string) => void;
}

export function ClassChoice({ classes, value, onChange }: Props) {
  const { menu } = useOverlays();
  const choose = () =>
    menu(
      "Choose a class",
      classes.map((option) => ({
        title: option.label,
        detail: describeClass(option),
        chosen: option.id === value.id,
        run: () => option.id !== value.id && onChange(option.id),
      })),
    );
  return (
    <Labelled label="Class">
      <Card>
        <ClassRow classRoom={value} onPress={choose} />
      </Card>
    </Labelled>
  );
}

import { isActive } from "@desktally/core/entities";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { Row } from "@desktally/ui/controls/Row";
import { useAttempt } from "../hooks/useAttempt";
import { useClass, useClasses } from "../hooks/useClasses";
import { useServices } from "../hooks/useServices";

/** Moves the subjects of `classId` up and down, or without it the classes. */
export function ReorderList({ classId }: { classId?: string }) {
  const actions = useServices().classes;
  const attempt = useAttempt();
  const { classes } = useClasses();
  const { subjects } = useClass(classId);
  const entries = (classId ? subjects : classes).filter(isActive);

  function move(id: string, step: 1 | -1) {
    // Two taps mean two places, so no move repeats another.
    void attempt(() => actions.move(id, step), "Could not save", Symbol());
  }

  return entries.map(({ id, label }, index) => (
    <Row
      key={id}
      title={label}
      after={(["up", "down"] as const).map((way) => {
        const step = way === "up" ? -1 : 1;
        return (
          <IconButton
            key={way}
            icon={`arrow-${way}`}
            tone="primary"
            label={`Move ${label} ${way}`}
            disabled={!entries[index + step]}
            onPress={() => move(id, step)}
          />
        );
      })}
    />
  ));
}

import { isActive } from "@desktally/core/entities";
import { IconButton } from "@desktally/ui/IconButton";
import { Row } from "@desktally/ui/Row";
import { arrange } from "../db/classes";
import { useAttempt } from "../hooks/useAttempt";
import { useClass, useClasses } from "../hooks/useClasses";
import { useTeacher } from "../hooks/useTeacher";

/** Moves the subjects of `classId` up and down, or without it the classes. */
export function ReorderList({ classId }: { classId?: string }) {
  const { markbook } = useTeacher();
  const attempt = useAttempt();
  const { classes } = useClasses();
  const { subjects } = useClass(classId);
  const entries = (classId ? subjects : classes).filter(isActive);

  function move(from: number, to: number) {
    const ids = entries.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    void attempt(() => markbook.edit((db) => arrange(db, classId ? "subject" : "class", ids)));
  }

  return entries.map(({ id, name }, index) => (
    <Row
      key={id}
      title={name}
      after={(["up", "down"] as const).map((way) => {
        const to = index + (way === "up" ? -1 : 1);
        return (
          <IconButton
            key={way}
            icon={`arrow-${way}`}
            tone="primary"
            label={`Move ${name} ${way}`}
            disabled={!entries[to]}
            onPress={() => move(index, to)}
          />
        );
      })}
    />
  ));
}

import type { Day } from "@desktally/core/days";
import type { CheckRecord } from "@desktally/core/entities";
import { groupBy } from "@desktally/core/group-by";
import { Reveal } from "@desktally/ui/layout/Reveal";
import { useDeferredValue, type ReactNode } from "react";
import type { ShownClass, ShownSubject } from "../../../hooks/useClasses";
import { ClassCard } from "./ClassCard";

const CARDS_IN_VIEW = 5;

interface Props {
  classes: ShownClass[];
  subjectsOf: Map<string, ShownSubject[]>;
  records: CheckRecord[];
  today: Day;
  /** The class to bring into view. */
  savedId: string | undefined;
  footer: ReactNode;
}

export function ClassList({ classes, subjectsOf, records, today, savedId, footer }: Props) {
  // Launch does not wait for the cards that are out of sight.
  const isWhole = useDeferredValue(true, classes.length <= CARDS_IN_VIEW);
  const shown = isWhole ? classes : classes.slice(0, CARDS_IN_VIEW);
  const recordsOf = groupBy(records, ({ classId }) => classId);
  return (
    <>
      {shown.map((classRoom) => (
        <Reveal key={classRoom.id} when={classRoom.id === savedId}>
          <ClassCard
            classRoom={classRoom}
            subjects={subjectsOf.get(classRoom.id) ?? []}
            records={recordsOf.get(classRoom.id) ?? []}
            today={today}
          />
        </Reveal>
      ))}
      {isWhole && footer}
    </>
  );
}

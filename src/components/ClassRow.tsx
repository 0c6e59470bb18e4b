import { dayOf, formatDay } from "@desktally/core/days";
import { describeRoster } from "@desktally/core/phrases";
import { Row } from "@desktally/ui/controls/Row";
import { CLASS_TONES } from "@desktally/ui/tokens";
import type { ShownClass } from "../hooks/useClasses";

/** An archived class shows when it began, since several years' classes may share its name. */
export const describeClass = (classRoom: ShownClass) =>
  classRoom.archived
    ? `Archived · created ${formatDay(dayOf(new Date(classRoom.createdAt)), "month")}`
    : describeRoster(classRoom);

export function ClassRow({ classRoom, onPress }: { classRoom: ShownClass; onPress: () => void }) {
  return (
    <Row
      chevron
      icon="people"
      tone={CLASS_TONES[classRoom.colour]}
      title={classRoom.label}
      detail={describeClass(classRoom)}
      onPress={onPress}
    />
  );
}

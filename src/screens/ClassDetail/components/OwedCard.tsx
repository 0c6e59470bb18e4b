import { lastDays } from "@desktally/core/days";
import { listBySeat, OWED_DAYS } from "@desktally/core/owed";
import { Card } from "@desktally/ui/display/Card";
import { OwedLine } from "../../../components/OwedLine";
import { useRecords } from "../../../hooks/queries";
import { useClass, type ShownClass } from "../../../hooks/useClasses";
import { useToday } from "../../../hooks/useServices";

export function OwedCard({ classRoom }: { classRoom: ShownClass }) {
  const { subjects } = useClass(classRoom.id);
  const records = useRecords({
    classId: classRoom.id,
    range: lastDays(OWED_DAYS, useToday()),
  }).data;
  return (
    <Card>
      <OwedLine classRoom={classRoom} owed={records && listBySeat(classRoom, subjects, records)} />
    </Card>
  );
}

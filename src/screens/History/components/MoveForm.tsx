import { formatDay } from "@desktally/core/days";
import { slotOf, type CheckRecord } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import type { Seats } from "@desktally/core/seats";
import { Button } from "@desktally/ui/controls/Button";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useState } from "react";
import { SlotFields } from "../../../components/SlotFields";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClass } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";

export function MoveForm({ record, onMoved }: { record: CheckRecord; onMoved: () => void }) {
  const { records } = useServices();
  const { confirmLoss, toast } = useOverlays();
  const attempt = useAttempt();
  const { subjects } = useClass(record.classId);
  const [to, setTo] = useState(slotOf(record));
  const target = `${subjects.find(({ id }) => id === to.subjectId)?.name}, ${formatDay(to.date)}`;

  async function move(replacing: Seats | null): Promise<void> {
    const obstacle = await records.move(record, to, replacing);
    if (!obstacle) {
      toast(`Moved to ${target}`);
      return onMoved();
    }
    const message = `${target} already has a record with ${describeScore(obstacle.seats)}. Moving this one there deletes it.`;
    if (
      await confirmLoss({
        title: "Replace the other record?",
        message,
        verb: "Replace",
      })
    ) {
      await move(obstacle.seats);
    }
  }

  return (
    <>
      <SlotFields subjects={subjects} value={to} onChange={setTo} />
      <Button
        label="Move"
        disabled={to.date === record.date && to.subjectId === record.subjectId}
        onPress={() => attempt(() => move(null))}
      />
    </>
  );
}

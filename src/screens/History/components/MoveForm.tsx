import { formatDay } from "@desktally/core/days";
import { slotOf, type CheckRecord } from "@desktally/core/entities";
import { fullLabel } from "@desktally/core/labels";
import { describeScore } from "@desktally/core/phrases";
import { Button } from "@desktally/ui/controls/Button";
import { SheetBody } from "@desktally/ui/overlays/Sheet";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useState } from "react";
import { SlotFields } from "../../../components/SlotFields";
import { useAttempt } from "../../../hooks/useAttempt";
import { useClass } from "../../../hooks/useClasses";
import { useServices } from "../../../hooks/useServices";
import type { MoveLoss } from "../../../state/records";

function lossQuestion(target: string, { saved, unsaved }: MoveLoss) {
  const losses = [
    saved && `a record with ${describeScore(saved)}`,
    unsaved && "an unfinished check",
  ].filter(Boolean);
  return {
    title: saved ? "Replace the other record?" : "Replace the unfinished check?",
    message: `${target} already has ${losses.join(" and ")}. Moving this one there deletes ${losses.length > 1 ? "both" : "it"}.`,
    verb: "Replace",
  };
}

export function MoveForm({ record, onMoved }: { record: CheckRecord; onMoved: () => void }) {
  const { records } = useServices();
  const { confirmLoss, toast } = useOverlays();
  const attempt = useAttempt();
  const { subjects } = useClass(record.classId);
  const [to, setTo] = useState(slotOf(record));
  const subject = subjects.find(({ id }) => id === to.subjectId);
  const target = `${subject && fullLabel(subject)}, ${formatDay(to.date)}`;

  async function move(agreed?: MoveLoss): Promise<void> {
    const loss = await records.move(record, to, agreed);
    if (!loss) {
      toast(`Moved to ${target}`);
      return onMoved();
    }
    if (await confirmLoss(lossQuestion(target, loss))) await move(loss);
  }

  const unmoved = to.date === record.date && to.subjectId === record.subjectId;
  return (
    <SheetBody footer={<Button label="Move" disabled={unmoved} onPress={() => attempt(move)} />}>
      <SlotFields subjects={subjects} value={to} onChange={setTo} />
    </SheetBody>
  );
}

import type { CheckRecord } from "@desktally/core/entities";
import { describeScore } from "@desktally/core/phrases";
import { IconButton } from "@desktally/ui/controls/IconButton";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useAttempt } from "../../../hooks/useAttempt";
import { useServices } from "../../../hooks/useServices";
import { MoveForm } from "./MoveForm";

export function RecordMenu({ record, name }: { record: CheckRecord; name: string }) {
  const { records } = useServices();
  const { confirmLoss, menu, sheet, toast } = useOverlays();
  const attempt = useAttempt();

  async function remove() {
    const message = `${name}, with ${describeScore(record.seats)}, will be deleted. This cannot be undone.`;
    if (!(await confirmLoss({ title: "Delete this record?", message, verb: "Delete" }))) return;
    await records.remove(record);
    toast("Record deleted");
  }

  const open = () =>
    menu(name, [
      {
        title: "Move",
        detail: "To another date or subject",
        icon: "swap-horizontal",
        run: () =>
          sheet("Move record", (close) => <MoveForm record={record} onMoved={close} />, {
            subtitle: `${name} · ${describeScore(record.seats)}`,
            body: "own",
          }),
      },
      {
        title: "Delete",
        icon: "trash-outline",
        tone: "danger",
        run: () => attempt(remove, "Could not delete"),
      },
    ]);
  return <IconButton icon="ellipsis-horizontal" label={`Actions for ${name}`} onPress={open} />;
}

import type { ClassRoom, Subject } from "@desktally/core/entities";
import { counted } from "@desktally/core/phrases";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { useAttempt } from "./useAttempt";
import { useClass } from "./useClasses";
import { useServices } from "./useServices";

/** Archives, restores and deletes a class or a subject. `onGone` follows an archive or a delete. */
export function useArchiveAndDelete(
  entry: ClassRoom | Subject,
  onGone?: (deleted: boolean) => void,
) {
  const { classes, records } = useServices();
  const { ask, toast } = useOverlays();
  const attempt = useAttempt();

  const { id, name, archived } = entry;
  const kind = "classId" in entry ? "subject" : "class";
  const classId = "classId" in entry ? entry.classId : id;
  const classSubjects = useClass(classId).subjects;

  async function archive() {
    await classes.archive(kind, id);
    toast(`Archived ${name}`);
    onGone?.(false);
  }

  const restore = () =>
    attempt(async () => {
      const clash = await classes.restore(kind, id);
      if (clash) {
        return ask({
          title: `Cannot restore ${name}`,
          message: `There is already a ${kind} called “${clash}”. Rename one of them, then restore.`,
        });
      }
      toast(`Restored ${name}`);
    });

  async function remove() {
    const total = await records.count({ classId, subjectId: kind === "subject" ? id : null });
    const withSubjects = kind === "class" ? `${counted(classSubjects.length, "subject")} and ` : "";
    const loss = `This also deletes its ${withSubjects}${counted(total, "record")}, and cannot be undone.`;
    const answer = await ask({
      title: `Delete ${name}?`,
      message: archived ? loss : `${loss} Archiving keeps everything for History and Export.`,
      answers: archived ? ["Delete"] : ["Archive instead", "Delete"],
      danger: "Delete",
    });
    if (answer === "Archive instead") await archive();
    if (answer !== "Delete") return;
    await classes.remove(kind, id);
    toast(`Deleted ${name}`);
    onGone?.(true);
  }

  const menuEntries = [
    archived
      ? ({ title: "Restore", icon: "arrow-undo-outline", run: restore } as const)
      : ({
          title: "Archive",
          detail: "Hide it, and keep its records",
          icon: "archive-outline",
          run: () => attempt(archive),
        } as const),
    {
      title: "Delete",
      icon: "trash-outline",
      tone: "danger",
      run: () => attempt(remove, "Could not delete"),
    } as const,
  ];
  return { restore, menuEntries };
}

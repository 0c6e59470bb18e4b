import { counted, isolate } from "@desktally/core/phrases";
import { useOverlays } from "@desktally/ui/overlays/useOverlays";
import { isLive } from "../state/session";
import { useAttempt } from "./useAttempt";
import { useClass, type ShownClass, type ShownSubject } from "./useClasses";
import { useServices } from "./useServices";

interface Steps {
  /** Comes before an archive or a restore, and can call it off. */
  mayGoOn?: () => Promise<boolean>;
  /** Follows an archive or a delete. */
  onGone?: () => void;
}

/** Archives, restores and deletes a class or a subject. */
export function useArchiveAndDelete(
  entry: ShownClass | ShownSubject,
  { mayGoOn = async () => true, onGone }: Steps = {},
) {
  const { classes, records, session } = useServices();
  const { ask, tell, toast } = useOverlays();
  const attempt = useAttempt();

  const { id, label, archived } = entry;
  const kind = "classId" in entry ? "subject" : "class";
  const classId = "classId" in entry ? entry.classId : id;
  const classSubjects = useClass(classId).subjects;

  async function archive() {
    if (!(await mayGoOn())) return;
    await classes.archive(kind, id);
    toast(`Archived ${label}`);
    onGone?.();
  }

  async function restore() {
    if (!(await mayGoOn())) return;
    const clash = await classes.restore(kind, id);
    if (!clash) return toast(`Restored ${label}`);
    await tell(
      `Cannot restore ${label}`,
      `There is already a ${kind} called “${isolate(clash)}”. Rename one of them, then restore.`,
    );
  }

  /** What deleting it would do to the helper session. */
  function sessionLoss() {
    const now = session.store.getState().session;
    if (!now || (now.slot.classId !== id && now.slot.subjectId !== id)) return "";
    if (now.submission) return " A helper’s count for it waits in Review, and is discarded.";
    return isLive(now) ? " A helper session is open for it, and ends." : "";
  }

  async function remove() {
    const alsoLost = sessionLoss();
    const filter = { classId, subjectId: kind === "subject" ? id : null };
    const total = await records.count(filter);
    const withSubjects = kind === "class" ? `${counted(classSubjects.length, "subject")} and ` : "";
    const loss = `This also deletes its ${withSubjects}${counted(total, "record")}, and cannot be undone.${alsoLost}`;
    const answer = await ask({
      title: `Delete ${label}?`,
      message: archived
        ? `This ${kind} is archived. ${loss}`
        : `${loss} Archiving keeps everything for History and Export.`,
      answers: archived ? ["Delete"] : ["Archive instead", "Delete"],
      danger: "Delete",
    });
    if (answer === "Archive instead") await archive();
    if (answer !== "Delete") return;
    // Records or a count may have arrived that the question did not mention.
    const hasGrown = (await records.count(filter)) > total;
    if (hasGrown || (sessionLoss() && sessionLoss() !== alsoLost)) return remove();
    await classes.remove(kind, id);
    if (alsoLost && session.store.getState().session?.submission) await session.discard();
    toast(`Deleted ${label}`);
    onGone?.();
  }

  const menuEntries = [
    archived
      ? ({ title: "Restore", icon: "arrow-undo-outline", run: () => attempt(restore) } as const)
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
  return { restore: () => attempt(restore), menuEntries };
}

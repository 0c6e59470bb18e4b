import { isActive } from "@desktally/core/entities";
import { useState } from "react";
import { useRecords } from "../../../hooks/queries";
import { useClass } from "../../../hooks/useClasses";
import { useHelperSession } from "../../../hooks/useServices";
import type { Routes } from "../../../types/routes";

/** What the next session is for. Unless the teacher chooses, that is the first subject still unchecked. */
export function useSessionSlot(wanted: Routes["HelperSession"]) {
  const last = useHelperSession();
  const isJustCounted =
    last?.state === "confirmed" &&
    last.slot.subjectId === wanted.subjectId &&
    last.slot.date === wanted.date;
  const [choice, setChoice] = useState(
    isJustCounted ? { ...wanted, subjectId: undefined } : wanted,
  );

  const { classId, date } = choice;
  const { classRoom, subjects: all } = useClass(classId);
  const subjects = all.filter(isActive);
  const records = useRecords({ classId, range: { start: date, end: date } }).data;
  const recordOf = (id: string | undefined) => records?.find(({ subjectId }) => subjectId === id);
  const subject =
    subjects.find(({ id }) => id === choice.subjectId) ??
    subjects.find(({ id }) => !recordOf(id)) ??
    subjects[0];

  const slot = subject && { classId, subjectId: subject.id, date };
  return { classRoom, subjects, subject, slot, record: recordOf(subject?.id), setChoice };
}

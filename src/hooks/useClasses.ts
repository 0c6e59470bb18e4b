import type { Slot } from "@desktally/core/entities";
import { dotted } from "@desktally/core/phrases";
import { useStore } from "zustand";
import { useTeacher } from "./useTeacher";

/** Every class and subject, archived ones included, in the teacher's order. */
export function useClasses() {
  const { store } = useTeacher().markbook;
  return {
    classes: useStore(store, (state) => state.classes),
    subjects: useStore(store, (state) => state.subjects),
  };
}

/** A class and its subjects. The class is undefined once it has been deleted. */
export function useClass(classId: string | undefined) {
  const { classes, subjects } = useClasses();
  return {
    classRoom: classes.find(({ id }) => id === classId),
    subjects: subjects.filter((subject) => subject.classId === classId),
  };
}

/** A slot's class and title, or null once its class or subject has been deleted. */
export function usePlace({ classId, subjectId }: Slot) {
  const { classRoom, subjects } = useClass(classId);
  const subject = subjects.find(({ id }) => id === subjectId);
  return classRoom && subject ? { classRoom, title: dotted(classRoom.name, subject.name) } : null;
}

export type Place = NonNullable<ReturnType<typeof usePlace>>;

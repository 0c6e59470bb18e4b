import type { ClassRoom, Slot, Subject } from "@desktally/core/entities";
import { fullLabel, type Labelled } from "@desktally/core/labels";
import { dotted } from "@desktally/core/phrases";
import { useStore } from "zustand";
import { useServices } from "./useServices";

export type ShownClass = Labelled<ClassRoom>;
export type ShownSubject = Labelled<Subject>;

/** Every class and subject, archived ones included, in the teacher's order. */
export function useClasses() {
  const { store } = useServices().classes;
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
export function useSlotDetails({ classId, subjectId }: Slot) {
  const { classRoom, subjects } = useClass(classId);
  const subject = subjects.find(({ id }) => id === subjectId);
  return classRoom && subject
    ? { classRoom, title: dotted(fullLabel(classRoom), fullLabel(subject)) }
    : null;
}

export type SlotDetails = NonNullable<ReturnType<typeof useSlotDetails>>;

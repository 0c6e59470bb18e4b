import type { Slot } from "@desktally/core/entities";
import { Labelled } from "@desktally/ui/controls/Labelled";
import type { ShownSubject } from "../hooks/useClasses";
import { DayStepper } from "./DayStepper";
import { SubjectChoices } from "./SubjectChoices";

interface Props {
  subjects: readonly ShownSubject[];
  value: Slot;
  onChange: (slot: Slot) => void;
}

/** Chooses a subject and date within one class. */
export function SlotFields({ subjects, value, onChange }: Props) {
  return (
    <>
      <Labelled label="Subject">
        <SubjectChoices
          subjects={subjects}
          value={value.subjectId}
          onChange={(subjectId) => onChange({ ...value, subjectId })}
        />
      </Labelled>
      <Labelled label="Date">
        <DayStepper value={value.date} onChange={(date) => onChange({ ...value, date })} />
      </Labelled>
    </>
  );
}

import { fullLabel } from "@desktally/core/labels";
import { ChipChoices } from "@desktally/ui/controls/Choices";
import type { ShownSubject } from "../hooks/useClasses";

interface Props<Value> {
  subjects: readonly ShownSubject[];
  value: Value;
  onChange: (subjectId: Value) => void;
  /** Adds a first choice, whose value is null. */
  withAll?: boolean;
  oneLine?: boolean;
}

export function SubjectChoices<Value extends string | null>({
  subjects,
  withAll,
  ...rest
}: Props<Value>) {
  const options = subjects.map((subject) => ({
    value: subject.id as Value,
    label: fullLabel(subject),
  }));
  if (withAll) options.unshift({ value: null as Value, label: "All" });
  return <ChipChoices label="Subject" options={options} {...rest} />;
}

import type { Subject } from "@desktally/core/entities";
import { ChipChoices } from "@desktally/ui/controls/Choices";

interface Props<Value> {
  subjects: readonly Subject[];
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
  const options = subjects.map(({ id, name, archived }) => ({
    value: id as Value,
    label: archived ? `${name} (archived)` : name,
  }));
  if (withAll) options.unshift({ value: null as Value, label: "All" });
  return <ChipChoices label="Subject" options={options} {...rest} />;
}

import type { Grouping } from "@desktally/core/export/file-name";
import { Segmented } from "@desktally/ui/controls/Choices";

const OPTIONS = [
  { value: "day", label: "By day" },
  { value: "seat", label: "By seat" },
] as const;

interface Props {
  label: string;
  value: Grouping;
  onChange: (grouping: Grouping) => void;
}

export function GroupingChoice(props: Props) {
  return <Segmented options={OPTIONS} {...props} />;
}

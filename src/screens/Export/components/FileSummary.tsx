import type { Grouping } from "@desktally/core/export/file-name";
import { counted } from "@desktally/core/phrases";
import { Text } from "@desktally/ui/display/Text";
import { useAnnounce } from "@desktally/ui/display/useAnnounce";

export function FileSummary({ total, grouping }: { total: number; grouping: Grouping }) {
  const totals = grouping === "seat" ? "each seat’s totals from " : "";
  const text =
    total > 0
      ? `The file will hold ${totals}${counted(total, "record")}`
      : "No records in this period";
  useAnnounce(text);
  return (
    <Text tone="muted" centred>
      {text}
    </Text>
  );
}

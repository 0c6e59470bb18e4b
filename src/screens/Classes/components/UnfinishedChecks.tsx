import { describeDay } from "@desktally/core/days";
import { slotOf, type Slot } from "@desktally/core/entities";
import { dotted } from "@desktally/core/phrases";
import { Card } from "@desktally/ui/display/Card";
import { Row } from "@desktally/ui/controls/Row";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useDraftSlots } from "../../../hooks/queries";
import { useSlotDetails } from "../../../hooks/useClasses";
import { useToday } from "../../../hooks/useServices";
import type { Navigation } from "../../../types/routes";

export const UnfinishedChecks = memo(function UnfinishedChecks() {
  return useDraftSlots().data?.map((draft) => <UnfinishedCheck key={draft.id} draft={draft} />);
});

function UnfinishedCheck({ draft }: { draft: Slot }) {
  const navigation = useNavigation<Navigation>();
  const today = useToday();
  const details = useSlotDetails(draft);
  if (!details) return null;
  return (
    <Card>
      <Row
        chevron
        icon="create-outline"
        tone="warning"
        title="Unfinished check"
        detail={dotted(details.title, describeDay(draft.date, today))}
        onPress={() => navigation.navigate("Check", slotOf(draft))}
      />
    </Card>
  );
}

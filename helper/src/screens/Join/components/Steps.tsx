import { Row } from "@desktally/ui/controls/Row";
import { Group } from "@desktally/ui/display/Card";
import { Text } from "@desktally/ui/display/Text";

export function Steps() {
  return (
    <>
      <Text heading={2} kind="section">
        What happens next
      </Text>
      <Group>
        <Row
          icon="shield-checkmark-outline"
          tone="violet"
          title="Your teacher approves you"
          detail="Show them the safety code on your screen."
        />
        <Row
          icon="grid-outline"
          title="You tick off the books"
          detail="Tap the seat number of each one handed in."
        />
        <Row
          icon="paper-plane-outline"
          tone="success"
          title="You submit, once"
          detail="Your teacher looks it over and saves it."
        />
      </Group>
    </>
  );
}
